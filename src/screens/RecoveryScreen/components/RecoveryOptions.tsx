import {useMutation} from '@tanstack/react-query';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {packDatabaseFiles} from '@/archive/packDatabaseFiles';
import {BackupContents} from '@/components/backup/BackupContents';
import {BackupSummary} from '@/components/backup/BackupSummary';
import {RestoreButton} from '@/components/backup/RestoreButton';
import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {EmptyState} from '@/components/feedback/EmptyState';
import {Notice} from '@/components/feedback/Notice';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {Text} from '@/components/Text';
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
        header={
          <View className="flex-row items-center gap-1 px-2 py-1">
            <IconButton
              icon={X}
              label={t('common:actions.cancel')}
              onPress={unpacking.reset}
            />
            <Text
              role="heading"
              maxFontSizeMultiplier={1.4}
              className="flex-1 font-semibold text-header">
              {t('restore.title')}
            </Text>
          </View>
        }
        aside={<BackupSummary backup={unpacking.data} isAside />}
        footer={
          <RestoreButton
            services={services}
            backup={unpacking.data}
            restart={restart}
          />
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
          <TaskProgress label={t('open.checking')} task={unpacking} />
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
