import {toRadians} from '@/models/angles';
import type {Bounds, Position} from '@/models/geometry';

import {projectToWorld, TILE_SIZE, unwrapLongitudes} from '../tileGrid';

/** An image's corners, counter-clockwise from its lower left, as in `gx:LatLonQuad`. */
export type Quad = Position[];

/** `rotationDeg` is counter-clockwise about the centre of `bounds`. */
export type OverlayPlacement =
  {bounds: Bounds; rotationDeg: number} | {quad: Quad};

export function computeQuad(placement: OverlayPlacement): Quad {
  if ('quad' in placement) {
    return unwrapLongitudes(placement.quad);
  }
  const [west, south, east, north] = placement.bounds;
  const halfWidth = (east - west + (east < west ? 360 : 0)) / 2;
  const halfHeight = (north - south) / 2;
  const centerLatitudeDeg = south + halfHeight;
  // The rotation is rigid on the ground, where a degree of longitude is the shorter one.
  const aspectRatio = Math.cos(toRadians(centerLatitudeDeg));
  const cosine = Math.cos(toRadians(placement.rotationDeg));
  const sine = Math.sin(toRadians(placement.rotationDeg));
  return [
    [-halfWidth, -halfHeight],
    [halfWidth, -halfHeight],
    [halfWidth, halfHeight],
    [-halfWidth, halfHeight],
  ].map(([x, y]) => [
    west + halfWidth + x * cosine - (y * sine) / aspectRatio,
    centerLatitudeDeg + x * sine * aspectRatio + y * cosine,
  ]);
}

/** `u` and `v` run from 0 to 1, from the image's upper left corner. */
export function interpolateQuad(
  [lowerLeft, lowerRight, upperRight, upperLeft]: Quad,
  u: number,
  v: number,
): Position {
  return [0, 1].map(
    axis =>
      (1 - v) * ((1 - u) * upperLeft[axis] + u * upperRight[axis]) +
      v * ((1 - u) * lowerLeft[axis] + u * lowerRight[axis]),
  );
}

/** Returns the fractional zoom at which `quad` covers `pixelCount` pixels. */
export function getZoomForPixelCount(quad: Quad, pixelCount: number): number {
  const [first, second, third, fourth] = quad.map(projectToWorld);
  const worldArea =
    Math.abs(
      (third.x - first.x) * (fourth.y - second.y) -
        (fourth.x - second.x) * (third.y - first.y),
    ) / 2;
  return Math.log2(Math.sqrt(pixelCount / worldArea) / TILE_SIZE);
}
