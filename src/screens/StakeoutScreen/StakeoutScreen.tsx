import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface StakeoutScreenParams {
  projectId: string;
  featureId?: string;
  layerId?: string;
}

export function StakeoutScreen({route}: ScreenProps<'Stakeout'>) {
  return <ScreenLayout title={route.name} />;
}
