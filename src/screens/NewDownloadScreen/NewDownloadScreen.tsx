import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface NewDownloadScreenParams {
  projectId: string;
}

export function NewDownloadScreen({route}: ScreenProps<'NewDownload'>) {
  return <ScreenLayout title={route.name} />;
}
