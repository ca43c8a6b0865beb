import type {SkCanvas, SkPicture} from '@shopify/react-native-skia';

import {createTimeSlicer} from '@/models/task';
import type {SqlExecutor} from '@/services/SqliteService';

import {chooseBitmapScale} from './chooseBitmapScale';
import {drawLayerGeometry} from './drawLayerGeometry';
import type {Frame} from './frame';
import type {Painter} from './Painter';
import type {LayerRequest} from './prepareLayer';
import {prepareLayer} from './prepareLayer';
import {createScaledSurface, drawImageInRect} from './images';
import type {MapSymbol} from './SymbolPlacer';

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
  hasBitmap: boolean;
}

type DrawLayer = (canvas: SkCanvas) => Promise<void>;

async function drawThroughBitmap(
  canvas: SkCanvas,
  painter: Painter,
  frame: Frame,
  scale: number,
  draw: DrawLayer,
) {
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
  picturesAbove: LayerPicture[],
  signal?: AbortSignal,
): Promise<LayerPicture> {
  const {sql, painter, pixelRatio} = context;
  const slicer = createTimeSlicer(signal, LAYER_SLICE_MS);
  const layer = await prepareLayer(
    sql,
    request,
    frame,
    slicer,
    picturesAbove.reduce((count, {symbols}) => count + symbols.length, 0),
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
  const bitmapScale = chooseBitmapScale(
    frame,
    pixelRatio,
    picturesAbove.filter(picture => picture.hasBitmap).length,
  );
  const recording = painter.beginRecording();
  try {
    await (isDense
      ? drawThroughBitmap(recording.canvas, painter, frame, bitmapScale, draw)
      : draw(recording.canvas));
  } catch (error) {
    recording.finish().dispose();
    throw error;
  }
  return {
    frame,
    symbols,
    exceedsSymbolLimit,
    hasBitmap: isDense,
    picture: recording.finish(),
  };
}
