import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface BaseMapEditorScreenParams {
  projectId: string;
  sourceId?: string;
}

export function BaseMapEditorScreen({route}: ScreenProps<'BaseMapEditor'>) {
  return <ScreenLayout title={route.name} />;
}
