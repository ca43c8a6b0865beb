import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface OffsetScreenParams {
  projectId: string;
  baseFeatureId?: string;
}

export function OffsetScreen({route}: ScreenProps<'Offset'>) {
  return <ScreenLayout title={route.name} />;
}
