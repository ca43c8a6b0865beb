export interface BackgroundService {
  /** Keeps JavaScript, timers and position updates running with the screen off. Takes effect once the app is visible. */
  start(notification: {title: string; body: string}): Promise<void>;
  stop(): Promise<void>;
}
