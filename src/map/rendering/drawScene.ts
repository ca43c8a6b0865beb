import type {SkCanvas} from '@shopify/react-native-skia';

import {colors} from '@/constants/theme';
import type {Geometry} from '@/models/geometry';
import type {TileSource} from '@/models/tileSource';

import type {Viewport} from '../camera';
import type {MapShape} from '../types';
import {drawBackground} from './drawBackground';
import {drawRasterTiles} from './drawRasterTiles';
import {drawSelection, drawShapes} from './drawShapes';
import {createFrame, drawInFrame} from './frame';
import type {Painter} from './Painter';
import type {LayerRequest} from './prepareLayer';
import type {RasterTileCache} from './RasterTileCache';
import type {RasterTile} from './rasterTiles';
import {listRasterTiles} from './rasterTiles';
import type {LayerPicture} from './recordLayer';
import type {MapSymbol} from './SymbolPlacer';
import {SymbolPlacer} from './SymbolPlacer';

/** A picture that was recorded this many levels further out is too coarse to stand in. */
const MAX_PICTURE_ZOOM_GAP = 3.5;

export type SceneLayer = {opacity: number} & (
  {source: TileSource} | {request: LayerRequest}
);

export interface SceneContent {
  baseMap: {source: TileSource; opacity: number} | null;
  /** Bottom first. */
  layers: SceneLayer[];
}

export interface SceneOverlay {
  shapes: MapShape[];
  selection?: Geometry | null;
  /** Drawn above the shapes. */
  symbols?: MapSymbol[];
}

export interface Scene extends SceneContent, SceneOverlay {
  viewport: Viewport;
  /** How far beyond the viewport to draw. */
  marginPt: number;
  tileCache: RasterTileCache;
  getLayerPicture: (layerId: string) => LayerPicture | null | undefined;
}

/** Top first, the order in which layers get room for their symbols. */
export function listLayerRequests({layers}: SceneContent): LayerRequest[] {
  return layers
    .flatMap(layer => ('request' in layer ? layer.request : []))
    .reverse();
}

export function listSceneSources({
  baseMap,
  layers,
}: SceneContent): TileSource[] {
  return [...(baseMap ? [baseMap] : []), ...layers].flatMap(layer =>
    'source' in layer ? layer.source : [],
  );
}

export function listSceneTiles(
  content: SceneContent,
  viewport: Viewport,
  marginPt: number,
): RasterTile[] {
  const frame = createFrame(viewport, marginPt);
  return listSceneSources(content).flatMap(source =>
    listRasterTiles(source, frame),
  );
}

function drawWithOpacity(
  canvas: SkCanvas,
  painter: Painter,
  opacity: number,
  draw: () => void,
): void {
  if (opacity < 1) {
    canvas.saveLayer(painter.getPaint({color: colors.black, opacity}));
  } else {
    canvas.save();
  }
  draw();
  canvas.restore();
}

/** Puts together what is already loaded, in screen coordinates. It reads nothing and waits for nothing. */
export function drawScene(
  canvas: SkCanvas,
  painter: Painter,
  scene: Scene,
): void {
  const {viewport, marginPt, baseMap, tileCache} = scene;
  const frame = createFrame(viewport, marginPt);
  const placer = new SymbolPlacer(canvas, painter, viewport, marginPt);

  const isCovered =
    baseMap?.opacity === 1 &&
    baseMap.source.bounds === null &&
    listRasterTiles(baseMap.source, frame).every(tile =>
      tileCache.getImage(tile),
    );
  if (!isCovered) {
    drawInFrame(canvas, viewport, frame, () =>
      drawBackground(canvas, painter, frame),
    );
  }

  for (const layer of baseMap ? [baseMap, ...scene.layers] : scene.layers) {
    drawWithOpacity(canvas, painter, layer.opacity, () => {
      if ('source' in layer) {
        const tiles = listRasterTiles(layer.source, frame);
        drawInFrame(canvas, viewport, frame, () =>
          drawRasterTiles(canvas, painter, frame, tiles, tileCache),
        );
        return;
      }
      const recorded = scene.getLayerPicture(layer.request.layer.id);
      if (
        recorded &&
        viewport.zoom - recorded.frame.zoom < MAX_PICTURE_ZOOM_GAP
      ) {
        drawInFrame(canvas, viewport, recorded.frame, () =>
          canvas.drawPicture(recorded.picture),
        );
        placer.drawMarkers(recorded.symbols, true);
      }
    });
  }

  if (scene.selection) {
    drawSelection(canvas, painter, viewport, frame, scene.selection);
  }
  const shapeSymbols = drawShapes(
    canvas,
    painter,
    viewport,
    frame,
    scene.shapes,
  );
  placer.drawMarkers([...shapeSymbols, ...(scene.symbols ?? [])], false);
  placer.drawLabels();
}
