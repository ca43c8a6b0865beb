import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';

import {OptionRow} from '@/components/rows/OptionRow';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {useSetting} from '@/hooks/useSetting';
import {ORIENTATION_SETTING} from '@/models/orientation';

import {LanguageRow} from './LanguageRow';

export function DisplaySection() {
  const {t} = useTranslation('settings');
  const orientation = useSetting(ORIENTATION_SETTING);
  return (
    <>
      <SectionHeader title={t('display')} />
      <LanguageRow />
      <OptionRow
        icon={Smartphone}
        label={t('orientation')}
        options={[
          {value: 'default', label: t('orientations.automatic')},
          {value: 'portrait_up', label: t('orientations.portrait')},
          {value: 'landscape', label: t('orientations.landscape')},
        ]}
        value={orientation.value}
        onChange={orientation.setValue}
      />
    </>
  );
}
