import type {Camera} from './camera';

const NOTIFY_INTERVAL_MS = 50;
const SETTLE_DELAY_MS = 150;

type CameraListener = (camera: Camera, isSettled: boolean) => void;

/** The JavaScript thread's copy of the camera, which the UI thread owns. It throttles the changes. */
export class CameraTracker {
  camera: Camera | null = null;
  private readonly listeners = new Set<CameraListener>();
  private settleTimer: ReturnType<typeof setTimeout> | undefined;
  private lastNotifyTime = 0;

  readonly update = (camera: Camera): void => {
    if (JSON.stringify(camera) === JSON.stringify(this.camera)) {
      return;
    }
    this.camera = camera;
    clearTimeout(this.settleTimer);
    this.settleTimer = setTimeout(() => {
      this.settleTimer = undefined;
      this.notify(camera, true);
    }, SETTLE_DELAY_MS);
    if (Date.now() - this.lastNotifyTime >= NOTIFY_INTERVAL_MS) {
      this.notify(camera, false);
    }
  };

  /** Calls `listener` at once if there is a camera. Returns the unsubscribe function. */
  subscribe(listener: CameraListener): () => void {
    this.listeners.add(listener);
    if (this.camera) {
      listener(this.camera, this.settleTimer === undefined);
    }
    return () => this.listeners.delete(listener);
  }

  private notify(camera: Camera, isSettled: boolean): void {
    this.lastNotifyTime = Date.now();
    this.listeners.forEach(listener => listener(camera, isSettled));
  }
}
