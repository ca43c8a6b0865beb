import {toDegrees, toRadians} from '@/models/angles';

import type {ScreenAxes, Vector} from './screenAxes';

export interface CameraView {
  width: number;
  height: number;
  /** The focal length, in the unit of `width`. */
  focalLength: number;
  /** The marker stays this far from the edges. */
  margin: number;
}

export interface MarkerPlacement {
  x: number;
  y: number;
  /** Null while the target is in view; otherwise where to turn, clockwise from the top of the screen. */
  edgeAngleDeg: number | null;
}

/** Returns the focal length of a preview that fills the view, cropping the frame. `aspectRatio` is long over short. */
export function computeFocalLength(
  {width, height}: {width: number; height: number},
  longSideFieldOfViewDeg: number,
  aspectRatio: number,
): number {
  const frameLength = Math.max(
    Math.max(width, height),
    Math.min(width, height) * aspectRatio,
  );
  return frameLength / 2 / Math.tan(toRadians(longSideFieldOfViewDeg) / 2);
}

/** Places the horizon point at `magneticBearingDeg` in the camera's picture, or at the edge nearest to it. */
export function projectTarget(
  axes: ScreenAxes,
  magneticBearingDeg: number,
  {width, height, focalLength, margin}: CameraView,
): MarkerPlacement {
  const bearingRad = toRadians(magneticBearingDeg);
  const projectOnto = ([east, north]: Vector) =>
    east * Math.sin(bearingRad) + north * Math.cos(bearingRad);
  const depth = projectOnto(axes.camera);
  const right = projectOnto(axes.right);
  // Behind an upright phone the way to the target is a turn, however the phone is tilted.
  const isBehind = depth < -Math.SQRT1_2;
  const across = isBehind ? Math.sign(right) || 1 : right;
  const up = isBehind ? 0 : projectOnto(axes.top);

  const edgeScale = Math.min(
    (width / 2 - margin) / Math.abs(across),
    (height / 2 - margin) / Math.abs(up),
  );
  const isInView = depth > 0 && focalLength / depth <= edgeScale;
  const scale = isInView ? focalLength / depth : edgeScale;
  return {
    x: width / 2 + across * scale,
    y: height / 2 - up * scale,
    edgeAngleDeg: isInView ? null : toDegrees(Math.atan2(across, up)),
  };
}
