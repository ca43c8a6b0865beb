import type {RefObject} from 'react';
import {useEffect, useState} from 'react';

import type {MapViewRef} from '../types';

/** Follows a value of the moving map. `readValue` must be a stable function. Null until the map has a view. */
export function useMapValue<Value>(
  mapRef: RefObject<MapViewRef | null>,
  readValue: (map: MapViewRef) => Value,
): Value | null {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    const map = mapRef.current;
    return map?.subscribe(() => setValue(readValue(map)));
  }, [mapRef, readValue]);
  return value;
}
