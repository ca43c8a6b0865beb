import {readSetting} from '@/database/settings';
import {getProjectBounds} from '@/database/spatialIndex/queryFeatures';
import {getMapViewSetting} from '@/map/mapViewSetting';
import type {MapViewState} from '@/map/types';
import {clamp} from '@/models/clamp';
import type {Bounds} from '@/models/geometry';
import type {TileSource} from '@/models/tileSource';
import type {TileAddress} from '@/tiles/tileGrid';
import {getTileAt} from '@/tiles/tileGrid';

import {useStoredQuery} from './useStoredQuery';

const WORLD_VIEW = {center: [20, 40], zoom: 2};
const PROJECT_ZOOM = 16;

function getCenterView(
  [west, south, east, north]: Bounds,
  zoom: number,
): MapViewState {
  return {center: [(west + east) / 2, (south + north) / 2], zoom};
}

/** Returns a tile that shows what a source looks like where the project is; null while loading. */
export function useSampleTile(
  projectId: string,
  {
    minZoom,
    maxZoom,
    bounds,
  }: Pick<TileSource, 'minZoom' | 'maxZoom' | 'bounds'>,
): TileAddress | null {
  const {data: projectView} = useStoredQuery({
    queryKey: ['sampleTileView', projectId],
    tables: [],
    async read(sql) {
      const projectBounds = await getProjectBounds(sql, projectId);
      return (
        (await readSetting(sql, getMapViewSetting(projectId))) ??
        (projectBounds
          ? getCenterView(projectBounds, PROJECT_ZOOM)
          : WORLD_VIEW)
      );
    },
  });
  const view = bounds ? getCenterView(bounds, maxZoom - 1) : projectView;
  if (!view) {
    return null;
  }
  return getTileAt(view.center, clamp(Math.floor(view.zoom), minZoom, maxZoom));
}
