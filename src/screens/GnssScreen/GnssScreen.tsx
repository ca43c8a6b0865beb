import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface GnssScreenParams {
  projectId: string;
}

export function GnssScreen({route}: ScreenProps<'Gnss'>) {
  return <ScreenLayout title={route.name} />;
}
