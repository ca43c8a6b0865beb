import type {PathCommand, SkCanvas, SkPath} from '@shopify/react-native-skia';

import {colors} from '@/constants/theme';
import type {SkiaApi} from '@/services/GraphicsService';
import {VERB_CLOSE, VERB_LINE, VERB_MOVE} from '@/services/skiaConstants';

import type {Painter, PaintOptions} from './Painter';
import type {Ring} from './RecordProjector';

const HALO_WIDTH_PT = 1.25;

/** All fills, then all halos, then all strokes, so that no outline covers the edge or the end of its neighbour. */
export const OUTLINE_PASSES = ['fill', 'halo', 'stroke'] as const;

export type OutlinePaints = Record<
  (typeof OUTLINE_PASSES)[number],
  PaintOptions | null
>;

export function getHaloOptions(lineWidth: number): PaintOptions {
  return {color: colors.white, width: lineWidth + 2 * HALO_WIDTH_PT};
}

/** The caller disposes of the path. */
export function createPath(
  skia: SkiaApi,
  rings: Ring[],
  isClosed: boolean,
): SkPath {
  // One call for the whole path is faster than a call for each vertex.
  const commands: PathCommand[] = [];
  for (const ring of rings) {
    commands.push([VERB_MOVE, ring[0][0], ring[0][1]]);
    // A closed ring's last vertex repeats its first, unless clipping has removed it.
    const last = ring[ring.length - 1];
    const isRepeated =
      isClosed && last[0] === ring[0][0] && last[1] === ring[0][1];
    const vertexCount = isRepeated ? ring.length - 1 : ring.length;
    for (let index = 1; index < vertexCount; index++) {
      commands.push([VERB_LINE, ring[index][0], ring[index][1]]);
    }
    if (isClosed) {
      commands.push([VERB_CLOSE]);
    }
  }
  const path = skia.Path.MakeFromCmds(commands);
  if (!path) {
    throw new Error(`Skia rejected a path of ${commands.length} commands`);
  }
  return path;
}

/** Draws the same rings with each paint in turn. */
export function drawRings(
  canvas: SkCanvas,
  painter: Painter,
  rings: Ring[],
  isClosed: boolean,
  paints: PaintOptions[],
): void {
  const path = createPath(painter.skia, rings, isClosed);
  paints.forEach(options => canvas.drawPath(path, painter.getPaint(options)));
  path.dispose();
}
