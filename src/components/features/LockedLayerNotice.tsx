import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/feedback/Notice';

export function LockedLayerNotice({className}: {className?: string}) {
  const {t} = useTranslation('editor');
  return (
    <Notice
      className={className}
      tone="neutral"
      icon={Lock}
      message={t('locked')}
    />
  );
}
