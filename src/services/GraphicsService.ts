import type {Skia} from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

/** Offscreen drawing for code that also runs without React Native. */
export interface GraphicsService {
  loadSkia(): Promise<SkiaApi>;
}
