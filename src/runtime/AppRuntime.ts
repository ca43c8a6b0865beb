import {createStore} from 'jotai/vanilla';

import {isOnlineAtom} from '@/atoms/network';
import {readSetting} from '@/database/settings';
import {GnssController} from '@/gnss/GnssController';
import {applyLanguage, LANGUAGE_SETTING} from '@/locales/applyLanguage';
import type {DeviceServices} from '@/services/DeviceServices';
import {ProximityMonitor} from '@/survey/alerts/ProximityMonitor';
import {TrackRecorder} from '@/survey/tracks/TrackRecorder';
import {TileManager} from '@/tiles/TileManager';

import type {AppContext} from './AppContext';
import {BackgroundWork} from './BackgroundWork';
import {openStorage} from './openStorage';
import {StorageCleaner} from './StorageCleaner';

export interface AppRuntime extends AppContext {
  backgroundWork: BackgroundWork;
  gnss: GnssController;
  tiles: TileManager;
  tracks: TrackRecorder;
  alerts: ProximityMonitor;
  /** Stops the controllers. The database stays open. */
  stop(): Promise<void>;
}

export async function startControllers(
  context: AppContext,
): Promise<AppRuntime> {
  const {services, store} = context;
  const backgroundWork = new BackgroundWork(services.background);
  const gnss = new GnssController(context, backgroundWork);
  const tiles = new TileManager(context);
  const tracks = new TrackRecorder(context, gnss, backgroundWork);
  const alerts = new ProximityMonitor(context, gnss, backgroundWork);
  const controllers = [
    gnss,
    tiles,
    tracks,
    alerts,
    new StorageCleaner(context),
  ];
  const stopWatchingNetwork = services.network.watchConnection(isOnline =>
    store.set(isOnlineAtom, isOnline),
  );
  for (const controller of controllers) {
    await controller.start();
  }
  const stop = async () => {
    stopWatchingNetwork();
    for (const controller of [...controllers].reverse()) {
      await controller.stop();
    }
  };
  return {...context, backgroundWork, gnss, tiles, tracks, alerts, stop};
}

export async function startAppRuntime(
  services: DeviceServices,
): Promise<AppRuntime> {
  const database = await openStorage(services);
  try {
    await applyLanguage(
      services.locale,
      await readSetting(database, LANGUAGE_SETTING),
    );
    return await startControllers({services, database, store: createStore()});
  } catch (error) {
    await database.close();
    throw error;
  }
}
