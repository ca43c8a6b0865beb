import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface CoordinateSystemScreenParams {
  projectId: string;
}

export function CoordinateSystemScreen({
  route,
}: ScreenProps<'CoordinateSystem'>) {
  return <ScreenLayout title={route.name} />;
}
