import type {
  SkCanvas,
  SkImage,
  SkRect,
  SkSurface,
} from '@shopify/react-native-skia';

import {colors} from '@/constants/theme';
import type {SkiaApi} from '@/services/GraphicsService';
import {FILTER_LINEAR, MIPMAP_NONE} from '@/services/skiaConstants';
import {createSurface} from '@/tiles/warpImages';

import type {Size} from '../camera';
import type {Painter} from './Painter';

/** Returns a transparent CPU surface whose canvas takes points. The caller disposes of it. */
export function createScaledSurface(
  skia: SkiaApi,
  {width, height}: Size,
  pixelsPerPoint: number,
): SkSurface {
  const surface = createSurface(
    skia,
    Math.round(width * pixelsPerPoint),
    Math.round(height * pixelsPerPoint),
  );
  surface.getCanvas().scale(pixelsPerPoint, pixelsPerPoint);
  return surface;
}

/** The edges are not anti-aliased, so neighbouring tiles leave no seam. */
export function drawImageInRect(
  canvas: SkCanvas,
  painter: Painter,
  image: SkImage,
  rect: SkRect,
): void {
  const source = {x: 0, y: 0, width: image.width(), height: image.height()};
  canvas.drawImageRectOptions(
    image,
    source,
    rect,
    FILTER_LINEAR,
    MIPMAP_NONE,
    painter.getPaint({color: colors.black, hasHardEdges: true}),
  );
}
