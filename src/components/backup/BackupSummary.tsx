import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import {useTranslation} from 'react-i18next';

import type {UnpackedArchive} from '@/archive/unpackArchive';
import {SummaryCard} from '@/components/feedback/SummaryCard';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';

interface BackupSummaryProps {
  backup: UnpackedArchive;
  isAside?: boolean;
}

export function BackupSummary({backup, isAside}: BackupSummaryProps) {
  const {t} = useTranslation('archive');
  const {formatDateTime} = useLocaleFormat();
  return (
    <SummaryCard
      icon={ArchiveRestore}
      tone="warning"
      title={t('restore.madeAt', {
        date: formatDateTime(backup.manifest.createdAt),
      })}
      details={[t('restore.warning')]}
      isAside={isAside}
    />
  );
}
