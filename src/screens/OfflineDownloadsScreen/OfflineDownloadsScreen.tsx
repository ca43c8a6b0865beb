import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface OfflineDownloadsScreenParams {
  projectId: string;
}

export function OfflineDownloadsScreen({
  route,
}: ScreenProps<'OfflineDownloads'>) {
  return <ScreenLayout title={route.name} />;
}
