import type {CanvasKit, Surface} from 'canvaskit-wasm';

import type {GraphicsService, SkiaApi} from '@/services/GraphicsService';

import {runOnSameThread} from '../standIns/runOnSameThread';

const BYTES_PER_PIXEL = 4;

/** A phone's surfaces have premultiplied alpha. CanvasKit's own do not, which makes Skia blend by another, slower routine. */
function createPremultipliedSurface(
  canvasKit: CanvasKit,
  width: number,
  height: number,
): Surface | null {
  const pixels = canvasKit.Malloc(Uint8Array, width * height * BYTES_PER_PIXEL);
  const surface = canvasKit.MakeRasterDirectSurface(
    {
      width,
      height,
      colorType: canvasKit.ColorType.RGBA_8888,
      alphaType: canvasKit.AlphaType.Premul,
      colorSpace: canvasKit.ColorSpace.SRGB,
    },
    pixels,
    width * BYTES_PER_PIXEL,
  );
  if (surface) {
    surface.getCanvas().clear(canvasKit.TRANSPARENT);
    surface.dispose = () => {
      surface.delete();
      canvasKit.Free(pixels);
    };
  }
  return surface;
}

// Required on demand, since compiling CanvasKit would slow down every test that draws nothing.
async function loadSkia(): Promise<SkiaApi> {
  const {
    LoadSkiaWeb,
  } = require('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb');
  await LoadSkiaWeb();
  const {
    JsiSkApi,
  } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  const canvasKit = globalThis.CanvasKit;
  return JsiSkApi(
    Object.assign(Object.create(canvasKit), {
      MakeSurface: (width: number, height: number) =>
        createPremultipliedSurface(canvasKit, width, height),
    }),
  );
}

let skiaPromise: Promise<SkiaApi> | undefined;

/** Skia's API on CanvasKit, which rasterises on the CPU. */
export function createNodeGraphics(): GraphicsService {
  return {
    loadSkia: () => (skiaPromise ??= loadSkia()),
    runInBackground: runOnSameThread,
  };
}
