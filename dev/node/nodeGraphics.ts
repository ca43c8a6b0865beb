import type {GraphicsService, SkiaApi} from '@/services/GraphicsService';

// Required on demand, since compiling CanvasKit would slow down every test that draws nothing.
async function loadSkia(): Promise<SkiaApi> {
  const {
    LoadSkiaWeb,
  } = require('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb');
  await LoadSkiaWeb();
  const {
    JsiSkApi,
  } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  return JsiSkApi(globalThis.CanvasKit);
}

let skiaPromise: Promise<SkiaApi> | undefined;

/** Skia's API on CanvasKit, which rasterises on the CPU. */
export function createNodeGraphics(): GraphicsService {
  return {loadSkia: () => (skiaPromise ??= loadSkia())};
}
