import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface StakeoutListScreenParams {
  projectId: string;
  layerId: string;
}

export function StakeoutListScreen({route}: ScreenProps<'StakeoutList'>) {
  return <ScreenLayout title={route.name} />;
}
