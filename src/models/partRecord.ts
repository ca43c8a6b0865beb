import type {GeometryClass} from './geometry';
import type {Box} from './webMercator';

// A part is one point, one line, or one polygon with its holes. Its record is what the map draws
// from: 32-bit integers in grid units, so drawing needs no parsing and no projection.
//
//   header  rowId, index in PART_CLASSES, centre x, centre y, size (the longer side of its box)
//   body    ring count, then for each ring its vertex count and x, y pairs. A point has no body.

export const PART_CLASSES: GeometryClass[] = ['point', 'line', 'polygon'];
export const HEADER_WORD_COUNT = 5;

/** One grid unit is 19 mm at the equator, and half a point at zoom 22. */
export const GRID_UNITS_PER_WORLD = 2 ** 31;

export interface PartRecord {
  /** In grid units. */
  box: Box;
  words: Int32Array;
}

/** The grid's origin is the centre of the world, so longitudes up to ±360° fit in 32 bits. */
export function convertWorldToGrid(worldCoordinate: number): number {
  return (worldCoordinate - 0.5) * GRID_UNITS_PER_WORLD;
}

export function convertGridToWorld(gridCoordinate: number): number {
  return gridCoordinate / GRID_UNITS_PER_WORLD + 0.5;
}

/** Returns the box of whole grid units that holds `box`, which is in world coordinates. */
export function convertToGridBox(box: Box): Box {
  const [minX, minY, maxX, maxY] = box.map(convertWorldToGrid);
  return [Math.floor(minX), Math.floor(minY), Math.ceil(maxX), Math.ceil(maxY)];
}

/** A blob need not be aligned to four bytes, so it is copied. */
export function decodeRecordWords(bytes: Uint8Array | null): Int32Array {
  return new Int32Array(new Uint8Array(bytes ?? []).buffer);
}

/** Returns true for a line of which no segment's box intersects `box`, which is in grid units. */
export function isLineOutsideBox(
  words: Int32Array,
  [minX, minY, maxX, maxY]: Box,
): boolean {
  if (PART_CLASSES[words[1]] !== 'line') {
    return false;
  }
  let previousCode = -1;
  for (let offset = HEADER_WORD_COUNT + 2; offset < words.length; offset += 2) {
    const x = words[offset];
    const y = words[offset + 1];
    // The Cohen-Sutherland code: the sides of the box that the vertex is beyond.
    const code =
      (x < minX ? 1 : x > maxX ? 2 : 0) | (y < minY ? 4 : y > maxY ? 8 : 0);
    if ((code & previousCode) === 0) {
      return false;
    }
    previousCode = code;
  }
  return true;
}
