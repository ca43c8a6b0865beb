import type {SkCanvas, SkPath} from '@shopify/react-native-skia';

import {colors} from '@/constants/theme';
import type {TimeSlicer} from '@/models/task';
import {MODE_POINTS} from '@/services/skiaConstants';

import {createPath, getHaloOptions} from './drawRings';
import type {LayerGeometry, Outline} from './LayerGeometry';
import {SPECK_SIZE_PT} from './LayerGeometry';
import type {Painter, PaintOptions} from './Painter';

/** A full stroke and its halo would hide a smaller outline, so it gets a thin stroke. */
const MIN_FULL_STROKE_SIZE_PT = 20;
const THIN_STROKE_WIDTH_PT = 1;
/** In a dense layer, a smaller polygon gets a hairline: one pixel wide, and far faster to draw. */
const MIN_THIN_STROKE_SIZE_PT = 12;
const HAIRLINE_WIDTH = 0;
const DOT_RADIUS_PT = 3;
const MAX_RINGS_PER_PATH = 24;
const MAX_VERTICES_PER_PATH = 400;
const SPECKS_PER_CALL = 4000;

export interface LayerDrawing {
  canvas: SkCanvas;
  painter: Painter;
  slicer: TimeSlicer;
  fillOpacity: number;
  /** The canvas is the layer's own bitmap. Strokes are thin, and paints overwrite pixels. */
  isDense: boolean;
}

function needsHairline({isPolygon, sizePt}: Outline): boolean {
  return isPolygon && sizePt < MIN_THIN_STROKE_SIZE_PT;
}

function hasSameStyle(first: Outline, second: Outline): boolean {
  return (
    first.isPolygon === second.isPolygon &&
    needsHairline(first) === needsHairline(second) &&
    first.fillColor === second.fillColor &&
    first.strokeColor === second.strokeColor &&
    first.strokeWidth === second.strokeWidth
  );
}

/** Merges neighbouring outlines of one style, because each path has a fixed cost. */
function mergeOutlines(outlines: Outline[]): Outline[] {
  const batches: Outline[] = [];
  let vertexCount = 0;
  for (const outline of outlines) {
    const batch = batches[batches.length - 1];
    if (
      batch &&
      batch.rings.length < MAX_RINGS_PER_PATH &&
      vertexCount < MAX_VERTICES_PER_PATH &&
      hasSameStyle(batch, outline)
    ) {
      outline.rings.forEach(ring => batch.rings.push(ring));
    } else {
      batches.push({...outline, rings: [...outline.rings]});
      vertexCount = 0;
    }
    vertexCount += outline.rings[0].length;
  }
  return batches;
}

/** All fills, then all halos, then all strokes, so that no feature covers the edge of its neighbour. */
function listPasses({
  fillOpacity,
  isDense,
}: LayerDrawing): ((outline: Outline) => PaintOptions | null)[] {
  const isThin = (outline: Outline) =>
    isDense || (outline.isPolygon && outline.sizePt < MIN_FULL_STROKE_SIZE_PT);
  const getStrokeWidth = (outline: Outline) => {
    if (isDense && needsHairline(outline)) {
      return HAIRLINE_WIDTH;
    }
    return isThin(outline)
      ? Math.min(outline.strokeWidth, THIN_STROKE_WIDTH_PT)
      : outline.strokeWidth;
  };
  return [
    outline =>
      outline.isPolygon && fillOpacity > 0
        ? {color: outline.fillColor, opacity: fillOpacity, isAliased: isDense}
        : null,
    outline => (isThin(outline) ? null : getHaloOptions(outline.strokeWidth)),
    outline => ({
      color: outline.strokeColor,
      width: getStrokeWidth(outline),
      isAliased: isDense,
    }),
  ];
}

async function drawOutlines(
  drawing: LayerDrawing,
  allOutlines: Outline[],
): Promise<void> {
  const {canvas, painter, slicer, isDense} = drawing;
  const outlines = isDense ? mergeOutlines(allOutlines) : allOutlines;
  const paths: SkPath[] = [];
  try {
    for (const getPaintOptions of listPasses(drawing)) {
      for (let index = 0; index < outlines.length; index++) {
        const outline = outlines[index];
        const options = getPaintOptions(outline);
        paths[index] ??= createPath(
          painter.skia,
          outline.rings,
          outline.isPolygon,
        );
        if (options) {
          canvas.drawPath(paths[index], painter.getPaint(options));
        }
        if (slicer.isSliceOver()) {
          await slicer.yieldToEventLoop();
        }
      }
    }
  } finally {
    paths.forEach(path => path.dispose());
  }
}

/** Draws everything but markers and labels. With `drawsPoints`, points are drawn as small dots. */
export async function drawLayerGeometry(
  drawing: LayerDrawing,
  geometry: LayerGeometry,
  drawsPoints: boolean,
): Promise<void> {
  const {canvas, painter, slicer} = drawing;
  await drawOutlines(drawing, geometry.outlines);
  for (const [color, specks] of geometry.specksByColor) {
    for (let start = 0; start < specks.length; start += SPECKS_PER_CALL) {
      const paint = painter.getPaint({
        color,
        width: SPECK_SIZE_PT,
        isAliased: true,
      });
      canvas.drawPoints(
        MODE_POINTS,
        specks.slice(start, start + SPECKS_PER_CALL),
        paint,
      );
      if (slicer.isSliceOver()) {
        await slicer.yieldToEventLoop();
      }
    }
  }
  for (const {x, y, color} of drawsPoints ? geometry.points : []) {
    canvas.drawCircle(
      x,
      y,
      DOT_RADIUS_PT + 1,
      painter.getPaint({color: colors.white}),
    );
    canvas.drawCircle(x, y, DOT_RADIUS_PT, painter.getPaint({color}));
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
}
