import type {TileSource} from '@/models/tileSource';
import type {GraphicsService} from '@/services/GraphicsService';

import type {ImageRequester} from './serverRequests';
import {fetchWmsTile} from './services/fetchWmsTile';
import {fetchWmtsTile} from './services/fetchWmtsTile';
import type {TileAddress} from './tileGrid';
import {intersectsTile} from './tileGrid';
import {createTileUrl} from './urls';

export function coversTile(source: TileSource, tile: TileAddress): boolean {
  return (
    tile.z >= source.minZoom &&
    tile.z <= source.maxZoom &&
    (source.bounds === null || intersectsTile(source.bounds, tile))
  );
}

/** Asks the source's server for a tile. Resolves null where the source has none. */
export async function fetchRemoteTile(
  source: TileSource,
  tile: TileAddress,
  requestImage: ImageRequester,
  graphics: GraphicsService,
): Promise<Uint8Array | null> {
  const {definition} = source;
  if (!coversTile(source, tile)) {
    return null;
  }
  switch (definition.type) {
    case 'xyz':
      return requestImage(createTileUrl(definition.urlTemplate, tile));
    case 'wms':
      return fetchWmsTile(definition, tile, requestImage, graphics);
    case 'wmts':
      return fetchWmtsTile(definition, tile, requestImage, graphics);
    default:
      throw new TypeError(`A source of type ${definition.type} has no server`);
  }
}
