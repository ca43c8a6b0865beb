import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface ExportScreenParams {
  projectId: string;
  layerId?: string;
  featureIds?: string[];
}

export function ExportScreen({route}: ScreenProps<'Export'>) {
  return <ScreenLayout title={route.name} />;
}
