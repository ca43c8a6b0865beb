import type {
  ImageFormat,
  SkCanvas,
  SkImage,
  SkPoint,
  SkSurface,
} from '@shopify/react-native-skia';

import {UserError} from '@/models/UserError';
import type {SkiaApi} from '@/services/GraphicsService';
import {
  BLEND_SOURCE,
  FILTER_LINEAR,
  MIPMAP_LINEAR,
  MODE_TRIANGLES,
  TILE_MODE_CLAMP,
} from '@/services/skiaConstants';

/** A grid of quadrilaterals that maps an image onto a tile. */
export interface ImageMesh {
  columnCount: number;
  rowCount: number;
  /** `u` and `v` run from 0 to 1 over the mesh. `image` is a fraction of the image's size, `tile` is in pixels. */
  getVertex(u: number, v: number): {image: SkPoint; tile: SkPoint};
}

/** The caller disposes of the image. */
export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  // Data.fromBytes ignores the offset of a view, so the bytes are copied into their own buffer.
  const data = skia.Data.fromBytes(new Uint8Array(bytes));
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new UserError('baseMaps:errors.damagedImage');
  }
  return image;
}

/** Returns a transparent CPU surface. The caller disposes of it. */
export function createSurface(
  skia: SkiaApi,
  width: number,
  height: number,
): SkSurface {
  'worklet';
  const surface = skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Skia could not allocate a ${width} x ${height} surface`);
  }
  return surface;
}

/** The caller disposes of the image. */
export function renderImage(
  skia: SkiaApi,
  width: number,
  height: number,
  drawContent: (canvas: SkCanvas) => void,
): SkImage {
  'worklet';
  const surface = createSurface(skia, width, height);
  try {
    drawContent(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Encodes as PNG by default, and disposes of `image`. */
export function encodeImage(
  image: SkImage,
  format?: ImageFormat,
  quality?: number,
): Uint8Array {
  'worklet';
  try {
    return image.encodeToBytes(format, quality);
  } finally {
    image.dispose();
  }
}

function listTriangleIndexes({columnCount, rowCount}: ImageMesh): number[] {
  const indexes: number[] = [];
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const top = row * (columnCount + 1) + column;
      const bottom = top + columnCount + 1;
      indexes.push(top, top + 1, bottom, top + 1, bottom + 1, bottom);
    }
  }
  return indexes;
}

/** With `replacesPixels`, the image's transparent pixels erase what is under them. */
export function drawWarpedImage(
  skia: SkiaApi,
  canvas: SkCanvas,
  bytes: Uint8Array,
  mesh: ImageMesh,
  {opacity = 1, replacesPixels = false} = {},
): void {
  const image = decodeImage(skia, bytes);
  const width = image.width();
  const height = image.height();
  const tilePoints: SkPoint[] = [];
  const imagePoints: SkPoint[] = [];
  for (let row = 0; row <= mesh.rowCount; row++) {
    for (let column = 0; column <= mesh.columnCount; column++) {
      const vertex = mesh.getVertex(
        column / mesh.columnCount,
        row / mesh.rowCount,
      );
      tilePoints.push(vertex.tile);
      imagePoints.push({x: vertex.image.x * width, y: vertex.image.y * height});
    }
  }
  const vertices = skia.MakeVertices(
    MODE_TRIANGLES,
    tilePoints,
    imagePoints,
    undefined,
    listTriangleIndexes(mesh),
  );
  const shader = image.makeShaderOptions(
    TILE_MODE_CLAMP,
    TILE_MODE_CLAMP,
    FILTER_LINEAR,
    MIPMAP_LINEAR,
  );
  const paint = skia.Paint();
  paint.setShader(shader);
  paint.setAlphaf(opacity);
  if (replacesPixels) {
    paint.setBlendMode(BLEND_SOURCE);
  }
  canvas.drawVertices(vertices, BLEND_SOURCE, paint);
  [paint, shader, vertices, image].forEach(object => object.dispose());
}
