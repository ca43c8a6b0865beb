import {ScreenLayout} from '@/components/ScreenLayout';
import type {LocalDocument} from '@/services/DocumentService';
import type {ScreenProps} from '@/navigation/routes';

export interface ImportScreenParams {
  /** Absent when another app opened the file; the screen then asks for the project. */
  projectId?: string;
  documents?: LocalDocument[];
}

export function ImportScreen({route}: ScreenProps<'Import'>) {
  return <ScreenLayout title={route.name} />;
}
