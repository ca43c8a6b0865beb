import {applyLanguage} from '@/locales/applyLanguage';
import {initializeTranslations} from '@/locales/translations';
import type {DeviceServices} from '@/services/DeviceServices';

import type {AppRuntime} from './AppRuntime';
import {startAppRuntime} from './AppRuntime';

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

/** Starts the app at the first call. */
export function getRuntime(services: DeviceServices): Promise<AppRuntime> {
  const runtime = runtimesByServices.get(services) ?? startApp(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}

/** Stops the controllers and closes the database, so that the next `getRuntime` starts the app again. */
export async function stopRuntime(services: DeviceServices): Promise<void> {
  const [start] = await Promise.allSettled([runtimesByServices.get(services)]);
  if (start.status === 'fulfilled') {
    await start.value?.stop();
    await start.value?.database.close();
  }
  runtimesByServices.delete(services);
}
