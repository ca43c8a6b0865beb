import type {WmsDefinition} from '@/models/tileSource';
import type {GraphicsService} from '@/services/GraphicsService';

import type {ImageRequester} from '../serverRequests';
import type {TileAddress} from '../tileGrid';
import {TILE_SIZE} from '../tileGrid';
import {setQueryParameters} from '../urls';
import {getProjectedTileBounds, reprojectImages} from './reprojectImages';

/** From this zoom, latitude is linear within a tile to 0.2 pixels. */
const MIN_LINEAR_ZOOM = 10;

function createGetMapUrl(
  {url, version, layerName, format, crs, projection}: WmsDefinition,
  tile: TileAddress,
): string {
  const [left, bottom, right, top] = getProjectedTileBounds(tile, projection);
  const isVersion13 = version.startsWith('1.3');
  const isLatitudeFirst = isVersion13 && crs.toUpperCase() === 'EPSG:4326';
  const box = isLatitudeFirst
    ? [bottom, left, top, right]
    : [left, bottom, right, top];
  return setQueryParameters(url, {
    SERVICE: 'WMS',
    VERSION: version,
    REQUEST: 'GetMap',
    LAYERS: layerName,
    STYLES: '',
    [isVersion13 ? 'CRS' : 'SRS']: crs,
    BBOX: box.map(value => value.toFixed(10)).join(','),
    WIDTH: String(TILE_SIZE),
    HEIGHT: String(TILE_SIZE),
    FORMAT: format,
    TRANSPARENT: format === 'image/jpeg' ? 'FALSE' : 'TRUE',
  });
}

export async function fetchWmsTile(
  definition: WmsDefinition,
  tile: TileAddress,
  requestImage: ImageRequester,
  graphics: GraphicsService,
): Promise<Uint8Array | null> {
  const {projection} = definition;
  const bytes = await requestImage(createGetMapUrl(definition, tile));
  if (!bytes || projection === 'mercator' || tile.z >= MIN_LINEAR_ZOOM) {
    return bytes;
  }
  const bounds = getProjectedTileBounds(tile, projection);
  return reprojectImages(graphics, [{bytes, bounds}], projection, tile);
}
