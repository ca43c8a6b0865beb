import type {SkiaApi} from '@/services/GraphicsService';
import {encodeImage} from '@/tiles/warpImages';

import {createPixelImage} from './createPixelImage';
import {
  createWmsCapabilities,
  createWmtsCapabilities,
  MATRIX_SETS,
} from './serviceCapabilities';
import {SERVICE_LAYERS} from './serviceLayers';

const EARTH_RADIUS_M = 6378137;
const MAX_IMAGE_SIZE = 1024;
const REST_TILE_PATH = /^\/wmts\/(\w+)\/([^/]+)\/(\d+)\/(\d+)\.png$/;

/** A PNG, or XML. */
type Reply = Uint8Array | string;

function createException(message: string): string {
  return `<?xml version="1.0"?><ServiceExceptionReport><ServiceException>${message}</ServiceException></ServiceExceptionReport>`;
}

// Uses none of the app's projection code, so that the tests can check it.
function renderLayer(
  skia: SkiaApi,
  layerName: string,
  [left, bottom, right, top]: number[],
  width: number,
  height: number,
): Reply {
  const {crs, getColor} = SERVICE_LAYERS[layerName] ?? {};
  if (!getColor) {
    return createException('The layer is being updated.');
  }
  if (![width, height].every(size => size >= 1 && size <= MAX_IMAGE_SIZE)) {
    return createException('The image size is out of range.');
  }
  const isMercator = crs === 'EPSG:3857';
  const degreesPerUnit = isMercator ? 180 / Math.PI / EARTH_RADIUS_M : 1;
  const pixelSizeDeg = ((right - left) / width) * degreesPerUnit;
  const latitudesDeg = Array.from({length: height}, (_, row) => {
    const y = top - ((row + 0.5) / height) * (top - bottom);
    return isMercator
      ? (Math.atan(Math.sinh(y / EARTH_RADIUS_M)) * 180) / Math.PI
      : y;
  });
  return encodeImage(
    createPixelImage(skia, width, height, (column, row) =>
      getColor(
        left * degreesPerUnit + (column + 0.5) * pixelSizeDeg,
        latitudesDeg[row],
        pixelSizeDeg,
      ),
    ),
  );
}

function renderMatrixTile(
  skia: SkiaApi,
  [layerName, matrixId, row, column]: string[],
): Reply {
  const matrixSet = MATRIX_SETS[SERVICE_LAYERS[layerName]?.crs];
  const level = /^level:(\d+)$/.exec(matrixId)?.[1];
  if (!matrixSet || !level) {
    return createException('The tile matrix is unknown.');
  }
  const span = matrixSet.span / 2 ** Number(level);
  const left = matrixSet.left + Number(column) * span;
  const top = matrixSet.top - Number(row) * span;
  const {tileSize} = matrixSet;
  return renderLayer(
    skia,
    layerName,
    [left, top - span, left + span, top],
    tileSize,
    tileSize,
  );
}

function renderMap(skia: SkiaApi, query: Record<string, string>): Reply {
  const {VERSION, LAYERS, BBOX = '', CRS, SRS, WIDTH, HEIGHT} = query;
  const crs = VERSION === '1.3.0' ? CRS : SRS;
  if (crs !== SERVICE_LAYERS[LAYERS]?.crs) {
    return createException('The layer is not offered in this system.');
  }
  const [first, second, third, fourth] = BBOX.split(',').map(Number);
  const box =
    VERSION === '1.3.0' && crs === 'EPSG:4326'
      ? [second, first, fourth, third]
      : [first, second, third, fourth];
  return renderLayer(skia, LAYERS, box, Number(WIDTH), Number(HEIGHT));
}

/** A WMS 1.1.1 and 1.3.0 at `/wms` and a WMTS at `/wmts`. Returns null for any other path. */
export function answerServiceRequest(
  skia: SkiaApi,
  baseUrl: string,
  url: URL,
): Reply | null {
  const query = Object.fromEntries(
    [...url.searchParams].map(([name, value]) => [name.toUpperCase(), value]),
  );
  const restTile = REST_TILE_PATH.exec(url.pathname);
  if (restTile) {
    return renderMatrixTile(skia, restTile.slice(1).map(decodeURIComponent));
  }
  switch (
    `${url.pathname} ${query.SERVICE ?? ''} ${query.REQUEST ?? ''}`.trim()
  ) {
    case '/wms WMS GetCapabilities':
      return createWmsCapabilities(
        baseUrl,
        query.VERSION === '1.1.1' ? '1.1.1' : '1.3.0',
      );
    case '/wms WMS GetMap':
      return renderMap(skia, query);
    case '/wmts WMTS GetCapabilities':
      return createWmtsCapabilities(baseUrl, 'KVP');
    case '/wmts WMTS GetTile':
      return renderMatrixTile(skia, [
        query.LAYER,
        query.TILEMATRIX,
        query.TILEROW,
        query.TILECOL,
      ]);
    case '/wmts/1.0.0/WMTSCapabilities.xml':
      return createWmtsCapabilities(baseUrl, 'REST');
    default:
      return null;
  }
}
