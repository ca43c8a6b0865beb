import {escapeText} from 'entities';
import {AppState, Platform} from 'react-native';
import notifee, {AndroidImportance} from 'react-native-notify-kit';

import {colors} from '@/constants/theme';
import type {NotificationService} from '@/services/NotificationService';

const CHANNEL_ID = 'alerts';
const VIBRATION_PATTERN_MS = [100, 400, 200, 400];

/** On Android the library reads a notification's text as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeText(text) : text;
}

export function createNotificationService(): NotificationService {
  // The library requires a handler. A press only opens the app, which is its default action.
  notifee.onBackgroundEvent(async () => {});
  return {
    isAppVisible: () => AppState.currentState === 'active',
    async show({id, title, body, channelName}) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
        vibrationPattern: VIBRATION_PATTERN_MS,
      });
      await notifee.displayNotification({
        id,
        title: encodeText(title),
        body: encodeText(body),
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: colors.brand,
        },
        ios: {sound: 'default'},
      });
    },
  };
}
