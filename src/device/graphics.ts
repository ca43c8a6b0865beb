import {Skia} from '@shopify/react-native-skia';

import type {GraphicsService} from '@/services/GraphicsService';

export function createGraphicsService(): GraphicsService {
  return {loadSkia: async () => Skia};
}
