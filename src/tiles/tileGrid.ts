import {clamp} from '@/models/clamp';
import type {Bounds, Position} from '@/models/geometry';
import {
  projectLatitude,
  projectLongitude,
  unprojectBox,
} from '@/models/webMercator';

export const TILE_SIZE = 256;

/** The width of the EPSG:3857 square, at the full precision that servers align their tiles to. */
export const WORLD_SIZE_M = 2 * Math.PI * 6378137;

/** XYZ numbering: `y` counts from the north. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** In world units the Web Mercator square spans 0 to 1, from its north-west corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectToWorld(position: Position): WorldPoint {
  return {x: projectLongitude(position[0]), y: projectLatitude(position[1])};
}

/** Returns pixels from the tile's north-west corner. */
export function projectToTile(
  position: Position,
  {z, x, y}: TileAddress,
): WorldPoint {
  const point = projectToWorld(position);
  return {
    x: (point.x * 2 ** z - x) * TILE_SIZE,
    y: (point.y * 2 ** z - y) * TILE_SIZE,
  };
}

export function getTileAt(position: Position, z: number): TileAddress {
  const point = projectToWorld(position);
  const tileCount = 2 ** z;
  return {
    z,
    x: wrapColumn(Math.floor(point.x * tileCount), z),
    y: clamp(Math.floor(point.y * tileCount), 0, tileCount - 1),
  };
}

export function wrapColumn(x: number, z: number): number {
  const tileCount = 2 ** z;
  return ((x % tileCount) + tileCount) % tileCount;
}

/** Converts between XYZ rows and the TMS rows of MBTiles, which count from the south. */
export function flipRow(row: number, z: number): number {
  return 2 ** z - 1 - row;
}

export function getTileBounds({z, x, y}: TileAddress): Bounds {
  const size = 2 ** -z;
  return unprojectBox([x * size, y * size, (x + 1) * size, (y + 1) * size]);
}

/** In EPSG:3857 metres. */
export function getTileBoundsM({z, x, y}: TileAddress): Bounds {
  const sizeM = WORLD_SIZE_M / 2 ** z;
  const left = x * sizeM - WORLD_SIZE_M / 2;
  const top = WORLD_SIZE_M / 2 - y * sizeM;
  return [left, top - sizeM, left + sizeM, top];
}

export function intersectsTile(bounds: Bounds, tile: TileAddress): boolean {
  const [west, south, east, north] = getTileBounds(tile);
  return (
    bounds[1] < north &&
    bounds[3] > south &&
    [-360, 0, 360].some(
      shiftDeg => bounds[0] < east + shiftDeg && bounds[2] > west + shiftDeg,
    )
  );
}

/** Shifts each longitude by whole turns to within 180° of the previous one, the first of `referenceDeg`. */
export function unwrapLongitudes(
  positions: Position[],
  referenceDeg = 0,
): Position[] {
  let previousDeg = referenceDeg;
  // Indexes, since destructuring an array is slow on an interpreter and a track has many vertices.
  return positions.map(position => {
    previousDeg =
      position[0] + 360 * Math.round((previousDeg - position[0]) / 360);
    return [previousDeg, position[1]];
  });
}
