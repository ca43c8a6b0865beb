import {Skia} from '@shopify/react-native-skia';
import type {WorkletRuntime} from 'react-native-worklets';
import {createWorkletRuntime, runOnRuntimeAsync} from 'react-native-worklets';

import type {GraphicsService} from '@/services/GraphicsService';

export function createGraphicsService(): GraphicsService {
  let runtime: WorkletRuntime | undefined;
  return {
    loadSkia: async () => Skia,
    runInBackground(worklet, ...parameters) {
      runtime ??= createWorkletRuntime({name: 'graphics'});
      return runOnRuntimeAsync(runtime, worklet, ...parameters);
    },
  };
}
