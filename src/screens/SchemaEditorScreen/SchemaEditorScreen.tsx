import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface SchemaEditorScreenParams {
  projectId: string;
  layerId: string;
}

export function SchemaEditorScreen({route}: ScreenProps<'SchemaEditor'>) {
  return <ScreenLayout title={route.name} />;
}
