import FileInput from 'lucide-react-native/icons/file-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {ListSkeleton} from '@/components/feedback/ListSkeleton';
import {Skeleton} from '@/components/feedback/Skeleton';
import {SummaryCard} from '@/components/feedback/SummaryCard';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import type {LocalDocument} from '@/services/DocumentService';

import {useImportSession} from '../hooks/useImportSession';
import {FormatList} from './FormatList';
import {ImportFailure} from './ImportFailure';
import {ImportReview} from './ImportReview';

interface ImportFlowProps {
  projectId: string;
  initialDocuments?: LocalDocument[];
}

/** The steps up to the preview: choosing files and reading them. */
export function ImportFlow({projectId, initialDocuments}: ImportFlowProps) {
  const {t} = useTranslation('importing');
  const {opening, isPicking, pickFiles} = useImportSession(
    projectId,
    initialDocuments,
  );
  const fileNames = opening.variables
    ?.map(document => document.name)
    .join(', ');

  const isLandscape = useIsLandscape();
  const introduction = {
    icon: FileInput,
    title: t('start.title'),
    details: [t('start.message')],
  };

  if (opening.data) {
    return (
      <ImportReview
        key={opening.submittedAt}
        projectId={projectId}
        opened={opening.data}
        fileNames={fileNames}
        onPickFiles={pickFiles}
      />
    );
  }
  if (opening.isPending) {
    return (
      <ScreenLayout
        title={t('title')}
        subtitle={fileNames}
        aside={<SummaryCard {...introduction} isAside />}
        footer={<TaskProgress label={t('reading')} task={opening} />}>
        {!isLandscape && (
          <Skeleton className="mx-5 mb-4 mt-2 h-48 rounded-card" />
        )}
        <ListSkeleton />
      </ScreenLayout>
    );
  }
  if (opening.failure) {
    return (
      <ImportFailure
        error={opening.failure}
        fileNames={fileNames}
        onPickFiles={pickFiles}
      />
    );
  }
  return (
    <ScreenLayout
      title={t('title')}
      aside={<SummaryCard {...introduction} isAside />}
      footer={
        <Button
          icon={FolderOpen}
          label={t('chooseFiles')}
          isBusy={isPicking}
          onPress={pickFiles}
        />
      }>
      {!isLandscape && <SummaryCard {...introduction} />}
      <FormatList />
    </ScreenLayout>
  );
}
