import type {AlphaType, ColorType, SkImage} from '@shopify/react-native-skia';

import type {SkiaApi} from '@/services/GraphicsService';

const UNPREMULTIPLIED: AlphaType.Unpremul = 3;
const RGBA: ColorType.RGBA_8888 = 4;

/** `getColor` returns red, green, blue and optionally alpha, each from 0 to 255. */
export function createPixelImage(
  skia: SkiaApi,
  width: number,
  height: number,
  getColor: (x: number, y: number) => number[],
): SkImage {
  const pixels = new Uint8ClampedArray(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const color = getColor(x, y);
      const offset = (y * width + x) * 4;
      pixels[offset] = color[0];
      pixels[offset + 1] = color[1];
      pixels[offset + 2] = color[2];
      pixels[offset + 3] = color.length > 3 ? color[3] : 255;
    }
  }
  return skia.Image.MakeImage(
    {width, height, alphaType: UNPREMULTIPLIED, colorType: RGBA},
    skia.Data.fromBytes(new Uint8Array(pixels.buffer)),
    width * 4,
  )!;
}
