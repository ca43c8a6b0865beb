import type {SkCanvas, SkPath} from '@shopify/react-native-skia';

import {colors} from '@/constants/theme';
import type {LayerStyle} from '@/models/layerStyle';
import type {TimeSlicer} from '@/models/task';
import {MODE_POINTS} from '@/services/skiaConstants';

import type {OutlinePaints} from './drawRings';
import {createPath, getHaloOptions, OUTLINE_PASSES} from './drawRings';
import type {Outline, PointPart, Speck} from './LayerGeometry';
import {SPECK_SIZE_PT} from './LayerGeometry';
import type {Painter} from './Painter';
import type {PreparedLayer} from './prepareLayer';

/** A full stroke and its halo would hide a smaller outline, so it gets a thin stroke. */
const MIN_FULL_STROKE_SIZE_PT = 20;
const THIN_STROKE_WIDTH_PT = 1;
/** In a dense layer, a smaller polygon gets a hairline: one pixel wide, and far faster to draw. */
const MIN_THIN_STROKE_SIZE_PT = 12;
const HAIRLINE_WIDTH = 0;
const DOT_RADIUS_PT = 3;
const MAX_RINGS_PER_PATH = 24;
const MAX_VERTICES_PER_PATH = 400;
const SPECKS_PER_BATCH = 4000;

interface LayerDrawing {
  canvas: SkCanvas;
  painter: Painter;
  slicer: TimeSlicer;
}

function needsHairline({isPolygon, sizePt}: Outline): boolean {
  return isPolygon && sizePt < MIN_THIN_STROKE_SIZE_PT;
}

function hasSameStyle(first: Outline, second: Outline): boolean {
  return (
    first.isPolygon === second.isPolygon &&
    needsHairline(first) === needsHairline(second) &&
    first.color === second.color &&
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

/** In a dense layer, the paints overwrite the pixels of the layer's own bitmap. */
function listPaints(
  outline: Outline,
  {fillColor, fillOpacity, strokeColor, strokeWidth}: LayerStyle,
  isDense: boolean,
): OutlinePaints {
  const {isPolygon, sizePt, color} = outline;
  const isThin = isDense || (isPolygon && sizePt < MIN_FULL_STROKE_SIZE_PT);
  const fullWidth = outline.strokeWidth ?? strokeWidth;
  const thinWidth =
    isDense && needsHairline(outline)
      ? HAIRLINE_WIDTH
      : Math.min(fullWidth, THIN_STROKE_WIDTH_PT);
  const fill = {
    color: color ?? fillColor,
    opacity: fillOpacity,
    isAliased: isDense,
    // The halo covers the edge.
    hasHardEdges: !isThin,
  };
  return {
    fill: isPolygon && fillOpacity > 0 ? fill : null,
    halo: isThin
      ? null
      : {...getHaloOptions(fullWidth), hasSharpCorners: isPolygon},
    stroke: {
      color: color ?? strokeColor,
      width: isThin ? thinWidth : fullWidth,
      isAliased: isDense,
      hasSharpCorners: isPolygon,
    },
  };
}

async function drawOutlines(
  {canvas, painter, slicer}: LayerDrawing,
  {geometry, style, isDense}: PreparedLayer,
): Promise<void> {
  const outlines = isDense
    ? mergeOutlines(geometry.outlines)
    : geometry.outlines;
  const paints = outlines.map(outline => listPaints(outline, style, isDense));
  const paths: SkPath[] = [];
  try {
    for (const pass of OUTLINE_PASSES) {
      for (let index = 0; index < outlines.length; index++) {
        const {rings, isPolygon} = outlines[index];
        const options = paints[index][pass];
        if (options) {
          paths[index] ??= createPath(painter.skia, rings, isPolygon);
          canvas.drawPath(paths[index], painter.getPaint(options));
          if (slicer.isSliceOver()) {
            await slicer.yieldToEventLoop();
          }
        }
      }
    }
  } finally {
    paths.forEach(path => path.dispose());
  }
}

function drawSpecks(
  {canvas, painter}: LayerDrawing,
  specks: Speck[],
  {fillColor, strokeColor}: LayerStyle,
): void {
  const specksByColor: Record<string, Speck[]> = {};
  for (let index = 0; index < specks.length; index++) {
    const speck = specks[index];
    const color = speck.color ?? (speck.isPoint ? fillColor : strokeColor);
    (specksByColor[color] ??= []).push(speck);
  }
  for (const [color, group] of Object.entries(specksByColor)) {
    canvas.drawPoints(
      MODE_POINTS,
      group,
      painter.getPaint({color, width: SPECK_SIZE_PT, isAliased: true}),
    );
  }
}

function drawDot(
  {canvas, painter}: LayerDrawing,
  {x, y, color}: PointPart,
  {fillColor}: LayerStyle,
): void {
  canvas.drawCircle(
    x,
    y,
    DOT_RADIUS_PT + 1,
    painter.getPaint({color: colors.white}),
  );
  canvas.drawCircle(
    x,
    y,
    DOT_RADIUS_PT,
    painter.getPaint({color: color ?? fillColor}),
  );
}

/** Draws everything but markers and labels. Points without a marker are drawn as small dots. */
export async function drawLayerGeometry(
  drawing: LayerDrawing,
  layer: PreparedLayer,
): Promise<void> {
  const {slicer} = drawing;
  const {specks, points} = layer.geometry;
  await drawOutlines(drawing, layer);
  for (let start = 0; start < specks.length; start += SPECKS_PER_BATCH) {
    drawSpecks(
      drawing,
      specks.slice(start, start + SPECKS_PER_BATCH),
      layer.style,
    );
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
  for (const point of layer.hasMarkers ? [] : points) {
    drawDot(drawing, point, layer.style);
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
}
