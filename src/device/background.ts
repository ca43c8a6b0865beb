import type {NativeEventSubscription} from 'react-native';
import {AppState, Platform} from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';

import {colors} from '@/constants/theme';
import {UserError} from '@/models/UserError';
import type {BackgroundService} from '@/services/BackgroundService';

import NativeWakeLock from '../../specs/NativeWakeLock';
import {createPermissionService} from './permissions';

const NOTIFICATION_ID = 'background';

/** Android 14 ends the process when a service declares a type whose permission is not granted. */
async function listPermittedTypes(): Promise<AndroidForegroundServiceType[]> {
  const permissions = createPermissionService();
  const types: AndroidForegroundServiceType[] = [];
  if ((await permissions.check('location')) === 'granted') {
    types.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION);
  }
  if ((await permissions.check('bluetooth')) === 'granted') {
    types.push(
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
    );
  }
  return types;
}

/** Starts the service or updates its types. Does nothing while the app is hidden, when Android forbids both. */
async function showServiceNotification(
  title: string,
  body: string,
): Promise<void> {
  const foregroundServiceTypes = await listPermittedTypes();
  if (foregroundServiceTypes.length === 0) {
    throw new UserError('track:errors.backgroundPermission');
  }
  const channelId = await notifee.createChannel({
    id: NOTIFICATION_ID,
    name: title,
    importance: AndroidImportance.LOW,
  });
  if (AppState.currentState !== 'active') {
    return;
  }
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes,
      ongoing: true,
      smallIcon: 'ic_notification',
      color: colors.brand,
      pressAction: {id: 'default'},
    },
  });
}

/** The service runs a headless task, and React Native keeps JavaScript timers running while that task is pending. */
function createAndroidBackgroundService(): BackgroundService {
  let headlessTask = Promise.resolve();
  let finishHeadlessTask = () => {};
  let appStateSubscription: NativeEventSubscription | undefined;
  notifee.registerForegroundService(() => headlessTask);
  return {
    async start({title, body}) {
      headlessTask = new Promise(resolve => {
        finishHeadlessTask = resolve;
      });
      await showServiceNotification(title, body);
      NativeWakeLock?.acquire();
      // A permission prompt also ends with this event, so a new permission adds its type.
      appStateSubscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          showServiceNotification(title, body).catch(console.warn);
        }
      });
    },
    async stop() {
      appStateSubscription?.remove();
      NativeWakeLock?.release();
      await notifee.stopForegroundService();
      finishHeadlessTask();
    },
  };
}

export function createBackgroundService(): BackgroundService {
  // iOS has no service to start: the location and Bluetooth background modes keep the process running.
  return Platform.OS === 'android'
    ? createAndroidBackgroundService()
    : {start: async () => {}, stop: async () => {}};
}
