import type {RefObject} from 'react';
import {useEffect, useState} from 'react';

import type {Position} from '@/models/geometry';

import type {MapViewRef} from './types';

/** Re-renders the caller while the map moves, so call it in a small component. Null until the map has a view. */
export function useMapCenter(
  mapRef: RefObject<MapViewRef | null>,
): Position | null {
  const [center, setCenter] = useState<Position | null>(null);
  useEffect(() => {
    const map = mapRef.current;
    return map?.subscribe(() => setCenter(map.getCenter()));
  }, [mapRef]);
  return center;
}
