import {useMutation} from '@tanstack/react-query';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import {useTranslation} from 'react-i18next';

import {packDatabaseFiles} from '@/archive/packDatabaseFiles';
import {BackupContents} from '@/components/backup/BackupContents';
import {RestoreButton} from '@/components/backup/RestoreButton';
import {Button} from '@/components/buttons/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {Notice} from '@/components/feedback/Notice';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import type {RestartApp} from '@/hooks/useAppStartUp';
import {useUnpackedArchive} from '@/hooks/useUnpackedArchive';
import {describeError} from '@/locales/translateMessage';
import {isStorageFullError, UserError} from '@/models/UserError';
import type {DeviceServices} from '@/services/DeviceServices';

export interface RecoveryOptionsProps {
  services: DeviceServices;
  error: unknown;
  restart: RestartApp;
}

export function RecoveryOptions({
  services,
  error,
  restart,
}: RecoveryOptionsProps) {
  const {t} = useTranslation(['archive', 'common']);
  const unpacking = useUnpackedArchive(services);
  const picking = useMutation({
    mutationFn: () => services.documents.pick({allowsMultiple: false}),
    onSuccess: ([document]) => document && unpacking.mutate(document),
  });
  const sharing = useMutation({
    mutationFn: async () =>
      services.documents.share(
        await packDatabaseFiles(services),
        'application/zip',
      ),
  });

  if (unpacking.data?.manifest.kind === 'backup') {
    return (
      <ScreenLayout
        footer={
          <>
            <RestoreButton
              services={services}
              backup={unpacking.data}
              restart={restart}
            />
            <Button
              variant="secondary"
              label={t('common:actions.cancel')}
              onPress={unpacking.reset}
            />
          </>
        }>
        <BackupContents services={services} backup={unpacking.data} />
      </ScreenLayout>
    );
  }

  const knownCause =
    error instanceof UserError || isStorageFullError(error) ? error : null;
  const wrongKind = unpacking.isSuccess
    ? new UserError('archive:restore.notBackup', {
        name: unpacking.variables.name,
      })
    : null;
  const failure =
    unpacking.failure ??
    wrongKind ??
    picking.error ??
    sharing.error ??
    knownCause;
  const actions = (
    <>
      {failure !== null && (
        <Notice tone="danger" message={describeError(failure)} />
      )}
      <Button
        label={t('recovery.shareFile')}
        isBusy={sharing.isPending}
        onPress={sharing.mutate}
      />
      <Button
        variant="secondary"
        label={t('backup.restore')}
        onPress={picking.mutate}
      />
      <Button
        variant="text"
        label={t('common:actions.retry')}
        onPress={restart}
      />
    </>
  );
  return (
    <ScreenLayout
      isScrollable={false}
      footer={
        unpacking.isPending ? (
          <TaskProgress
            label={t('open.checking')}
            fraction={unpacking.progress}
            onCancel={unpacking.cancel}
          />
        ) : (
          actions
        )
      }>
      <EmptyState
        icon={DatabaseZap}
        tone="danger"
        title={t('recovery.title')}
        message={t('recovery.message')}
      />
    </ScreenLayout>
  );
}
