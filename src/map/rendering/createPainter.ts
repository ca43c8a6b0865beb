import type {SkData} from '@shopify/react-native-skia';

import {fonts} from '@/constants/theme';
import type {SkiaApi} from '@/services/GraphicsService';

import {Painter} from './Painter';

/** `labelFontData` is the font file of `fonts.bold`. */
export function createPainter(skia: SkiaApi, labelFontData: SkData): Painter {
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(labelFontData);
  if (!typeface) {
    throw new Error(`The font file of ${fonts.bold} cannot be read`);
  }
  const fontProvider = skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, fonts.bold);
  return new Painter(skia, fontProvider);
}
