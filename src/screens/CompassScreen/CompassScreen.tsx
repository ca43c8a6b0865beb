import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface CompassScreenParams {
  projectId: string;
  featureId?: string;
}

export function CompassScreen({route}: ScreenProps<'Compass'>) {
  return <ScreenLayout title={route.name} />;
}
