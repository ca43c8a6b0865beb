import type {Camera} from './camera';

const NOTIFY_INTERVAL_MS = 50;

type CameraListener = (camera: Camera, isSettled: boolean) => void;

/** The JavaScript thread's copy of the camera, which the UI thread owns. It throttles the changes. */
export class CameraTracker {
  camera: Camera | null = null;
  private readonly listeners = new Set<CameraListener>();
  private timer: ReturnType<typeof setTimeout> | null = null;
  private hasChanged = false;

  readonly update = (camera: Camera): void => {
    this.camera = camera;
    this.hasChanged = true;
    if (this.timer === null) {
      this.notify();
    }
  };

  /** Calls `listener` at once if there is a camera. Returns the unsubscribe function. */
  subscribe(listener: CameraListener): () => void {
    this.listeners.add(listener);
    if (this.camera) {
      listener(this.camera, this.timer === null);
    }
    return () => this.listeners.delete(listener);
  }

  /** The camera has settled once a whole interval has passed without a change. */
  private notify(): void {
    const {camera, hasChanged} = this;
    this.hasChanged = false;
    this.timer = hasChanged
      ? setTimeout(() => this.notify(), NOTIFY_INTERVAL_MS)
      : null;
    if (camera) {
      this.listeners.forEach(listener => listener(camera, !hasChanged));
    }
  }
}
