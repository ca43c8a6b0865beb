import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface FoldersScreenParams {
  projectId: string;
}

export function FoldersScreen({route}: ScreenProps<'Folders'>) {
  return <ScreenLayout title={route.name} />;
}
