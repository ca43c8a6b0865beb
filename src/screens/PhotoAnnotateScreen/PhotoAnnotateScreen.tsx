import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface PhotoAnnotateScreenParams {
  projectId: string;
}

export function PhotoAnnotateScreen({route}: ScreenProps<'PhotoAnnotate'>) {
  return <ScreenLayout title={route.name} />;
}
