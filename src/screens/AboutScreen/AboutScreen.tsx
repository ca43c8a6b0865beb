import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export function AboutScreen({route}: ScreenProps<'About'>) {
  return <ScreenLayout title={route.name} />;
}
