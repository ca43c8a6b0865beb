import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface LayersScreenParams {
  projectId: string;
}

export function LayersScreen({route}: ScreenProps<'Layers'>) {
  return <ScreenLayout title={route.name} />;
}
