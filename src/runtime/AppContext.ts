import type {createStore} from 'jotai/vanilla';

import type {AppDatabase} from '@/database/AppDatabase';
import type {DeviceServices} from '@/services/DeviceServices';

export type AtomStore = ReturnType<typeof createStore>;

/** What importing, exporting and archiving need. Command-line scripts provide it without a device. */
export interface StorageContext {
  database: AppDatabase;
  services: Pick<DeviceServices, 'sqlite' | 'files' | 'zip' | 'graphics'>;
}

export interface AppContext extends StorageContext {
  services: DeviceServices;
  store: AtomStore;
}

/** Long-lived work that belongs to no screen. */
export interface Controller {
  start(): Promise<void>;
  /** Releases timers, connections and open files. */
  stop(): Promise<void>;
}
