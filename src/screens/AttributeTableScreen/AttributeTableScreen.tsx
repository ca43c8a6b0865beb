import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface AttributeTableScreenParams {
  projectId: string;
  layerId?: string;
}

export function AttributeTableScreen({route}: ScreenProps<'AttributeTable'>) {
  return <ScreenLayout title={route.name} />;
}
