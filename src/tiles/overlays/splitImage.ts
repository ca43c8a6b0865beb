import type {ImageFormat, SkImage} from '@shopify/react-native-skia';

import {detectImageFormat} from '@/models/imageFormat';
import type {GraphicsService, SkiaApi} from '@/services/GraphicsService';
import {
  FILTER_LINEAR,
  FORMAT_JPEG,
  MIPMAP_NONE,
} from '@/services/skiaConstants';

import {encodeImage, renderImage} from '../warpImages';

const PIECE_SIZE = 512;
/** Skia decodes the whole image again for each block, and a block takes 64 MB. */
const BLOCK_SIZE = 4096;
const LEVEL_COUNT = Math.log2(BLOCK_SIZE / PIECE_SIZE) + 1;
const JPEG_QUALITY = 92;

export interface ImagePiece {
  bytes: Uint8Array;
  /** Each level has half the resolution of the previous one. */
  level: number;
  isCoarsest: boolean;
  /** Edges as fractions of the whole image. */
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface Cell {
  x: number;
  y: number;
  width: number;
  height: number;
}

function listCells(image: SkImage, cellSize: number): Cell[] {
  const cells: Cell[] = [];
  for (let y = 0; y < image.height(); y += cellSize) {
    for (let x = 0; x < image.width(); x += cellSize) {
      const width = Math.min(cellSize, image.width() - x);
      cells.push({x, y, width, height: Math.min(cellSize, image.height() - y)});
    }
  }
  return cells;
}

function cropImage(skia: SkiaApi, image: SkImage, cell: Cell): SkImage {
  'worklet';
  return renderImage(skia, cell.width, cell.height, canvas =>
    canvas.drawImage(image, -cell.x, -cell.y),
  );
}

/** Disposes of `image`. */
function halveImage(skia: SkiaApi, image: SkImage): SkImage {
  'worklet';
  const width = Math.ceil(image.width() / 2);
  const height = Math.ceil(image.height() / 2);
  const halvedImage = renderImage(skia, width, height, canvas =>
    canvas.drawImageRectOptions(
      image,
      skia.XYWHRect(0, 0, image.width(), image.height()),
      skia.XYWHRect(0, 0, width, height),
      FILTER_LINEAR,
      MIPMAP_NONE,
    ),
  );
  image.dispose();
  return halvedImage;
}

function encodePiece(
  skia: SkiaApi,
  image: SkImage,
  cell: Cell,
  format: ImageFormat | undefined,
): Uint8Array {
  'worklet';
  return encodeImage(cropImage(skia, image, cell), format, JPEG_QUALITY);
}

/**
 * Cuts `image`, which was decoded from `bytes`, into a pyramid of small pieces,
 * so that drawing it never needs all of it in memory again.
 */
export async function splitImage(
  graphics: GraphicsService,
  image: SkImage,
  bytes: Uint8Array,
  storePiece: (piece: ImagePiece) => Promise<void>,
): Promise<void> {
  if (Math.max(image.width(), image.height()) <= PIECE_SIZE) {
    const edges = {left: 0, top: 0, right: 1, bottom: 1};
    return storePiece({bytes, level: 0, isCoarsest: true, ...edges});
  }
  const skia = await graphics.loadSkia();
  const format = detectImageFormat(bytes) === 'jpg' ? FORMAT_JPEG : undefined;
  for (const block of listCells(image, BLOCK_SIZE)) {
    let levelImage = await graphics.runInBackground(
      cropImage,
      skia,
      image,
      block,
    );
    try {
      for (let level = 0; level < LEVEL_COUNT; level++) {
        if (level > 0) {
          levelImage = await graphics.runInBackground(
            halveImage,
            skia,
            levelImage,
          );
        }
        const scaleX = block.width / levelImage.width();
        const scaleY = block.height / levelImage.height();
        for (const cell of listCells(levelImage, PIECE_SIZE)) {
          await storePiece({
            bytes: await graphics.runInBackground(
              encodePiece,
              skia,
              levelImage,
              cell,
              format,
            ),
            level,
            isCoarsest: level === LEVEL_COUNT - 1,
            left: (block.x + cell.x * scaleX) / image.width(),
            right: (block.x + (cell.x + cell.width) * scaleX) / image.width(),
            top: (block.y + cell.y * scaleY) / image.height(),
            bottom:
              (block.y + (cell.y + cell.height) * scaleY) / image.height(),
          });
        }
      }
    } finally {
      levelImage.dispose();
    }
  }
}
