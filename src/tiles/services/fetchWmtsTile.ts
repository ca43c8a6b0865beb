import type {Bounds} from '@/models/geometry';
import type {Projection, TileMatrix, WmtsDefinition} from '@/models/tileSource';
import type {GraphicsService} from '@/services/GraphicsService';

import type {ImageRequester} from '../serverRequests';
import type {TileAddress} from '../tileGrid';
import {TILE_SIZE, WORLD_SIZE_M} from '../tileGrid';
import {getProjectedTileBounds, reprojectImages} from './reprojectImages';

/** Servers round their origins and scales, so edges this close count as the same edge. */
const EDGE_TOLERANCE_PX = 0.5;
const MAX_IMAGE_COUNT = 25;

interface MatrixCell {
  column: number;
  row: number;
  bounds: Bounds;
}

/** Returns the fractional XYZ zoom whose pixels are as wide as those of `matrix`. */
export function getMatrixZoom(
  matrix: TileMatrix,
  projection: Projection,
): number {
  const worldWidth = projection === 'mercator' ? WORLD_SIZE_M : 360;
  return Math.log2(worldWidth / TILE_SIZE / matrix.pixelSize);
}

function findNearestMatrix(
  {matrices, projection}: WmtsDefinition,
  zoom: number,
): TileMatrix {
  const getZoomDifference = (matrix: TileMatrix) =>
    Math.abs(getMatrixZoom(matrix, projection) - zoom);
  return matrices.reduce((nearest, matrix) =>
    getZoomDifference(matrix) < getZoomDifference(nearest) ? matrix : nearest,
  );
}

/** Returns no cells when the matrix is too detailed to draw `bounds` from. */
function listCells(matrix: TileMatrix, bounds: Bounds): MatrixCell[] {
  const width = matrix.pixelSize * matrix.tileWidth;
  const height = matrix.pixelSize * matrix.tileHeight;
  const margin = ((bounds[2] - bounds[0]) / TILE_SIZE) * EDGE_TOLERANCE_PX;
  const getColumn = (x: number) => Math.floor((x - matrix.left) / width);
  const getRow = (y: number) => Math.floor((matrix.top - y) / height);
  const firstColumn = Math.max(matrix.minColumn, getColumn(bounds[0] + margin));
  const lastColumn = Math.min(matrix.maxColumn, getColumn(bounds[2] - margin));
  const firstRow = Math.max(matrix.minRow, getRow(bounds[3] - margin));
  const lastRow = Math.min(matrix.maxRow, getRow(bounds[1] + margin));
  const cellCount = (lastColumn - firstColumn + 1) * (lastRow - firstRow + 1);
  if (cellCount > MAX_IMAGE_COUNT) {
    return [];
  }
  const cells: MatrixCell[] = [];
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const left = matrix.left + column * width;
      const top = matrix.top - row * height;
      cells.push({
        column,
        row,
        bounds: [left, top - height, left + width, top],
      });
    }
  }
  return cells;
}

function isSameExtent(first: Bounds, second: Bounds): boolean {
  const tolerance = ((first[2] - first[0]) / TILE_SIZE) * EDGE_TOLERANCE_PX;
  return first.every(
    (edge, index) => Math.abs(edge - second[index]) <= tolerance,
  );
}

export async function fetchWmtsTile(
  definition: WmtsDefinition,
  tile: TileAddress,
  requestImage: ImageRequester,
  graphics: GraphicsService,
): Promise<Uint8Array | null> {
  const {urlTemplate, projection} = definition;
  const matrix = findNearestMatrix(definition, tile.z);
  const tileBounds = getProjectedTileBounds(tile, projection);
  const replies = await Promise.all(
    listCells(matrix, tileBounds).map(async ({column, row, bounds}) => {
      const bytes = await requestImage(
        urlTemplate
          .replace(/\{TileMatrix\}/gi, encodeURIComponent(matrix.id))
          .replace(/\{TileRow\}/gi, String(row))
          .replace(/\{TileCol\}/gi, String(column)),
      );
      return bytes ? [{bytes, bounds}] : [];
    }),
  );
  const images = replies.flat();
  if (images.length === 0) {
    return null;
  }
  const isAligned =
    projection === 'mercator' &&
    matrix.tileWidth === TILE_SIZE &&
    isSameExtent(tileBounds, images[0].bounds);
  return isAligned
    ? images[0].bytes
    : reprojectImages(graphics, images, projection, tile);
}
