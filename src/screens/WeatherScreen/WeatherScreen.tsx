import {ScreenLayout} from '@/components/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

export interface WeatherScreenParams {
  projectId: string;
}

export function WeatherScreen({route}: ScreenProps<'Weather'>) {
  return <ScreenLayout title={route.name} />;
}
