import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** Keeps the CPU running with the screen off. Calls are not counted: one `release` ends it. */
  acquire(): void;
  release(): void;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('NativeWakeLock');
