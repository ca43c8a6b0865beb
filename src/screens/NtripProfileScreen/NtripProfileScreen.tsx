import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface NtripProfileScreenParams {
  profileId?: string;
}

export function NtripProfileScreen({route}: ScreenProps<'NtripProfile'>) {
  return <ScreenLayout title={route.name} />;
}
