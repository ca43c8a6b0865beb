import {runInTransaction} from '@/database/AppDatabase';
import {clamp} from '@/models/clamp';
import type {Bounds} from '@/models/geometry';
import {mergeBounds} from '@/models/geometry';
import type {Layer} from '@/models/layer';
import type {TaskOptions} from '@/models/task';
import {createTimeSlicer} from '@/models/task';
import {MAX_TILE_ZOOM} from '@/models/tileSource';
import {UserError} from '@/models/UserError';
import type {StorageContext} from '@/runtime/AppContext';
import type {SqlExecutor} from '@/services/SqliteService';

import type {FileLayerDraft} from '../createFileLayer';
import {createFileLayer} from '../createFileLayer';
import {decodeImage} from '../warpImages';
import {createOverlayTables, getQuadBounds, insertPiece} from './overlayFile';
import type {OverlayPlacement, Quad} from './overlayPlacement';
import {
  computeQuad,
  getZoomForPixelCount,
  interpolateQuad,
} from './overlayPlacement';
import type {ImagePiece} from './splitImage';
import {splitImage} from './splitImage';

/** Decoding takes four bytes a pixel, once, during the import. */
const MAX_MEGAPIXEL_COUNT = 100;

export interface GroundOverlayImage {
  path: string;
  placement: OverlayPlacement;
  drawOrder: number;
  opacity: number;
  /** From the KML `Lod`: the image appears once it is this many pixels wide. */
  minLodPixels: number | null;
}

interface PlacedImage extends GroundOverlayImage {
  quad: Quad;
  minZoom: number;
}

function roundUpToTileZoom(zoom: number): number {
  return clamp(Math.ceil(zoom), 0, MAX_TILE_ZOOM);
}

/** The coarsest images of a super-overlay are shown at every zoom, so that it can be found. */
function placeImages(images: GroundOverlayImage[]): PlacedImage[] {
  const placedImages = images.map(image => {
    const quad = computeQuad(image.placement);
    if (!Number.isFinite(getZoomForPixelCount(quad, 1))) {
      throw new UserError('baseMaps:errors.overlayPlacement');
    }
    const pixelCount = (image.minLodPixels ?? 0) ** 2;
    const minZoom = roundUpToTileZoom(getZoomForPixelCount(quad, pixelCount));
    return {...image, quad, minZoom};
  });
  const lowestZoom = placedImages.reduce(
    (lowest, image) => Math.min(lowest, image.minZoom),
    Infinity,
  );
  return placedImages.map(image =>
    image.minZoom === lowestZoom ? {...image, minZoom: 0} : image,
  );
}

function getPieceQuad(quad: Quad, piece: ImagePiece): Quad {
  return [
    interpolateQuad(quad, piece.left, piece.bottom),
    interpolateQuad(quad, piece.right, piece.bottom),
    interpolateQuad(quad, piece.right, piece.top),
    interpolateQuad(quad, piece.left, piece.top),
  ];
}

/** Returns the zoom that shows the image's full resolution. `onPiece` receives the fraction that is stored. */
async function storeImage(
  {services}: StorageContext,
  overlayFile: SqlExecutor,
  {path, quad, minZoom, drawOrder, opacity}: PlacedImage,
  onPiece: (fraction: number) => Promise<void>,
): Promise<number> {
  const skia = await services.graphics.loadSkia();
  const bytes = await services.files.readFile(path);
  const image = decodeImage(skia, bytes);
  try {
    const pixelCount = image.width() * image.height();
    if (pixelCount > MAX_MEGAPIXEL_COUNT * 1e6) {
      throw new UserError('baseMaps:errors.overlayTooLarge', {
        limit: MAX_MEGAPIXEL_COUNT,
      });
    }
    const fullZoom = roundUpToTileZoom(getZoomForPixelCount(quad, pixelCount));
    let storedFraction = 0;
    await splitImage(services.graphics, image, bytes, async piece => {
      // Level 0 is drawn from one zoom below its full resolution, each further level at one zoom.
      const levelZoom = fullZoom - 1 - piece.level;
      await insertPiece(overlayFile, {
        quad: getPieceQuad(quad, piece),
        minZoom: piece.isCoarsest ? minZoom : Math.max(minZoom, levelZoom),
        maxZoom: piece.level === 0 ? MAX_TILE_ZOOM : levelZoom,
        replacesPixels: minZoom > 0,
        bytes: piece.bytes,
        drawOrder,
        opacity,
      });
      if (piece.level === 0) {
        storedFraction +=
          (piece.right - piece.left) * (piece.bottom - piece.top);
      }
      await onPiece(storedFraction);
    });
    return fullZoom;
  } finally {
    image.dispose();
  }
}

async function storeImages(
  context: StorageContext,
  overlayFile: SqlExecutor,
  images: PlacedImage[],
  {signal, onProgress}: TaskOptions,
): Promise<{bounds: Bounds | null; maxZoom: number}> {
  const slicer = createTimeSlicer(signal);
  let bounds: Bounds | null = null;
  let maxZoom = 0;
  await createOverlayTables(overlayFile);
  for (const [index, image] of images.entries()) {
    const reportPiece = async (fraction: number) => {
      if (slicer.isSliceOver()) {
        onProgress?.((index + fraction) / images.length);
        await slicer.yieldToEventLoop();
      }
    };
    const fullZoom = await storeImage(context, overlayFile, image, reportPiece);
    maxZoom = Math.max(maxZoom, fullZoom, image.minZoom);
    bounds = mergeBounds(bounds, getQuadBounds(image.quad));
  }
  return {bounds, maxZoom};
}

/** Creates one raster layer from the images of a KML or KMZ file. */
export function createGroundOverlay(
  context: StorageContext,
  projectId: string,
  {layer, images}: {layer: FileLayerDraft; images: GroundOverlayImage[]},
  options: TaskOptions = {},
): Promise<Layer> {
  return createFileLayer(context, projectId, layer, 'overlay', async path => {
    const overlayFile = await context.services.sqlite.open(path);
    try {
      const extent = await runInTransaction(overlayFile, () =>
        storeImages(context, overlayFile, placeImages(images), options),
      );
      return {
        ...extent,
        minZoom: 0,
        attribution: '',
        definition: {type: 'groundOverlay'},
      };
    } finally {
      await overlayFile.close();
    }
  });
}
