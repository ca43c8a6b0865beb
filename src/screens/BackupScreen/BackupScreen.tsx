import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export function BackupScreen({route}: ScreenProps<'Backup'>) {
  return <ScreenLayout title={route.name} />;
}
