import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves null when the provider of the `content://` URI gives no name. */
  getDisplayName(uri: string): Promise<string | null>;
}

/** Null on iOS, where an incoming URL ends with the file's name. */
export default TurboModuleRegistry.get<Spec>('NativeContentUri');
