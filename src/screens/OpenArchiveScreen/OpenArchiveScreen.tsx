import {ScreenLayout} from '@/components/ScreenLayout';
import type {LocalDocument} from '@/services/DocumentService';
import type {ScreenProps} from '@/navigation/routes';

export interface OpenArchiveScreenParams {
  document: LocalDocument;
}

export function OpenArchiveScreen({route}: ScreenProps<'OpenArchive'>) {
  return <ScreenLayout title={route.name} />;
}
