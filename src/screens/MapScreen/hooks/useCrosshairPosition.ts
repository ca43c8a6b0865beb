import {useAtomValue} from 'jotai';

import {useMapCenter} from '@/map/useMapCenter';
import type {Position} from '@/models/geometry';

import {useMapState} from '../mapState';

/** Re-renders the caller while the map moves. Null until the map has its first view. */
export function useCrosshairPosition(): Position | null {
  const {mapRef, settledViewAtom} = useMapState();
  const settledView = useAtomValue(settledViewAtom);
  return useMapCenter(mapRef) ?? settledView?.center ?? null;
}
