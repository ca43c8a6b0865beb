import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface SettingsScreenParams {
  /** With a project, its own settings are shown too. */
  projectId?: string;
}

export function SettingsScreen({route}: ScreenProps<'Settings'>) {
  return <ScreenLayout title={route.name} />;
}
