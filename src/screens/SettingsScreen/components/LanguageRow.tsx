import Languages from 'lucide-react-native/icons/languages';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/feedback/Notice';
import {OptionRow} from '@/components/rows/OptionRow';
import {writeSetting} from '@/database/settings';
import {useRuntime} from '@/hooks/useRuntime';
import {useSetting} from '@/hooks/useSetting';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {applyLanguage, LANGUAGE_SETTING} from '@/locales/applyLanguage';
import {LANGUAGES} from '@/locales/languages';

export function LanguageRow() {
  const {t, i18n} = useTranslation();
  const {locale} = useRuntime().services;
  const {value: chosenCode} = useSetting(LANGUAGE_SETTING);
  const change = useStoredMutation(
    (transaction, code: string | null) =>
      writeSetting(transaction, LANGUAGE_SETTING, code),
    (_, code) => applyLanguage(locale, code),
  );
  return (
    <>
      <OptionRow
        icon={Languages}
        label={t('language.title')}
        options={[
          {value: null, label: t('language.device')},
          ...LANGUAGES.map(({code, name}) => ({value: code, label: name})),
        ]}
        value={chosenCode}
        onChange={change.mutate}
      />
      {(i18n.dir() === 'rtl') !== locale.isRightToLeft() && (
        <Notice
          className="mx-5 my-2"
          tone="info"
          message={t('language.restart')}
        />
      )}
    </>
  );
}
