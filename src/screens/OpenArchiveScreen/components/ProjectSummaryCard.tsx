import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';

import type {UnpackedArchive} from '@/archive/unpackArchive';
import {SummaryCard} from '@/components/feedback/SummaryCard';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {sumByteCounts} from '@/models/sumByteCounts';

interface ProjectSummaryCardProps {
  archive: UnpackedArchive;
  isAside?: boolean;
}

export function ProjectSummaryCard({
  archive: {
    projects: [project],
    manifest,
  },
  isAside,
}: ProjectSummaryCardProps) {
  const {t} = useTranslation(['archive', 'common']);
  const {formatDateTime, formatByteCount} = useLocaleFormat();
  return (
    <SummaryCard
      icon={MapIcon}
      title={project.name}
      details={[
        `${t('common:featureCount', {count: project.featureCount})} · ${formatByteCount(sumByteCounts(manifest.files))}`,
        t('open.sharedAt', {date: formatDateTime(manifest.createdAt)}),
      ]}
      isAside={isAside}
    />
  );
}
