import {useQuery} from '@tanstack/react-query';
import {useMemo, useState} from 'react';

import {useRuntime} from '@/hooks/useRuntime';
import {clamp} from '@/models/clamp';
import type {RegionGeometry} from '@/models/offlineRegion';
import type {TileSource} from '@/models/tileSource';
import {
  countTilesByLevel,
  MAX_DETAIL_LEVEL,
} from '@/tiles/downloads/tileCoverage';

const DEFAULT_LEVEL = 16;
/** The estimate until the source has tiles on the phone. */
const TYPICAL_TILE_BYTE_COUNT = 25_000;

export interface DownloadPlan {
  source: TileSource;
  selectSource: (sourceId: string) => void;
  level: number;
  minLevel: number;
  maxLevel: number;
  setLevel: (level: number) => void;
  /** Null without an area. */
  estimate:
    | {isTooLarge: false; tileCount: number; byteCount: number}
    | {isTooLarge: true; highestLevel: number}
    | null;
  freeByteCount: number | undefined;
}

export function useDownloadPlan(
  sources: TileSource[],
  initialSourceId: string | undefined,
  geometry: RegionGeometry | null,
): DownloadPlan {
  const {services, tiles} = useRuntime();
  const [sourceId, selectSource] = useState(initialSourceId);
  const [chosenLevel, setLevel] = useState(DEFAULT_LEVEL);
  const source = sources.find(({id}) => id === sourceId) ?? sources[0];
  const maxLevel = clamp(source.maxZoom, 1, MAX_DETAIL_LEVEL);
  const minLevel = clamp(source.minZoom, 1, maxLevel);
  const level = clamp(chosenLevel, minLevel, maxLevel);

  const {data: freeByteCount} = useQuery({
    queryKey: ['freeByteCount'],
    gcTime: 0,
    queryFn: () => services.files.getFreeByteCount(),
  });
  const {data: meanByteCount} = useQuery({
    queryKey: ['meanTileByteCount', source.id],
    gcTime: 0,
    queryFn: async () =>
      (await tiles.files.openStore(source)).readMeanByteCount(),
  });
  const tileCounts = useMemo(
    () => geometry && countTilesByLevel(geometry, source.minZoom),
    [geometry, source.minZoom],
  );
  const estimate: DownloadPlan['estimate'] =
    tileCounts &&
    (level < tileCounts.length
      ? {
          isTooLarge: false,
          tileCount: tileCounts[level],
          byteCount:
            tileCounts[level] * (meanByteCount ?? TYPICAL_TILE_BYTE_COUNT),
        }
      : {isTooLarge: true, highestLevel: tileCounts.length - 1});
  return {
    source,
    selectSource,
    level,
    minLevel,
    maxLevel,
    setLevel,
    estimate,
    freeByteCount,
  };
}
