import type {SkImage} from '@shopify/react-native-skia';

import type {Viewport} from '../camera';
import {LAND_COLOR} from './drawBackground';
import type {SceneContent, SceneOverlay} from './drawScene';
import {drawScene, listLayerRequests, listSceneTiles} from './drawScene';
import {createFrame} from './frame';
import {createScaledSurface} from './images';
import type {TileReader} from './RasterTileCache';
import {RasterTileCache} from './RasterTileCache';
import type {LayerPicture, RenderContext} from './recordLayer';
import {recordLayer} from './recordLayer';

/** After this long, stored ancestors stand in for the tiles that have not arrived. */
const TILE_TIMEOUT_MS = 6000;
/** Enough for a marker whose centre is just outside the image. */
const MARGIN_PT = 16;

/** Returns false after a timeout. */
async function waitForTiles(tileCache: RasterTileCache): Promise<boolean> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<boolean>(resolve => {
    timer = setTimeout(() => resolve(false), TILE_TIMEOUT_MS);
  });
  const isComplete = await Promise.race([
    tileCache.waitForRequests().then(() => true),
    timeout,
  ]);
  clearTimeout(timer);
  return isComplete;
}

/** Draws one view on the CPU. The caller disposes of the image. */
export async function renderMapImage(
  context: RenderContext & {tiles: TileReader},
  viewport: Viewport,
  scene: SceneContent & SceneOverlay,
): Promise<{image: SkImage; hasPendingTiles: boolean}> {
  const {painter, pixelRatio, tiles} = context;
  const tileCache = new RasterTileCache(painter.skia, tiles, () => {});
  const pictures = new Map<string, LayerPicture>();
  const surface = createScaledSurface(painter.skia, viewport, pixelRatio);
  try {
    tileCache.setVisibleTiles(listSceneTiles(scene, viewport, 0));
    const frame = createFrame(viewport, 0);
    for (const request of listLayerRequests(scene)) {
      const recorded = await recordLayer(context, request, frame, [
        ...pictures.values(),
      ]);
      pictures.set(request.layer.id, recorded);
    }
    const hasPendingTiles = !(await waitForTiles(tileCache));
    const canvas = surface.getCanvas();
    canvas.clear(painter.skia.Color(LAND_COLOR));
    drawScene(canvas, painter, {
      ...scene,
      viewport,
      marginPt: MARGIN_PT,
      tileCache,
      getLayerPicture: layerId => pictures.get(layerId),
    });
    return {image: surface.makeImageSnapshot(), hasPendingTiles};
  } finally {
    surface.dispose();
    tileCache.dispose();
    pictures.forEach(recorded => recorded.picture.dispose());
  }
}
