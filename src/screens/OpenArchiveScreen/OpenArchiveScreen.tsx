import FileX from 'lucide-react-native/icons/file-x';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {BackupContents} from '@/components/backup/BackupContents';
import {RestoreButton} from '@/components/backup/RestoreButton';
import {EmptyState} from '@/components/feedback/EmptyState';
import {ListSkeleton} from '@/components/feedback/ListSkeleton';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useRuntime} from '@/hooks/useRuntime';
import {useUnpackedArchive} from '@/hooks/useUnpackedArchive';
import {describeError} from '@/locales/translateMessage';
import type {ScreenProps} from '@/navigation/routes';
import type {LocalDocument} from '@/services/DocumentService';

import {ReceivedProject} from './components/ReceivedProject';

export interface OpenArchiveScreenParams {
  document: LocalDocument;
}

export function OpenArchiveScreen({
  route,
  navigation,
}: ScreenProps<'OpenArchive'>) {
  const {t} = useTranslation(['archive', 'common']);
  const {services, restart} = useRuntime();
  const {document} = route.params;
  const {
    data: archive,
    failure,
    progress,
    mutate: unpack,
  } = useUnpackedArchive(services);

  useEffect(() => unpack(document), [unpack, document]);

  if (failure) {
    return (
      <ScreenLayout title={t('open.title')} isScrollable={false}>
        <EmptyState
          icon={FileX}
          tone="danger"
          title={t('open.failedTitle')}
          message={describeError(failure)}
          action={{
            label: t('common:actions.close'),
            onPress: navigation.goBack,
          }}
        />
      </ScreenLayout>
    );
  }
  if (!archive) {
    return (
      <ScreenLayout
        title={t('open.title')}
        subtitle={document.name}
        footer={
          <TaskProgress
            label={t('open.checking')}
            fraction={progress}
            onCancel={navigation.goBack}
          />
        }>
        <ListSkeleton />
      </ScreenLayout>
    );
  }
  if (archive.manifest.kind === 'project') {
    return (
      <ReceivedProject archive={archive} onReopen={() => unpack(document)} />
    );
  }
  return (
    <ScreenLayout
      title={t('restore.title')}
      footer={
        <RestoreButton services={services} backup={archive} restart={restart} />
      }>
      <BackupContents services={services} backup={archive} />
    </ScreenLayout>
  );
}
