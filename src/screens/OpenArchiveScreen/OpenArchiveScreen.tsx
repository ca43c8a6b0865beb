import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {BackupContents} from '@/components/backup/BackupContents';
import {BackupSummary} from '@/components/backup/BackupSummary';
import {RestoreButton} from '@/components/backup/RestoreButton';
import {Button} from '@/components/buttons/Button';
import {ListSkeleton} from '@/components/feedback/ListSkeleton';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useRuntime} from '@/hooks/useRuntime';
import {useUnpackedArchive} from '@/hooks/useUnpackedArchive';
import type {ScreenProps} from '@/navigation/routes';
import type {LocalDocument} from '@/services/DocumentService';

import {ArchiveFailure} from './components/ArchiveFailure';
import {ReceivedProject} from './components/ReceivedProject';

export interface OpenArchiveScreenParams {
  document: LocalDocument;
}

export function OpenArchiveScreen({
  route,
  navigation,
}: ScreenProps<'OpenArchive'>) {
  const {t} = useTranslation('archive');
  const {services, restart} = useRuntime();
  const {document} = route.params;
  const unpacking = useUnpackedArchive(services);
  const {data: archive, failure, mutate: unpack} = unpacking;

  useEffect(() => unpack(document), [unpack, document]);

  if (failure) {
    return <ArchiveFailure document={document} error={failure} />;
  }
  if (!archive) {
    return (
      <ScreenLayout
        title={t('open.title')}
        subtitle={document.name}
        footer={
          <TaskProgress
            label={t('open.checking')}
            task={{...unpacking, cancel: navigation.goBack}}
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
      aside={<BackupSummary backup={archive} isAside />}
      footer={
        <RestoreButton services={services} backup={archive} restart={restart} />
      }>
      <BackupContents services={services} backup={archive} />
      <Button
        variant="text"
        className="mx-2 mt-2 self-start"
        icon={DatabaseBackup}
        label={t('restore.backUpFirst')}
        onPress={() => navigation.push('Backup')}
      />
    </ScreenLayout>
  );
}
