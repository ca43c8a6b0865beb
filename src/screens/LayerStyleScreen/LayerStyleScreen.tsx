import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface LayerStyleScreenParams {
  projectId: string;
  layerId: string;
}

export function LayerStyleScreen({route}: ScreenProps<'LayerStyle'>) {
  return <ScreenLayout title={route.name} />;
}
