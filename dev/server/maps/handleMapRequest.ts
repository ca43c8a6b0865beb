import type {IncomingMessage, ServerResponse} from 'node:http';

import {createNodeGraphics} from '../../node/nodeGraphics';
import type {MapStyleName} from './mapStyles';
import {renderMapTile} from './renderMapTile';

const TILE_PATH = /^\/(topographic|satellite)\/(\d\d?)\/(\d+)\/(\d+)\.jpg$/;

export async function handleMapRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
  const match = TILE_PATH.exec(url.pathname);
  if (!match) {
    response.writeHead(404).end();
    return;
  }
  const [z, x, y] = match.slice(2).map(Number);
  const skia = await createNodeGraphics().loadSkia();
  response
    .writeHead(200, {'Content-Type': 'image/jpeg'})
    .end(renderMapTile(skia, match[1] as MapStyleName, {z, x, y}));
}
