import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export function StorageScreen({route}: ScreenProps<'Storage'>) {
  return <ScreenLayout title={route.name} />;
}
