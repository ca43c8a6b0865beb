import {Platform} from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';

import {colors} from '@/constants/theme';
import {UserError} from '@/models/UserError';
import type {BackgroundService} from '@/services/BackgroundService';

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

/** The service runs a headless task, and React Native keeps JavaScript timers running while that task is pending. */
function createAndroidBackgroundService(): BackgroundService {
  let headlessTask = Promise.resolve();
  let finishHeadlessTask = () => {};
  notifee.registerForegroundService(() => headlessTask);
  return {
    async start({title, body}) {
      const foregroundServiceTypes = await listPermittedTypes();
      if (foregroundServiceTypes.length === 0) {
        throw new UserError('track:errors.backgroundPermission');
      }
      const channelId = await notifee.createChannel({
        id: NOTIFICATION_ID,
        name: title,
        importance: AndroidImportance.LOW,
      });
      headlessTask = new Promise(resolve => {
        finishHeadlessTask = resolve;
      });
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
    },
    async stop() {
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
