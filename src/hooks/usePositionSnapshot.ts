import {useState} from 'react';

import {livePositionAtom} from '@/atoms/livePosition';
import type {Position} from '@/models/geometry';

import {useRuntime} from './useRuntime';

/** The live position when the component mounted. Later fixes do not re-render it. */
export function usePositionSnapshot(): Position | null {
  const {store} = useRuntime();
  const [position] = useState(() => {
    const livePosition = store.get(livePositionAtom);
    return livePosition && [livePosition.lon, livePosition.lat];
  });
  return position;
}
