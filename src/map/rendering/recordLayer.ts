import type {SkCanvas, SkPicture} from '@shopify/react-native-skia';

import {createTimeSlicer} from '@/models/task';
import type {SqlExecutor} from '@/services/SqliteService';

import {drawLayerGeometry} from './drawLayerGeometry';
import type {Frame} from './frame';
import type {Painter} from './Painter';
import type {LayerRequest} from './prepareLayer';
import {prepareLayer} from './prepareLayer';
import {createScaledSurface, drawImageInRect} from './images';
import type {MapSymbol} from './SymbolPlacer';

/** Dense layers are drawn without anti-aliasing, which shows at a lower density. */
const MIN_BITMAP_SCALE = 2;
const MAX_BITMAP_SIDE_PX = 4096;
/** Longer than other tasks' slices: gestures need no JavaScript, and on Android each yield waits for the next frame. */
export const LAYER_SLICE_MS = 30;

export interface RenderContext {
  sql: SqlExecutor;
  painter: Painter;
  pixelRatio: number;
}

/** One layer, drawn for one frame. Its owner disposes of the picture. */
export interface LayerPicture {
  frame: Frame;
  picture: SkPicture;
  symbols: MapSymbol[];
  exceedsSymbolLimit: boolean;
}

type DrawLayer = (canvas: SkCanvas) => Promise<void>;

async function drawThroughBitmap(
  canvas: SkCanvas,
  {painter, pixelRatio}: RenderContext,
  frame: Frame,
  draw: DrawLayer,
) {
  const scale = Math.min(
    Math.max(pixelRatio, MIN_BITMAP_SCALE),
    MAX_BITMAP_SIDE_PX / Math.max(frame.width, frame.height),
  );
  const surface = createScaledSurface(painter.skia, frame, scale);
  try {
    await draw(surface.getCanvas());
    const image = surface.makeImageSnapshot();
    drawImageInRect(canvas, painter, image, {
      x: 0,
      y: 0,
      width: image.width() / scale,
      height: image.height() / scale,
    });
    image.dispose();
  } finally {
    surface.dispose();
  }
}

/** Works in time slices. A dense layer's picture holds one bitmap, so moving it costs as little as moving a tile. */
export async function recordLayer(
  context: RenderContext,
  request: LayerRequest,
  frame: Frame,
  symbolCountAbove: number,
  signal?: AbortSignal,
): Promise<LayerPicture> {
  const {sql, painter} = context;
  const slicer = createTimeSlicer(signal, LAYER_SLICE_MS);
  const layer = await prepareLayer(
    sql,
    request,
    frame,
    slicer,
    symbolCountAbove,
  );
  const {symbols, exceedsSymbolLimit, isDense} = layer;
  // Shaping text is slow, and drawing a scene cannot yield.
  for (const {label} of symbols) {
    if (label) {
      painter.getLabel(label);
    }
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
  const draw: DrawLayer = canvas =>
    drawLayerGeometry({canvas, painter, slicer}, layer);
  const recording = painter.beginRecording();
  try {
    await (isDense
      ? drawThroughBitmap(recording.canvas, context, frame, draw)
      : draw(recording.canvas));
  } catch (error) {
    recording.finish().dispose();
    throw error;
  }
  return {frame, symbols, exceedsSymbolLimit, picture: recording.finish()};
}
