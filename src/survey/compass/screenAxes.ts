import {normalizeBearingDeg, toDegrees} from '@/models/angles';
import {clamp} from '@/models/clamp';
import type {AttitudeReading, Quaternion} from '@/services/MotionService';

/** North is magnetic. */
export type Vector = [east: number, north: number, up: number];

/** Unit vectors along the screen as the user sees it, in portrait or landscape. */
export interface ScreenAxes {
  right: Vector;
  top: Vector;
  /** Where the back camera looks. */
  camera: Vector;
}

/** By `UIInterfaceOrientation`: unknown, portrait, upside down, landscape right, landscape left. */
const IOS_QUARTER_TURN_COUNTS = [0, 0, 2, 1, 3];

/** How far the camera looks down (the sine of the angle) on a phone that counts as flat or as upright. */
const FLAT_CAMERA_DIP = 0.6;
const UPRIGHT_CAMERA_DIP = 0.35;

function negateVector([east, north, up]: Vector): Vector {
  return [-east, -north, -up];
}

/** Returns the device's x, y and z axes in the world frame: the columns of the rotation matrix. */
function rotateDeviceAxes([w, x, y, z]: Quaternion): Vector[] {
  return [
    [1 - 2 * (y * y + z * z), 2 * (x * y + w * z), 2 * (x * z - w * y)],
    [2 * (x * y - w * z), 1 - 2 * (x * x + z * z), 2 * (y * z + w * x)],
    [2 * (x * z + w * y), 2 * (y * z - w * x), 1 - 2 * (x * x + y * y)],
  ];
}

/** Android's world frame is east, north, up. The patched iOS sensor's is north, west, up. */
export function computeScreenAxes({
  platform,
  quaternion,
  screenOrientation,
}: AttitudeReading): ScreenAxes {
  const [deviceX, deviceY, deviceZ] = rotateDeviceAxes(quaternion).map(
    (axis): Vector =>
      platform === 'ios' ? [-axis[1], axis[0], axis[2]] : axis,
  );
  // Each counter-clockwise quarter turn of the device brings its next edge to the top of the screen.
  const edges = [
    deviceY,
    deviceX,
    negateVector(deviceY),
    negateVector(deviceX),
  ];
  const quarterTurnCount =
    platform === 'ios'
      ? IOS_QUARTER_TURN_COUNTS[screenOrientation]
      : screenOrientation;
  return {
    top: edges[quarterTurnCount],
    right: edges[(quarterTurnCount + 1) % edges.length],
    camera: negateVector(deviceZ),
  };
}

/** The heading is that of the screen's top edge on a flat phone, and blends into the camera's as it is raised. */
export function computeMagneticHeadingDeg({top, camera}: ScreenAxes): number {
  const flatness =
    (-camera[2] - UPRIGHT_CAMERA_DIP) / (FLAT_CAMERA_DIP - UPRIGHT_CAMERA_DIP);
  const topWeight = clamp(flatness, 0, 1);
  const east = topWeight * top[0] + (1 - topWeight) * camera[0];
  const north = topWeight * top[1] + (1 - topWeight) * camera[1];
  return normalizeBearingDeg(toDegrees(Math.atan2(east, north)));
}
