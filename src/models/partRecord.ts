import type {Geometry, GeometryClass, Position} from './geometry';
import {listGeometryParts} from './geometry';
import type {Box} from './webMercator';
import {projectLatitude, projectLongitude} from './webMercator';

// A part is one point, one line, or one polygon with its holes. Its record is what the map draws
// from: 32-bit integers in grid units, so drawing needs no parsing and no projection.
//
//   header  rowId, index in PART_CLASSES, centre x, centre y, size (the longer side of its box)
//   body    ring count, then for each ring its vertex count and x, y pairs. A point has no body.

export const PART_CLASSES: GeometryClass[] = ['point', 'line', 'polygon'];
export const HEADER_WORD_COUNT = 5;

/** One grid unit is 19 mm at the equator, and half a point at zoom 22. */
export const GRID_UNITS_PER_WORLD = 2 ** 31;
const MAX_GRID_VALUE = 2 ** 31 - 1;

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

function encodePart(
  rowId: number,
  partClass: GeometryClass,
  rings: Position[][],
): PartRecord {
  const words = new Int32Array(
    rings.reduce(
      (total, ring) => total + 1 + ring.length * 2,
      HEADER_WORD_COUNT + 1,
    ),
  );
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  let offset = HEADER_WORD_COUNT;
  words[offset++] = rings.length;
  for (const ring of rings) {
    words[offset++] = ring.length;
    // An indexed loop with comparisons: this runs for every imported vertex, on an interpreter.
    for (let index = 0; index < ring.length; index++) {
      const x = Math.round(
        (projectLongitude(ring[index][0]) - 0.5) * GRID_UNITS_PER_WORLD,
      );
      const y = Math.round(
        (projectLatitude(ring[index][1]) - 0.5) * GRID_UNITS_PER_WORLD,
      );
      minX = x < minX ? x : minX;
      maxX = x > maxX ? x : maxX;
      minY = y < minY ? y : minY;
      maxY = y > maxY ? y : maxY;
      words[offset++] = x;
      words[offset++] = y;
    }
  }
  words[0] = rowId;
  words[1] = PART_CLASSES.indexOf(partClass);
  words[2] = (minX + maxX) / 2;
  words[3] = (minY + maxY) / 2;
  words[4] = Math.min(Math.max(maxX - minX, maxY - minY), MAX_GRID_VALUE);
  return {box: [minX, minY, maxX, maxY], words};
}

function encodePoint(rowId: number, position: Position): PartRecord {
  const x = Math.round(convertWorldToGrid(projectLongitude(position[0])));
  const y = Math.round(convertWorldToGrid(projectLatitude(position[1])));
  const words = new Int32Array(HEADER_WORD_COUNT);
  words[0] = rowId;
  words[1] = PART_CLASSES.indexOf('point');
  words[2] = x;
  words[3] = y;
  return {box: [x, y, x, y], words};
}

/** Parts without vertices are left out. */
export function encodePartRecords(geometry: Geometry, rowId = 0): PartRecord[] {
  const {points, lines, polygons} = listGeometryParts(geometry);
  const records = points.map(point => encodePoint(rowId, point));
  for (const line of lines) {
    if (line.length > 0) {
      records.push(encodePart(rowId, 'line', [line]));
    }
  }
  for (const rings of polygons) {
    if (rings[0]?.length > 0) {
      records.push(encodePart(rowId, 'polygon', rings));
    }
  }
  return records;
}

/** Drops each vertex within `tolerance` grid units of the last kept one. Rings keep their ends. */
export function simplifyPartRecord(
  words: Int32Array,
  tolerance: number,
): Int32Array {
  const simplified = words.slice();
  let source = HEADER_WORD_COUNT + 1;
  let target = source;
  while (source < words.length) {
    const ringEnd = source + 1 + words[source] * 2;
    const countOffset = target++;
    let lastX = Infinity;
    let lastY = Infinity;
    for (source++; source < ringEnd; source += 2) {
      const deltaX = words[source] - lastX;
      const deltaY = words[source + 1] - lastY;
      if (
        deltaX * deltaX + deltaY * deltaY > tolerance * tolerance ||
        source === ringEnd - 2
      ) {
        lastX = simplified[target++] = words[source];
        lastY = simplified[target++] = words[source + 1];
      }
    }
    simplified[countOffset] = (target - countOffset - 1) / 2;
  }
  return simplified.slice(0, target);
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
