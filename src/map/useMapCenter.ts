import type {RefObject} from 'react';

import type {Position} from '@/models/geometry';

import {useMapValue} from './hooks/useMapValue';
import type {MapViewRef} from './types';

const readCenter = (map: MapViewRef) => map.getCenter();

/** Re-renders the caller while the map moves, so call it in a small component. */
export function useMapCenter(
  mapRef: RefObject<MapViewRef | null>,
): Position | null {
  return useMapValue(mapRef, readCenter);
}
