import type {Position} from '@/models/geometry';
import type {TileSource} from '@/models/tileSource';
import type {TileManager} from '@/tiles/TileManager';
import {decodeImage} from '@/tiles/warpImages';

import {createNodeGraphics} from '../node/nodeGraphics';

const COLOR_NAMES: Record<string, string> = {
  '100': 'red',
  '010': 'green',
  '001': 'blue',
  '110': 'yellow',
};

/** Returns RGBA at a pixel of an encoded image. */
async function readImagePixel(
  bytes: Uint8Array,
  x: number,
  y: number,
): Promise<number[]> {
  const image = decodeImage(await createNodeGraphics().loadSkia(), bytes);
  const pixel = image.readPixels(x, y, {
    width: 1,
    height: 1,
    colorType: 4,
    alphaType: 3,
  });
  image.dispose();
  return [...pixel!];
}

/** Returns RGBA where `position` is at `zoom`, found with the formulas of the OpenStreetMap wiki. */
export async function readMapPixel(
  tiles: Pick<TileManager, 'getTile'>,
  source: TileSource,
  [longitudeDeg, latitudeDeg]: Position,
  zoom: number,
): Promise<number[]> {
  const latitude = (latitudeDeg * Math.PI) / 180;
  const x = ((longitudeDeg + 180) / 360) * 2 ** zoom;
  const y =
    ((1 - Math.log(Math.tan(latitude) + 1 / Math.cos(latitude)) / Math.PI) /
      2) *
    2 ** zoom;
  const bytes = await tiles.getTile(source, zoom, Math.floor(x), Math.floor(y));
  return bytes
    ? readImagePixel(
        bytes,
        Math.floor((x % 1) * 256),
        Math.floor((y % 1) * 256),
      )
    : [0, 0, 0, 0];
}

/** Names the primary colour at each position, or `none` where nothing is drawn. */
export async function readMapColors(
  tiles: Pick<TileManager, 'getTile'>,
  source: TileSource,
  positions: Position[],
  zoom: number,
): Promise<string[]> {
  const names: string[] = [];
  for (const position of positions) {
    const [red, green, blue, alpha] = await readMapPixel(
      tiles,
      source,
      position,
      zoom,
    );
    const channels = [red, green, blue].map(value => Number(value > 127));
    names.push(alpha === 0 ? 'none' : COLOR_NAMES[channels.join('')]);
  }
  return names;
}

/** Returns the positions `pixelCount` pixels north-west, north-east, south-west and south-east of `center`. */
export function listDiagonalNeighbours(
  [longitudeDeg, latitudeDeg]: Position,
  zoom: number,
  pixelCount: number,
): Position[] {
  const eastDeg = (pixelCount * 360) / 256 / 2 ** zoom;
  const northDeg = eastDeg * Math.cos((latitudeDeg * Math.PI) / 180);
  return [northDeg, -northDeg].flatMap(north =>
    [-eastDeg, eastDeg].map(east => [longitudeDeg + east, latitudeDeg + north]),
  );
}

/** The colours of the test images and layers, in the order of `listDiagonalNeighbours`. */
export const QUADRANT_NAMES = ['red', 'green', 'blue', 'yellow'];
