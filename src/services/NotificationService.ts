export interface LocalNotification {
  /** A notification replaces an earlier one with the same ID. */
  id: string;
  title: string;
  body: string;
  /** The name of its category in Android's notification settings. */
  channelName: string;
}

export interface NotificationService {
  /** False while the screen is off or another app is in front. */
  isAppVisible(): boolean;
  /** Shows the notification with the system's sound and vibration. */
  show(notification: LocalNotification): Promise<void>;
}
