import {createStore} from 'jotai/vanilla';

import {
  purgeExpiredDeletions,
  recoverInterruptedRestore,
} from '@/archive/startUp';
import {isOnlineAtom} from '@/atoms/network';
import {openDatabase} from '@/database/openDatabase';
import {purgeStagedLayers} from '@/formats/import/purgeStagedLayers';
import {registerShiftGrids} from '@/geodesy/shiftGrids';
import {GnssController} from '@/gnss/GnssController';
import type {DeviceServices} from '@/services/DeviceServices';
import {ProximityMonitor} from '@/survey/alerts/ProximityMonitor';
import {TrackRecorder} from '@/survey/tracks/TrackRecorder';
import {TileManager} from '@/tiles/TileManager';

import type {AppContext} from './AppContext';
import {BackgroundWork} from './BackgroundWork';
import {
  getDatabasePath,
  getDataDirectory,
  removeTemporaryFiles,
} from './storagePaths';

export interface AppRuntime extends AppContext {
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
  const controllers = [gnss, tiles, tracks, alerts];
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
  return {...context, gnss, tiles, tracks, alerts, stop};
}

/** Finishes interrupted work, opens the database and starts the long-lived controllers. */
export async function startAppRuntime(
  services: DeviceServices,
): Promise<AppRuntime> {
  const {files, sqlite} = services;
  await recoverInterruptedRestore(files);
  await removeTemporaryFiles(files);
  await files.makeDirectory(getDataDirectory(files));
  const database = await openDatabase(sqlite, getDatabasePath(files));
  try {
    const context = {services, database, store: createStore()};
    await purgeStagedLayers(context);
    await purgeExpiredDeletions(context);
    await registerShiftGrids(context);
    return await startControllers(context);
  } catch (error) {
    await database.close();
    throw error;
  }
}
