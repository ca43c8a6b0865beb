import FolderOpen from 'lucide-react-native/icons/folder-open';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {ListSkeleton} from '@/components/feedback/ListSkeleton';
import {Skeleton} from '@/components/feedback/Skeleton';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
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
        footer={
          <View>
            <TaskProgress
              label={t('reading')}
              fraction={opening.progress}
              onCancel={opening.cancel}
            />
          </View>
        }>
        <Skeleton className="mx-5 mb-4 mt-2 h-48 rounded-card" />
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
      footer={
        <Button
          icon={FolderOpen}
          label={t('chooseFiles')}
          isBusy={isPicking}
          onPress={pickFiles}
        />
      }>
      <FormatList />
    </ScreenLayout>
  );
}
