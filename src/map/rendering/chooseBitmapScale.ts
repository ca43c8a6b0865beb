import type {Size} from '../camera';

/** Dense layers are drawn without anti-aliasing, which shows at a lower density. */
const MIN_FULL_SCALE = 2;
const MAX_SIDE_PX = 4096;
const FULL_SCALE_BITMAP_COUNT = 4;

/**
 * Returns the pixels per point of a dense layer's bitmap. A layer under many dense ones gets
 * fewer, so that any number of bitmaps take less memory than twice `FULL_SCALE_BITMAP_COUNT` full ones.
 */
export function chooseBitmapScale(
  {width, height}: Size,
  pixelRatio: number,
  bitmapCountAbove: number,
): number {
  const fullScale = Math.min(
    Math.max(pixelRatio, MIN_FULL_SCALE),
    MAX_SIDE_PX / Math.max(width, height),
  );
  return (
    fullScale * Math.min(1, FULL_SCALE_BITMAP_COUNT / (bitmapCountAbove + 1))
  );
}
