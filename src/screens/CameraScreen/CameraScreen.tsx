import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface CameraScreenParams {
  projectId: string;
}

export function CameraScreen({route}: ScreenProps<'Camera'>) {
  return <ScreenLayout title={route.name} />;
}
