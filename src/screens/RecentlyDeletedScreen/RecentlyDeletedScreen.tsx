import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface RecentlyDeletedScreenParams {
  projectId: string;
}

export function RecentlyDeletedScreen({route}: ScreenProps<'RecentlyDeleted'>) {
  return <ScreenLayout title={route.name} />;
}
