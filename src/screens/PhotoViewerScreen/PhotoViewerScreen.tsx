import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface PhotoViewerScreenParams {
  projectId: string;
}

export function PhotoViewerScreen({route}: ScreenProps<'PhotoViewer'>) {
  return <ScreenLayout title={route.name} />;
}
