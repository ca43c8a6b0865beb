import {useCallback, useEffect, useRef, useState} from 'react';

import {applyLanguage} from '@/locales/applyLanguage';
import {initializeTranslations} from '@/locales/translations';
import type {AppRuntime} from '@/runtime/AppRuntime';
import {startAppRuntime} from '@/runtime/AppRuntime';
import type {DeviceServices} from '@/services/DeviceServices';

type StartUp =
  | {status: 'starting'}
  | {status: 'failed'; error: unknown}
  | {status: 'running'; runtime: AppRuntime};

/** Stops the controllers, closes the database and starts the app again. */
export type RestartApp = () => Promise<void>;

// Android recreates the root component while a track keeps the process alive, so the runtime outlives it.
const runtimesByServices = new WeakMap<DeviceServices, Promise<AppRuntime>>();

// The chosen language is in the database, so the recovery screen uses the device's.
async function startApp(services: DeviceServices): Promise<AppRuntime> {
  await initializeTranslations();
  return startAppRuntime(services).catch(async error => {
    await applyLanguage(services.locale, null);
    throw error;
  });
}

function getRuntime(services: DeviceServices): Promise<AppRuntime> {
  const runtime = runtimesByServices.get(services) ?? startApp(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}

export function useAppStartUp(services: DeviceServices): {
  startUp: StartUp;
  restart: RestartApp;
} {
  const [startUp, setStartUp] = useState<StartUp>({status: 'starting'});
  const runtimeRef = useRef<AppRuntime | null>(null);

  const start = useCallback(async () => {
    try {
      runtimeRef.current = await getRuntime(services);
      setStartUp({status: 'running', runtime: runtimeRef.current});
    } catch (error) {
      setStartUp({status: 'failed', error});
    }
  }, [services]);

  const restart = useCallback(async () => {
    setStartUp({status: 'starting'});
    await runtimeRef.current?.stop();
    await runtimeRef.current?.database.close();
    runtimeRef.current = null;
    runtimesByServices.delete(services);
    await start();
  }, [services, start]);

  useEffect(() => {
    void start();
  }, [start]);

  return {startUp, restart};
}
