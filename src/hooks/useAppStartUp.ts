import {useCallback, useEffect, useState} from 'react';

import type {AppRuntime} from '@/runtime/AppRuntime';
import {getRuntime, stopRuntime} from '@/runtime/runningApp';
import type {DeviceServices} from '@/services/DeviceServices';

type StartUp =
  | {status: 'starting'}
  | {status: 'failed'; error: unknown}
  | {status: 'running'; runtime: AppRuntime};

/** Stops the controllers, closes the database and starts the app again. */
export type RestartApp = () => Promise<void>;

export function useAppStartUp(services: DeviceServices): {
  startUp: StartUp;
  restart: RestartApp;
} {
  const [startUp, setStartUp] = useState<StartUp>({status: 'starting'});

  const start = useCallback(async () => {
    try {
      setStartUp({status: 'running', runtime: await getRuntime(services)});
    } catch (error) {
      setStartUp({status: 'failed', error});
    }
  }, [services]);

  const restart = useCallback(async () => {
    setStartUp({status: 'starting'});
    await stopRuntime(services);
    await start();
  }, [services, start]);

  useEffect(() => {
    void start();
  }, [start]);

  return {startUp, restart};
}
