import {DEGREES_PER_RADIAN} from './angles';
import type {Bounds, Position} from './geometry';

// World coordinates are Web Mercator scaled so that the world spans 0 to 1,
// with x growing eastwards and y growing southwards, like XYZ tile indices.

const EQUATOR_LENGTH_M = 40_075_016.686;
const MAX_LATITUDE_DEG = 85.0511287798;

/** `[minX, minY, maxX, maxY]`. */
export type Box = [number, number, number, number];

export function projectLongitude(longitudeDeg: number): number {
  'worklet';
  return longitudeDeg / 360 + 0.5;
}

/** Latitudes beyond the projection's limit go to its edge. */
export function projectLatitude(latitudeDeg: number): number {
  'worklet';
  if (latitudeDeg >= MAX_LATITUDE_DEG) {
    return 0;
  }
  if (latitudeDeg <= -MAX_LATITUDE_DEG) {
    return 1;
  }
  return (
    0.5 - Math.atanh(Math.sin(latitudeDeg / DEGREES_PER_RADIAN)) / (2 * Math.PI)
  );
}

/** An `x` outside 0 to 1 gives a longitude outside ±180°. */
export function unprojectPoint(x: number, y: number): Position {
  return [
    (x - 0.5) * 360,
    Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * DEGREES_PER_RADIAN,
  ];
}

export function projectBounds([west, south, east, north]: Bounds): Box {
  return [
    projectLongitude(west),
    projectLatitude(north),
    projectLongitude(east),
    projectLatitude(south),
  ];
}

export function unprojectBox([minX, minY, maxX, maxY]: Box): Bounds {
  const [west, south] = unprojectPoint(minX, maxY);
  const [east, north] = unprojectPoint(maxX, minY);
  return [west, south, east, north];
}

/** The ground distance that one world unit covers at the latitude. */
export function computeWorldLengthM(latitudeDeg: number): number {
  'worklet';
  return EQUATOR_LENGTH_M * Math.cos(latitudeDeg / DEGREES_PER_RADIAN);
}

export function intersectsBox(first: Box, second: Box): boolean {
  return (
    first[0] <= second[2] &&
    first[2] >= second[0] &&
    first[1] <= second[3] &&
    first[3] >= second[1]
  );
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    outer[0] <= inner[0] &&
    outer[1] <= inner[1] &&
    outer[2] >= inner[2] &&
    outer[3] >= inner[3]
  );
}

export function expandBox([minX, minY, maxX, maxY]: Box, margin: number): Box {
  return [minX - margin, minY - margin, maxX + margin, maxY + margin];
}
