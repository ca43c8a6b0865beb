import {toDegrees, toRadians} from '@/models/angles';
import {clamp} from '@/models/clamp';
import type {Position} from '@/models/geometry';
import type {Box} from '@/models/webMercator';
import {
  computeWorldLengthM,
  projectLatitude,
  projectLongitude,
  unprojectPoint,
} from '@/models/webMercator';
import {TILE_SIZE} from '@/tiles/tileGrid';

import type {MapInsets, MapViewState} from './types';

// Everything here is in doubles. Skia's floats only ever receive offsets from a nearby origin.

const MIN_ZOOM = 1;
const MAX_ZOOM = 22;
const MAX_FIT_ZOOM = 18;
const FIT_PADDING_FRACTION = 0.12;
/** How far the centre may pass the antimeridian, in world units. */
const MAX_WRAP = 0.25;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the world coordinates at the centre of the screen. */
export interface Camera extends Point {
  zoom: number;
  /** Radians clockwise from north. */
  bearing: number;
}

export interface Viewport extends Camera, Size {}

/** Returns screen points per world unit. */
export function getWorldScale(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

function clampZoom(zoom: number): number {
  'worklet';
  return clamp(zoom, MIN_ZOOM, MAX_ZOOM);
}

export function constrainCamera({x, y, zoom, bearing}: Camera): Camera {
  'worklet';
  return {
    x: clamp(x, -MAX_WRAP, 1 + MAX_WRAP),
    y: clamp(y, 0, 1),
    zoom: clampZoom(zoom),
    bearing: bearing - 2 * Math.PI * Math.round(bearing / (2 * Math.PI)),
  };
}

export function projectPosition(position: Position): Point {
  'worklet';
  return {x: projectLongitude(position[0]), y: projectLatitude(position[1])};
}

/** Returns a position whose longitude is within ±180°. */
export function unprojectWrapped({x, y}: Point): Position {
  return unprojectPoint(x - Math.floor(x), y);
}

/** Returns the copy of `point`, a whole number of worlds east or west, that is nearest to the camera. */
export function getNearestCopy(camera: Camera, point: Point): Point {
  'worklet';
  return {x: point.x + Math.round(camera.x - point.x), y: point.y};
}

export function convertWorldToScreen(viewport: Viewport, point: Point): Point {
  'worklet';
  const scale = getWorldScale(viewport.zoom);
  const deltaX = (point.x - viewport.x) * scale;
  const deltaY = (point.y - viewport.y) * scale;
  const cos = Math.cos(viewport.bearing);
  const sin = Math.sin(viewport.bearing);
  return {
    x: viewport.width / 2 + deltaX * cos + deltaY * sin,
    y: viewport.height / 2 - deltaX * sin + deltaY * cos,
  };
}

export function convertScreenToWorld(viewport: Viewport, point: Point): Point {
  'worklet';
  const scale = getWorldScale(viewport.zoom);
  const deltaX = (point.x - viewport.width / 2) / scale;
  const deltaY = (point.y - viewport.height / 2) / scale;
  const cos = Math.cos(viewport.bearing);
  const sin = Math.sin(viewport.bearing);
  return {
    x: viewport.x + deltaX * cos - deltaY * sin,
    y: viewport.y + deltaX * sin + deltaY * cos,
  };
}

/** Returns the camera that shows the map moved by `deltaX` and `deltaY` screen points. */
export function panCamera(
  camera: Camera,
  deltaX: number,
  deltaY: number,
): Camera {
  'worklet';
  const center = convertScreenToWorld(
    {...camera, width: 0, height: 0},
    {x: -deltaX, y: -deltaY},
  );
  return constrainCamera({
    ...center,
    zoom: camera.zoom,
    bearing: camera.bearing,
  });
}

/** Zooms and turns the camera while the map stays put under the screen point `pivot`. */
export function pivotCamera(
  viewport: Viewport,
  pivot: Point,
  zoomDelta: number,
  bearingDelta: number,
): Camera {
  'worklet';
  const pivotCentered = {
    ...convertScreenToWorld(viewport, pivot),
    zoom: clampZoom(viewport.zoom + zoomDelta),
    bearing: viewport.bearing + bearingDelta,
  };
  return panCamera(
    pivotCentered,
    pivot.x - viewport.width / 2,
    pivot.y - viewport.height / 2,
  );
}

/** The centre moves in step with the scale, so a zoom around a point keeps that point still. */
export function interpolateCamera(
  from: Camera,
  to: Camera,
  progress: number,
): Camera {
  'worklet';
  if (progress >= 1) {
    return to;
  }
  const zoomDelta = to.zoom - from.zoom;
  const centerProgress =
    Math.abs(zoomDelta) < 1e-6
      ? progress
      : (1 - 2 ** (-zoomDelta * progress)) / (1 - 2 ** -zoomDelta);
  return {
    x: from.x + (to.x - from.x) * centerProgress,
    y: from.y + (to.y - from.y) * centerProgress,
    zoom: from.zoom + zoomDelta * progress,
    bearing: from.bearing + (to.bearing - from.bearing) * progress,
  };
}

/** Returns the north-up box around the viewport, in world coordinates. */
export function getVisibleBox({
  x,
  y,
  zoom,
  bearing,
  width,
  height,
}: Viewport): Box {
  const cos = Math.abs(Math.cos(bearing));
  const sin = Math.abs(Math.sin(bearing));
  const halfWidth = (width * cos + height * sin) / 2 / getWorldScale(zoom);
  const halfHeight = (width * sin + height * cos) / 2 / getWorldScale(zoom);
  return [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
}

/** Returns the north-up camera that shows `box` inside the insets, with a margin. */
export function fitCamera(
  [minX, minY, maxX, maxY]: Box,
  size: Size,
  insets: MapInsets = {},
  maxZoom = MAX_FIT_ZOOM,
): Camera {
  const {top = 0, bottom = 0, left = 0, right = 0} = insets;
  const usableFraction = 1 - 2 * FIT_PADDING_FRACTION;
  const scale = Math.min(
    (Math.max(size.width - left - right, 1) * usableFraction) / (maxX - minX),
    (Math.max(size.height - top - bottom, 1) * usableFraction) / (maxY - minY),
  );
  const zoom = clampZoom(Math.min(maxZoom, Math.log2(scale / TILE_SIZE)));
  const centered = {
    x: (minX + maxX) / 2,
    y: (minY + maxY) / 2,
    zoom,
    bearing: 0,
  };
  return panCamera(centered, (left - right) / 2, (top - bottom) / 2);
}

export function computeMetersPerPoint(camera: Camera): number {
  return (
    computeWorldLengthM(unprojectPoint(camera.x, camera.y)[1]) /
    getWorldScale(camera.zoom)
  );
}

export function convertViewToCamera({
  center,
  zoom,
  bearingDeg = 0,
}: MapViewState): Camera {
  return constrainCamera({
    ...projectPosition(center),
    zoom,
    bearing: toRadians(bearingDeg),
  });
}

export function convertCameraToView(camera: Camera): Required<MapViewState> {
  return {
    center: unprojectWrapped(camera),
    zoom: camera.zoom,
    bearingDeg: toDegrees(camera.bearing),
  };
}
