import {ErrorState} from '@/components/ErrorState';
import {ScreenLayout} from '@/components/ScreenLayout';
import type {RestartApp} from '@/hooks/useAppStartUp';
import type {DeviceServices} from '@/services/DeviceServices';

interface RecoveryScreenProps {
  services: DeviceServices;
  error: unknown;
  restart: RestartApp;
}

export function RecoveryScreen({error, restart}: RecoveryScreenProps) {
  return (
    <ScreenLayout isScrollable={false}>
      <ErrorState error={error} onRetry={restart} />
    </ScreenLayout>
  );
}
