import {getMapViewSetting} from '@/map/mapViewSetting';
import type {TileSource} from '@/models/tileSource';
import type {TileAddress} from '@/tiles/tileGrid';
import {getTileAt} from '@/tiles/tileGrid';

import {useSetting} from './useSetting';

const WORLD_VIEW = {center: [20, 40], zoom: 2};

/** Returns a tile that shows what a source looks like where the project's map was left; null while loading. */
export function useSampleTile(
  projectId: string,
  {
    minZoom,
    maxZoom,
    bounds,
  }: Pick<TileSource, 'minZoom' | 'maxZoom' | 'bounds'>,
): TileAddress | null {
  const {value, isLoaded} = useSetting(getMapViewSetting(projectId));
  const view = bounds
    ? {
        center: [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2],
        zoom: maxZoom - 1,
      }
    : (value ?? WORLD_VIEW);
  const zoom = Math.max(minZoom, Math.min(maxZoom, Math.floor(view.zoom)));
  return isLoaded ? getTileAt(view.center, zoom) : null;
}
