import type {SkPicture} from '@shopify/react-native-skia';

import {colors} from '@/constants/theme';
import type {DatabaseChange} from '@/database/AppDatabase';

import type {Point, Viewport} from '../camera';
import {getWorldScale} from '../camera';
import {RETRY_ICON} from '../iconPaths';
import type {MapShape} from '../types';
import type {SceneContent, SceneOverlay} from './drawScene';
import {drawScene, listLayerRequests, listSceneTiles} from './drawScene';
import {LayerPictureCache} from './LayerPictureCache';
import type {TileReader} from './RasterTileCache';
import {RasterTileCache} from './RasterTileCache';
import type {RasterTile} from './rasterTiles';
import {getTileBox} from './rasterTiles';
import type {RenderContext} from './recordLayer';
import type {MapSymbol} from './SymbolPlacer';

/** The UI thread can move a scene this far before its edge shows. */
const SCENE_MARGIN_PT = 112;
/** After a shorter pan, the scene on screen still has most of its margin. */
const MAX_SCENE_SHIFT_PT = 32;
/** Changes within this time are drawn together. */
const DRAW_DELAY_MS = 16;
/** Tiles and layers arrive in bursts, so they wait longer. */
const TILE_DRAW_DELAY_MS = 60;
const LAYER_DRAW_DELAY_MS = 250;
const RETRY_TAP_RADIUS_PT = 26;

export interface MapRendererOptions extends RenderContext {
  tiles: TileReader;
  /** The receiver disposes of the picture, which is in the screen coordinates of `viewport`. */
  onScene: (picture: SkPicture, viewport: Viewport) => void;
  onError: (error: unknown) => void;
}

function isShortPan(from: Viewport, to: Viewport): boolean {
  return (
    from.zoom === to.zoom &&
    from.bearing === to.bearing &&
    from.width === to.width &&
    from.height === to.height &&
    Math.hypot(to.x - from.x, to.y - from.y) * getWorldScale(to.zoom) <
      MAX_SCENE_SHIFT_PT
  );
}

/** Records a new scene whenever the view, the data or the overlay has changed, and never otherwise. */
export class MapRenderer {
  private readonly layerCache: LayerPictureCache;
  private readonly tileCache: RasterTileCache;
  private content: SceneContent = {baseMap: null, layers: []};
  private overlay: SceneOverlay = {shapes: []};
  private stroke: MapShape | null = null;
  private viewport: Viewport | null = null;
  /** The view of the scene on screen; null while that scene is outdated. */
  private drawnViewport: Viewport | null = null;
  private isOnline = true;
  private retrySymbols: MapSymbol[] = [];
  private drawDueTime = Infinity;
  private drawTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: MapRendererOptions) {
    this.layerCache = new LayerPictureCache(
      options,
      () => this.scheduleDraw(this.hasAllLayers() ? 0 : LAYER_DRAW_DELAY_MS),
      options.onError,
    );
    this.tileCache = new RasterTileCache(
      options.painter.skia,
      options.tiles,
      () => this.scheduleDraw(TILE_DRAW_DELAY_MS),
    );
  }

  setViewport(viewport: Viewport, isSettled: boolean): void {
    this.viewport = viewport;
    if (!this.drawnViewport || !isShortPan(this.drawnViewport, viewport)) {
      this.scheduleDraw();
    }
    this.layerCache.setViewport(viewport, isSettled);
  }

  /** Draws and reads nothing until the next `setViewport`. */
  pause(): void {
    this.viewport = null;
    this.layerCache.pause();
  }

  /** False while a layer's picture is missing or outdated. */
  hasAllLayers(): boolean {
    return this.layerCache.isIdle();
  }

  setContent(content: SceneContent): void {
    this.content = content;
    this.layerCache.setLayers(listLayerRequests(content));
    this.scheduleDraw();
  }

  /** Callers rebuild their arrays at each render, which must not cause a redraw. */
  setOverlay(overlay: SceneOverlay): void {
    const previous = this.overlay;
    this.overlay = overlay;
    const hasSameShapes =
      overlay.shapes.length === previous.shapes.length &&
      overlay.shapes.every((shape, index) => shape === previous.shapes[index]);
    if (
      !hasSameShapes ||
      overlay.selection !== previous.selection ||
      overlay.symbols !== previous.symbols
    ) {
      this.scheduleDraw();
    }
  }

  /** The freehand line under the finger. */
  setStroke(stroke: MapShape | null): void {
    this.stroke = stroke;
    this.scheduleDraw();
  }

  /** Offline, missing tiles are expected and get no retry icon. They load when the network returns. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.retryTiles();
  }

  invalidate(changes: DatabaseChange[]): void {
    this.layerCache.invalidate(changes);
  }

  /** Loads the missing tiles again if `point`, in world coordinates, is on a retry icon. Returns whether it is. */
  retryTilesAt(point: Point): boolean {
    const radius =
      RETRY_TAP_RADIUS_PT / getWorldScale(this.viewport?.zoom ?? 0);
    const isOnIcon = this.retrySymbols.some(
      ({x, y}) => Math.hypot(x - point.x, y - point.y) < radius,
    );
    if (isOnIcon) {
      this.retryTiles();
    }
    return isOnIcon;
  }

  dispose(): void {
    this.pause();
    clearTimeout(this.drawTimer);
    this.layerCache.dispose();
    this.tileCache.dispose();
  }

  retryTiles(): void {
    this.tileCache.retry();
    this.scheduleDraw();
  }

  private scheduleDraw(delayMs = DRAW_DELAY_MS): void {
    this.drawnViewport = null;
    const dueTime = Date.now() + delayMs;
    if (dueTime < this.drawDueTime) {
      this.drawDueTime = dueTime;
      clearTimeout(this.drawTimer);
      this.drawTimer = setTimeout(() => {
        this.drawDueTime = Infinity;
        if (this.viewport) {
          this.draw(this.viewport);
        }
      }, delayMs);
    }
  }

  private listRetrySymbols(tiles: RasterTile[]): MapSymbol[] {
    return tiles
      .filter(tile => this.isOnline && this.tileCache.needsRetry(tile))
      .map(tile => {
        const [minX, minY, maxX, maxY] = getTileBox(tile);
        return {
          x: (minX + maxX) / 2,
          y: (minY + maxY) / 2,
          marker: {kind: 'button', icon: RETRY_ICON, color: colors.ink},
        };
      });
  }

  private draw(viewport: Viewport): void {
    const {painter, onScene} = this.options;
    const tiles = listSceneTiles(this.content, viewport, SCENE_MARGIN_PT);
    this.tileCache.setVisibleTiles(tiles);
    this.retrySymbols = this.listRetrySymbols(tiles);
    const picture = painter.recordPicture(canvas =>
      drawScene(canvas, painter, {
        ...this.content,
        ...this.overlay,
        shapes: [...this.overlay.shapes, ...(this.stroke ? [this.stroke] : [])],
        symbols: [...this.retrySymbols, ...(this.overlay.symbols ?? [])],
        viewport,
        marginPt: SCENE_MARGIN_PT,
        tileCache: this.tileCache,
        getLayerPicture: layerId => this.layerCache.getPicture(layerId),
      }),
    );
    this.drawnViewport = viewport;
    onScene(picture, viewport);
  }
}
