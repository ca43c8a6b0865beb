import {createDataView} from '@/models/createDataView';
import {decodeWkb, decodeWkbInSteps} from '@/models/decodeWkb';
import type {Geometry, Position} from '@/models/geometry';
import {listGeometryParts, listPositionArrays} from '@/models/geometry';
import type {Steps} from '@/models/steps';

const LINE_STRING = 2;
const POLYGON = 3;
const CIRCULAR_STRING = 8;
const COMPOUND_CURVE = 9;
const CURVE_POLYGON = 10;
const MULTI_CURVE = 11;
const MULTI_SURFACE = 12;
const HEADER_BYTE_COUNT = 5;
const COUNT_BYTE_COUNT = 4;
// A chord then lies within 0.004% of the radius from its arc: 4 mm at 100 m.
const MAX_STEP_RAD = Math.PI / 180;
const FULL_TURN_RAD = 2 * Math.PI;

function findArcCenter(
  start: Position,
  middle: Position,
  end: Position,
): Position | null {
  const [ax, ay, bx, by] = [
    middle[0] - start[0],
    middle[1] - start[1],
    end[0] - start[0],
    end[1] - start[1],
  ];
  if (bx === 0 && by === 0) {
    return [start[0] + ax / 2, start[1] + ay / 2];
  }
  const determinant = 2 * (ax * by - ay * bx);
  const [aSquared, bSquared] = [ax * ax + ay * ay, bx * bx + by * by];
  return Math.abs(determinant) < 1e-9 * bSquared
    ? null
    : [
        start[0] + (by * aSquared - ay * bSquared) / determinant,
        start[1] + (ax * bSquared - bx * aSquared) / determinant,
      ];
}

/** Returns the positions after `from`, up to and including `to`. `direction` is 1 for counter-clockwise. */
function traceArc(
  center: Position,
  from: Position,
  to: Position,
  direction: number,
): Position[] {
  const getAngle = ([x, y]: Position) =>
    Math.atan2(y - center[1], x - center[0]);
  const radius = Math.hypot(from[0] - center[0], from[1] - center[1]);
  const sweepRad =
    (direction * (getAngle(to) - getAngle(from)) + FULL_TURN_RAD) %
    FULL_TURN_RAD;
  const stepCount = Math.ceil(sweepRad / MAX_STEP_RAD);
  const positions: Position[] = [];
  for (let step = 1; step < stepCount; step++) {
    const fraction = step / stepCount;
    const angle = getAngle(from) + direction * sweepRad * fraction;
    const height =
      from.length > 2 && to.length > 2
        ? [from[2] + (to[2] - from[2]) * fraction]
        : [];
    positions.push([
      center[0] + radius * Math.cos(angle),
      center[1] + radius * Math.sin(angle),
      ...height,
    ]);
  }
  return [...positions, to];
}

/** Every stored position stays a vertex. */
function traceCircularString(positions: Position[]): Position[] {
  const traced = positions.slice(0, 1);
  for (let index = 2; index < positions.length; index += 2) {
    const [start, middle, end] = positions.slice(index - 2, index + 1);
    const center = findArcCenter(start, middle, end);
    const turn =
      (middle[0] - start[0]) * (end[1] - start[1]) -
      (middle[1] - start[1]) * (end[0] - start[0]);
    const direction = turn < 0 ? -1 : 1;
    traced.push(
      ...(center
        ? [
            ...traceArc(center, start, middle, direction),
            ...traceArc(center, middle, end, direction),
          ]
        : [middle, end]),
    );
  }
  return traced;
}

function readHeader(bytes: Uint8Array) {
  const view = createDataView(bytes);
  const isLittleEndian = bytes[0] === 1;
  const typeCode = view.getUint32(1, isLittleEndian);
  return {
    type: typeCode % 1000,
    positionByteCount: [16, 24, 24, 32][Math.floor(typeCode / 1000)],
    count: view.getUint32(HEADER_BYTE_COUNT, isLittleEndian),
    writeType: (copy: Uint8Array, type: number) =>
      createDataView(copy).setUint32(
        1,
        typeCode - (typeCode % 1000) + type,
        isLittleEndian,
      ),
  };
}

function combineMembers(type: number, members: Geometry[]): Geometry {
  const {lines, polygons} = listGeometryParts({
    type: 'GeometryCollection',
    geometries: members,
  });
  switch (type) {
    case COMPOUND_CURVE:
      // Each member starts where the one before it ends.
      return {
        type: 'LineString',
        coordinates: lines.flatMap((line, index) =>
          line.slice(index === 0 ? 0 : 1),
        ),
      };
    case CURVE_POLYGON:
      return {type: 'Polygon', coordinates: lines};
    case MULTI_CURVE:
      return {type: 'MultiLineString', coordinates: lines};
    default:
      return {type: 'MultiPolygon', coordinates: polygons};
  }
}

function readCurvedGeometry(bytes: Uint8Array): {
  geometry: Geometry;
  byteCount: number;
} {
  const {type, positionByteCount, count, writeType} = readHeader(bytes);
  let byteCount = HEADER_BYTE_COUNT + COUNT_BYTE_COUNT;
  if (type >= COMPOUND_CURVE && type <= MULTI_SURFACE) {
    const members: Geometry[] = [];
    while (members.length < count) {
      const member = readCurvedGeometry(bytes.subarray(byteCount));
      members.push(member.geometry);
      byteCount += member.byteCount;
    }
    return {geometry: combineMembers(type, members), byteCount};
  }
  if (type === CIRCULAR_STRING) {
    // It is stored exactly as a line string is.
    const copy = new Uint8Array(
      bytes.subarray(0, byteCount + count * positionByteCount),
    );
    writeType(copy, LINE_STRING);
    const coordinates = traceCircularString(
      listPositionArrays(decodeWkb(copy))[0],
    );
    return {
      geometry: {type: 'LineString', coordinates},
      byteCount: copy.length,
    };
  }
  const geometry = decodeWkb(bytes);
  for (const positions of listPositionArrays(geometry)) {
    byteCount +=
      positions.length * positionByteCount +
      (type === POLYGON ? COUNT_BYTE_COUNT : 0);
  }
  return {geometry, byteCount};
}

/** Like `decodeWkb`, and turns the circular arcs that cadastres use into short straight segments. */
export function* decodeCurvedWkb(bytes: Uint8Array): Steps<Geometry> {
  return readHeader(bytes).type >= CIRCULAR_STRING
    ? readCurvedGeometry(bytes).geometry
    : yield* decodeWkbInSteps(bytes);
}
