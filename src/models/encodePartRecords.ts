import {allocateBytes} from './allocateBytes';
import type {Geometry, GeometryClass, Position} from './geometry';
import {listGeometryParts} from './geometry';
import type {PartRecord} from './partRecord';
import {
  GRID_UNITS_PER_WORLD,
  HEADER_WORD_COUNT,
  PART_CLASSES,
} from './partRecord';
import type {Steps} from './steps';
import {VERTICES_PER_STEP} from './steps';
import {projectLatitude, projectLongitude} from './webMercator';

const MAX_GRID_VALUE = 2 ** 31 - 1;

function projectToGridX(position: Position): number {
  return Math.round(
    (projectLongitude(position[0]) - 0.5) * GRID_UNITS_PER_WORLD,
  );
}

function projectToGridY(position: Position): number {
  return Math.round(
    (projectLatitude(position[1]) - 0.5) * GRID_UNITS_PER_WORLD,
  );
}

function allocateWords(wordCount: number): Int32Array {
  const bytes = allocateBytes(wordCount * Int32Array.BYTES_PER_ELEMENT);
  return new Int32Array(bytes.buffer, bytes.byteOffset, wordCount);
}

function* encodePart(
  rowId: number,
  partClass: GeometryClass,
  rings: Position[][],
): Steps<PartRecord> {
  const words = allocateWords(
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
      const x = projectToGridX(ring[index]);
      const y = projectToGridY(ring[index]);
      minX = x < minX ? x : minX;
      maxX = x > maxX ? x : maxX;
      minY = y < minY ? y : minY;
      maxY = y > maxY ? y : maxY;
      words[offset++] = x;
      words[offset++] = y;
      if (index % VERTICES_PER_STEP === 0) {
        yield;
      }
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
  const x = projectToGridX(position);
  const y = projectToGridY(position);
  const words = allocateWords(HEADER_WORD_COUNT);
  words[0] = rowId;
  words[1] = PART_CLASSES.indexOf('point');
  words[2] = x;
  words[3] = y;
  return {box: [x, y, x, y], words};
}

/** Parts without vertices are left out. */
export function* encodePartRecords(
  geometry: Geometry,
  rowId = 0,
): Steps<PartRecord[]> {
  if (geometry.type === 'Point') {
    return [encodePoint(rowId, geometry.coordinates)];
  }
  const {points, lines, polygons} = listGeometryParts(geometry);
  const records: PartRecord[] = [];
  for (const point of points) {
    records.push(encodePoint(rowId, point));
    yield;
  }
  for (const line of lines) {
    if (line.length > 0) {
      records.push(yield* encodePart(rowId, 'line', [line]));
    }
  }
  for (const rings of polygons) {
    if (rings[0]?.length > 0) {
      records.push(yield* encodePart(rowId, 'polygon', rings));
    }
  }
  return records;
}

/** Drops each vertex within `tolerance` grid units of the last kept one. Rings keep their ends. */
export function* simplifyPartRecord(
  words: Int32Array,
  tolerance: number,
): Steps<Int32Array> {
  const simplified = words.slice();
  const squaredTolerance = tolerance * tolerance;
  let source = HEADER_WORD_COUNT + 1;
  let target = source;
  while (source < words.length) {
    const vertexCount = words[source++];
    const countOffset = target++;
    let lastX = Infinity;
    let lastY = Infinity;
    for (let index = 0; index < vertexCount; index++, source += 2) {
      const deltaX = words[source] - lastX;
      const deltaY = words[source + 1] - lastY;
      if (
        deltaX * deltaX + deltaY * deltaY > squaredTolerance ||
        index === vertexCount - 1
      ) {
        lastX = simplified[target++] = words[source];
        lastY = simplified[target++] = words[source + 1];
      }
      if (index % VERTICES_PER_STEP === 0) {
        yield;
      }
    }
    simplified[countOffset] = (target - countOffset - 1) / 2;
  }
  return simplified.slice(0, target);
}
