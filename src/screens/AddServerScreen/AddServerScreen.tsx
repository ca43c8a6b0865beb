import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface AddServerScreenParams {
  projectId: string;
}

export function AddServerScreen({route}: ScreenProps<'AddServer'>) {
  return <ScreenLayout title={route.name} />;
}
