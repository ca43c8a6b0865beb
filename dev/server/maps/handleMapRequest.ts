import type {IncomingMessage, ServerResponse} from 'node:http';

import {createNodeGraphics} from '../../node/nodeGraphics';
import {answerServiceRequest} from './answerServiceRequest';
import {loadMapTile} from './loadMapTile';
import type {MapStyleName} from './mapStyles';

const MOUNT_PATH = '/maps';
const TILE_PATH = /^\/(topographic|satellite)\/(\d\d?)\/(\d+)\/(\d+)\.jpg$/;

/** Serves the generated base maps, a WMS and a WMTS under `/maps`. */
export async function handleMapRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const origin = `http://${request.headers.host}`;
  // The dev server has removed the mount path already; a test's server has not.
  const url = new URL((request.url ?? '/').replace(MOUNT_PATH, ''), origin);
  const tileMatch = TILE_PATH.exec(url.pathname);
  if (tileMatch) {
    const [z, x, y] = tileMatch.slice(2).map(Number);
    const job = {styleName: tileMatch[1] as MapStyleName, tile: {z, x, y}};
    const bytes = await loadMapTile(job, () => request.socket.destroyed);
    response.writeHead(200, {'Content-Type': 'image/jpeg'}).end(bytes);
    return;
  }
  const skia = await createNodeGraphics().loadSkia();
  const reply = answerServiceRequest(skia, origin + MOUNT_PATH, url);
  if (reply === null) {
    response.writeHead(404).end();
  } else {
    const type = typeof reply === 'string' ? 'text/xml' : 'image/png';
    response.writeHead(200, {'Content-Type': type}).end(reply);
  }
}
