import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {stageRestore} from '@/archive/restoreBackup';
import type {UnpackedArchive} from '@/archive/unpackArchive';
import {Button} from '@/components/buttons/Button';
import {Notice} from '@/components/feedback/Notice';
import type {RestartApp} from '@/hooks/useAppStartUp';
import {describeError} from '@/locales/translateMessage';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import type {DeviceServices} from '@/services/DeviceServices';

interface RestoreButtonProps {
  services: DeviceServices;
  backup: UnpackedArchive;
  restart: RestartApp;
}

export function RestoreButton({services, backup, restart}: RestoreButtonProps) {
  const {t} = useTranslation('archive');
  const [isConfirming, setIsConfirming] = useState(false);
  const restore = useMutation({
    meta: {showsOwnError: true},
    mutationFn: () => stageRestore(services, backup),
    onSuccess: restart,
  });
  return (
    <>
      {restore.isError && (
        <Notice tone="danger" message={describeError(restore.error)} />
      )}
      <Button
        label={t('restore.action')}
        isBusy={restore.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('restore.confirmTitle')}
        message={t('restore.confirmMessage')}
        confirmLabel={t('restore.confirm')}
        isDestructive
        onConfirm={restore.mutate}
      />
    </>
  );
}
