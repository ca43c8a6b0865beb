import type {Skia} from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

/** Offscreen drawing for code that also runs without React Native. */
export interface GraphicsService {
  loadSkia(): Promise<SkiaApi>;
  /**
   * Runs `worklet` on another thread, for Skia calls that would block the JavaScript thread.
   * Skia objects are passed and returned by reference, other values as copies.
   */
  runInBackground<Arguments extends unknown[], Result>(
    worklet: (...parameters: Arguments) => Result,
    ...parameters: Arguments
  ): Promise<Result>;
}
