import type {ChildProcess} from 'node:child_process';
import {fork} from 'node:child_process';
import {createHash, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import pLimit from 'p-limit';

import type {TileAddress} from '@/tiles/tileGrid';

import type {MapStyleName} from './mapStyles';

export interface TileJob {
  styleName: MapStyleName;
  tile: TileAddress;
}

/** Named after the code that draws the tiles, so that a change to it starts a new cache. */
const CACHE_DIRECTORY = join(
  __dirname,
  '../../../node_modules/.cache/map-tiles',
  readdirSync(__dirname)
    .reduce(
      (hash, name) => hash.update(readFileSync(join(__dirname, name))),
      createHash('sha256'),
    )
    .digest('hex'),
);

const enqueue = pLimit(1);
let renderProcess: ChildProcess | undefined;

// Another process draws, since this one also answers the preview's SQL.
async function renderInChildProcess(job: TileJob): Promise<Uint8Array> {
  renderProcess ??= fork(join(__dirname, 'renderProcess.ts'), {
    serialization: 'advanced',
  });
  renderProcess.send(job);
  const [bytes] = await once(renderProcess, 'message');
  return bytes;
}

/** Returns a generated base map's JPEG, or null if `isCancelled` by the time that its turn comes. */
export async function loadMapTile(
  job: TileJob,
  isCancelled: () => boolean,
): Promise<Uint8Array | null> {
  const {z, x, y} = job.tile;
  const path = join(CACHE_DIRECTORY, `${job.styleName}-${z}-${x}-${y}.jpg`);
  if (existsSync(path)) {
    return readFile(path);
  }
  const bytes = await enqueue(() =>
    isCancelled() ? null : renderInChildProcess(job),
  );
  if (bytes) {
    const partialPath = join(CACHE_DIRECTORY, randomUUID());
    await mkdir(CACHE_DIRECTORY, {recursive: true});
    await writeFile(partialPath, bytes);
    await rename(partialPath, path);
  }
  return bytes;
}
