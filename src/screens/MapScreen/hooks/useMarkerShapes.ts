import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {trackProgressAtom} from '@/atoms/track';
import {colors} from '@/constants/theme';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import type {MapShape} from '@/map/types';
import type {Position} from '@/models/geometry';

import {useMapState} from '../mapState';
import {useSnap} from './useSnap';

// The map redraws a shape only when the identity of its geometry changes.
const shapesByChunk = new WeakMap<Position[], MapShape>();

function getTrackShape(chunk: Position[], index: number): MapShape {
  const shape: MapShape = shapesByChunk.get(chunk) ?? {
    id: `track/${index}`,
    geometry: {type: 'LineString', coordinates: chunk},
    style: {color: colors.accent, width: 4},
  };
  shapesByChunk.set(chunk, shape);
  return shape;
}

function createMarker(
  id: string,
  position: Position,
  icon: string | null,
): MapShape {
  return {
    id,
    geometry: {type: 'Point', coordinates: position},
    style: {color: colors.accent, icon},
  };
}

/** Returns the live track, the searched coordinates, and the point that the crosshair would snap to. */
export function useMarkerShapes(): MapShape[] {
  const {panelAtom, toolNameAtom, settledViewAtom} = useMapState();
  const chunks = useAtomValue(trackProgressAtom)?.chunks;
  const panel = useAtomValue(panelAtom);
  const toolName = useAtomValue(toolNameAtom);
  const center = useAtomValue(settledViewAtom)?.center;
  const {isSnapping, findSnap} = useSnap();
  const hasCrosshair = toolName !== null && toolName !== 'sketch';
  const {data: snapTarget} = useStoredQuery({
    queryKey: ['snapTarget', center, hasCrosshair, isSnapping],
    tables: ['features', 'layers'],
    read: async () => (center && hasCrosshair ? findSnap(center) : null),
  });
  return useMemo(
    () => [
      ...(chunks ?? []).filter(chunk => chunk.length >= 2).map(getTrackShape),
      ...(panel.type === 'coordinates'
        ? [createMarker('searchResult', panel.position, 'map-pin')]
        : []),
      ...(snapTarget ? [createMarker('snapTarget', snapTarget, null)] : []),
    ],
    [chunks, panel, snapTarget],
  );
}
