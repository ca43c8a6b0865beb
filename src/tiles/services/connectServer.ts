import {createRasterLayer} from '@/database/tileSources';
import type {TileSource} from '@/models/tileSource';
import {createLayerSource} from '@/models/tileSource';
import {UserError} from '@/models/UserError';
import type {StorageContext} from '@/runtime/AppContext';

import type {Credentials} from '../credentials';
import type {ServerAccess} from '../serverRequests';
import {isRefusal, sendRequest, StatusError} from '../serverRequests';
import type {TileManager} from '../TileManager';
import {getHost} from '../urls';
import type {Capabilities} from './capabilities';
import type {ServerLayer} from './listServerLayers';
import {listServerLayers} from './listServerLayers';
import {parseCapabilities} from './parseCapabilities';
import {listCapabilitiesUrls} from './serverAddresses';

const CAPABILITIES_TIMEOUT_MS = 45_000;

export interface MapServer {
  title: string;
  service: Capabilities['service'];
  /** The host that the user entered. */
  host: string;
  credentials: Credentials | null;
  layers: ServerLayer[];
}

/** True when the server answered, so that it may offer the other service. */
function isWrongService(error: unknown): boolean {
  return error instanceof StatusError
    ? !isRefusal(error)
    : error instanceof UserError &&
        (error.messageKey === 'baseMaps:errors.exception' ||
          error.messageKey === 'baseMaps:errors.notCapabilities');
}

/** Rejects with the error of the likeliest address when none works. */
async function fetchCapabilities(
  access: ServerAccess,
  enteredUrl: string,
): Promise<Capabilities> {
  const errors: unknown[] = [];
  for (const url of listCapabilitiesUrls(enteredUrl)) {
    try {
      const {bytes} = await sendRequest(access, url, CAPABILITIES_TIMEOUT_MS);
      return await parseCapabilities(bytes, access.signal);
    } catch (error) {
      if (!isWrongService(error)) {
        throw error;
      }
      errors.push(error);
    }
  }
  throw errors[0];
}

/** Lists the layers of the WMS or WMTS server at `enteredUrl`, with or without its query. */
export async function connectServer(
  access: ServerAccess,
  enteredUrl: string,
): Promise<MapServer> {
  const capabilities = await fetchCapabilities(access, enteredUrl);
  if (capabilities.layers.length === 0) {
    throw new UserError('baseMaps:errors.noLayers');
  }
  const host = getHost(enteredUrl);
  return {
    title: capabilities.title || host,
    service: capabilities.service,
    host,
    credentials: access.credentials,
    layers: await listServerLayers(capabilities, enteredUrl, access.signal),
  };
}

/** Adds each of `layers` to the project as its own layer. */
export function addServerLayers(
  {database, tiles}: StorageContext & {tiles: TileManager},
  projectId: string,
  {credentials}: MapServer,
  layers: ServerLayer[],
): Promise<TileSource[]> {
  return database.write(async transaction => {
    const sources: TileSource[] = [];
    for (const {title, attribution, bounds, drawing} of layers) {
      if (drawing instanceof UserError) {
        throw drawing;
      }
      const {rasterSource} = await createRasterLayer(
        transaction,
        projectId,
        {name: title, kind: 'wms'},
        {...drawing, attribution, bounds, filePath: null},
      );
      // Before the commit, which makes the map request tiles.
      await tiles.setCredentials(rasterSource.id, credentials);
      sources.push(createLayerSource(rasterSource, title));
    }
    return sources;
  });
}
