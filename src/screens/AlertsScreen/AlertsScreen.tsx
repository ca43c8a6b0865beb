import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface AlertsScreenParams {
  projectId: string;
}

export function AlertsScreen({route}: ScreenProps<'Alerts'>) {
  return <ScreenLayout title={route.name} />;
}
