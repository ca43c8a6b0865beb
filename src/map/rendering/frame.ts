import type {SkCanvas} from '@shopify/react-native-skia';

import {toDegrees} from '@/models/angles';
import type {Box} from '@/models/webMercator';
import {expandBox} from '@/models/webMercator';

import type {Point, Size, Viewport} from '../camera';
import {convertWorldToScreen, getVisibleBox, getWorldScale} from '../camera';

/**
 * A north-up piece of the world at one zoom. Its coordinates are points from its top left corner,
 * which keeps them small enough for Skia's 32-bit floats at any zoom.
 */
export interface Frame extends Size {
  /** In world coordinates. */
  box: Box;
  zoom: number;
  /** Points per world unit. */
  scale: number;
}

export function createFrame(viewport: Viewport, marginPt: number): Frame {
  const scale = getWorldScale(viewport.zoom);
  const box = expandBox(getVisibleBox(viewport), marginPt / scale);
  return {
    box,
    scale,
    zoom: viewport.zoom,
    width: (box[2] - box[0]) * scale,
    height: (box[3] - box[1]) * scale,
  };
}

/** Returns the frame, and the same frame one world away where it passes the antimeridian. */
export function listWorldCopies(frame: Frame): Frame[] {
  const [minX, minY, maxX, maxY] = frame.box;
  const shifts = [0, ...(minX < 0 ? [1] : []), ...(maxX > 1 ? [-1] : [])];
  return shifts.map(shift => ({
    ...frame,
    box: [minX + shift, minY, maxX + shift, maxY],
  }));
}

export function convertFrameToWorld(
  {box, scale}: Frame,
  [x, y]: [number, number],
): Point {
  return {x: box[0] + x / scale, y: box[1] + y / scale};
}

/** Runs `draw` with the canvas, which is in screen coordinates, changed to the frame's coordinates. */
export function drawInFrame(
  canvas: SkCanvas,
  viewport: Viewport,
  frame: Frame,
  draw: () => void,
): void {
  const origin = convertWorldToScreen(viewport, {
    x: frame.box[0],
    y: frame.box[1],
  });
  const scale = 2 ** (viewport.zoom - frame.zoom);
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.rotate(toDegrees(-viewport.bearing), 0, 0);
  canvas.scale(scale, scale);
  draw();
  canvas.restore();
}
