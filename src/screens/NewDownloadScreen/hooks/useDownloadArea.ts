import type {RefObject} from 'react';
import {useMemo, useState} from 'react';

import type {MapShape, MapViewRef} from '@/map/types';
import type {Bounds, Position} from '@/models/geometry';
import {computeBounds} from '@/models/geometry';
import type {OfflineRegion, RegionGeometry} from '@/models/offlineRegion';
import {createBoundsRegion} from '@/tiles/downloads/regionGeometry';

import type {Corridor} from './useCorridor';
import {useCorridor} from './useCorridor';
import type {DrawnPolygon} from './useDrawnPolygon';
import {useDrawnPolygon} from './useDrawnPolygon';

/** What each mode gives the map and the download. */
export interface AreaSelection {
  /** Null until the area is complete. */
  geometry: RegionGeometry | null;
  shapes: MapShape[];
  onTap?: (position: Position) => void;
}

export interface DownloadArea extends AreaSelection {
  mode: OfflineRegion['mode'];
  setMode: (mode: OfflineRegion['mode']) => void;
  polygon: DrawnPolygon;
  corridor: Corridor;
  /** Of the area, or of the map while there is none. */
  centerLatitudeDeg: number;
  readScreenBounds: () => void;
}

export function useDownloadArea(
  projectId: string,
  mapRef: RefObject<MapViewRef | null>,
): DownloadArea {
  const [mode, setMode] = useState<OfflineRegion['mode']>('screen');
  const [screenBounds, setScreenBounds] = useState<Bounds | null>(null);
  const screen = useMemo<AreaSelection>(
    () => ({
      geometry: screenBounds && createBoundsRegion(screenBounds),
      shapes: [],
    }),
    [screenBounds],
  );
  const polygon = useDrawnPolygon();
  const corridor = useCorridor(projectId, mapRef, mode === 'corridor');
  const {geometry, shapes, onTap} = {screen, polygon, corridor}[mode];
  const [, south = 0, , north = 0] =
    (geometry ? computeBounds(geometry) : screenBounds) ?? [];
  return {
    centerLatitudeDeg: (south + north) / 2,
    geometry,
    shapes,
    onTap,
    mode,
    setMode,
    polygon,
    corridor,
    readScreenBounds: () =>
      setScreenBounds(mapRef.current?.getVisibleBounds() ?? null),
  };
}
