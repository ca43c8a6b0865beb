import {ScreenLayout} from '@/components/ScreenLayout';
import type {Bounds} from '@/models/geometry';
import type {ScreenProps} from '@/navigation/routes';

export interface MapScreenParams {
  projectId: string;
  /** A one-time request from another screen, sent with `popTo`. */
  request?:
    | {type: 'showFeature'; featureId: string}
    | {type: 'showBounds'; bounds: Bounds}
    | {type: 'editGeometry'; featureId: string};
}

export function MapScreen({route}: ScreenProps<'Map'>) {
  return <ScreenLayout title={route.name} />;
}
