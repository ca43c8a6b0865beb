import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';

import {LAST_BACKUP_SETTING} from '@/archive/createBackup';
import {SummaryCard} from '@/components/feedback/SummaryCard';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useSetting} from '@/hooks/useSetting';

export function LastBackupCard({isAside}: {isAside?: boolean}) {
  const {t} = useTranslation('archive');
  const {formatAge} = useLocaleFormat();
  const {value: lastBackupAt} = useSetting(LAST_BACKUP_SETTING);
  const status =
    lastBackupAt === null
      ? ({
          tone: 'warning',
          icon: ShieldAlert,
          title: t('backup.never'),
        } as const)
      : ({
          tone: 'success',
          icon: ShieldCheck,
          title: t('backup.last', {age: formatAge(lastBackupAt)}),
        } as const);
  return (
    <SummaryCard {...status} details={[t('backup.intro')]} isAside={isAside} />
  );
}
