import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type {KeepAwakeService} from '@/services/KeepAwakeService';

export function createKeepAwakeService(): KeepAwakeService {
  return {
    setScreenAwake: isAwake =>
      isAwake ? activateKeepAwake() : deactivateKeepAwake(),
  };
}
