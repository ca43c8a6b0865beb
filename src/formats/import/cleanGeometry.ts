import type {Geometry, Position} from '@/models/geometry';
import {isSameLocation} from '@/models/geometry';

const MIN_LINE_LENGTH = 2;
const MIN_RING_LENGTH = 4;

/** Repeats the first position until there are `length` of them. */
function padPositions(positions: Position[], length: number): Position[] {
  return positions.length >= length
    ? positions
    : padPositions([...positions, positions[0]], length);
}

export function closeRing(ring: Position[]): Position[] {
  const first = ring[0];
  const last = ring[ring.length - 1];
  const isClosed = isSameLocation(first, last);
  return padPositions(isClosed ? ring : [...ring, first], MIN_RING_LENGTH);
}

function isNotEmpty(items: unknown[]): boolean {
  return items.length > 0;
}

// WKB has no empty point other than NaN coordinates.
function isPresent(position: Position): boolean {
  return (
    position.length > 0 &&
    !(Number.isNaN(position[0]) && Number.isNaN(position[1]))
  );
}

function cleanLines(lines: Position[][]): Position[][] {
  return lines
    .filter(isNotEmpty)
    .map(line => padPositions(line, MIN_LINE_LENGTH));
}

function cleanRings(rings: Position[][]): Position[][] {
  return rings.filter(isNotEmpty).map(closeRing);
}

function cleanParts(geometry: Geometry): Geometry {
  switch (geometry.type) {
    case 'Point':
      return isPresent(geometry.coordinates)
        ? geometry
        : {type: 'Point', coordinates: []};
    case 'MultiPoint':
      return {
        type: 'MultiPoint',
        coordinates: geometry.coordinates.filter(isPresent),
      };
    case 'LineString':
      return {
        type: 'LineString',
        coordinates: cleanLines([geometry.coordinates])[0] ?? [],
      };
    case 'MultiLineString':
      return {
        type: 'MultiLineString',
        coordinates: cleanLines(geometry.coordinates),
      };
    case 'Polygon':
      return {type: 'Polygon', coordinates: cleanRings(geometry.coordinates)};
    case 'MultiPolygon':
      return {
        type: 'MultiPolygon',
        coordinates: geometry.coordinates.map(cleanRings).filter(isNotEmpty),
      };
    case 'GeometryCollection':
      return {
        type: 'GeometryCollection',
        geometries: geometry.geometries.flatMap(
          member => cleanGeometry(member) ?? [],
        ),
      };
  }
}

/** Drops empty parts, closes rings and pads parts that are too short. Returns null if nothing is left. */
export function cleanGeometry(geometry: Geometry): Geometry | null {
  const cleaned = cleanParts(geometry);
  const parts =
    cleaned.type === 'GeometryCollection'
      ? cleaned.geometries
      : cleaned.coordinates;
  return isNotEmpty(parts) ? cleaned : null;
}
