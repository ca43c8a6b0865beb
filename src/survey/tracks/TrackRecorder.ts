import pLimit from 'p-limit';

import {errorToastAtom} from '@/atoms/toast';
import {trackProgressAtom, trackRecordingAtom} from '@/atoms/track';
import {
  insertTrackPoints,
  readTrackPoints,
  trackRecordingTable,
} from '@/database/tracks';
import type {GnssController} from '@/gnss/GnssController';
import {createId} from '@/models/id';
import type {MeasuredPosition} from '@/models/observation';
import type {TrackInterval, TrackPoint, TrackRecording} from '@/models/track';
import type {AppContext, Controller} from '@/runtime/AppContext';
import type {BackgroundWork} from '@/runtime/BackgroundWork';

import {saveTrack} from './saveTrack';
import {addTrackPoint, EMPTY_PROGRESS} from './trackProgress';
import {TrackSampler} from './TrackSampler';

// After a longer interruption the user has probably left the site, so the track comes back paused.
const MAX_AUTO_RESUME_AGE_MS = 3_600_000;

export function computeElapsedMs(
  {elapsedMs, updatedAt, isPaused}: TrackRecording,
  now: number,
): number {
  return isPaused ? elapsedMs : elapsedMs + Math.max(now - updatedAt, 0);
}

/** Records one track at a time, and stores each point as it arrives. */
export class TrackRecorder implements Controller {
  private readonly sampler = new TrackSampler();
  private readonly enqueue = pLimit(1);
  /** Points whose write is pending or has failed. The next write includes them. */
  private unsavedPoints: TrackPoint[] = [];
  private unsubscribeFromDatabase?: () => void;
  private unsubscribeFromGnss?: () => void;

  constructor(
    private readonly context: AppContext,
    private readonly gnss: Pick<
      GnssController,
      'subscribe' | 'setActiveProject'
    >,
    private readonly backgroundWork: BackgroundWork,
  ) {}

  async start(): Promise<void> {
    await this.recoverRecording();
    this.unsubscribeFromDatabase = this.context.database.subscribe(changes => {
      if (changes.some(change => change.table === 'projects')) {
        this.enqueue(() => this.clearIfProjectDeleted()).catch(error =>
          this.reportError(error),
        );
      }
    });
  }

  async stop(): Promise<void> {
    this.unsubscribeFromDatabase?.();
    this.unsubscribeFromGnss?.();
    await this.enqueue(() => this.backgroundWork.setNeeded('track', false));
  }

  startTrack(projectId: string, interval: TrackInterval): Promise<void> {
    return this.enqueue(async () => {
      if (this.getRecording()) {
        return;
      }
      const now = Date.now();
      const recording = {
        id: createId(),
        projectId,
        startedAt: now,
        updatedAt: now,
        elapsedMs: 0,
        isPaused: false,
        interval,
      };
      await this.context.database.write(transaction =>
        trackRecordingTable.insert(transaction, recording),
      );
      this.context.store.set(trackProgressAtom, EMPTY_PROGRESS);
      this.context.store.set(trackRecordingAtom, recording);
      await this.updateSubscriptions();
    });
  }

  async setPaused(isPaused: boolean): Promise<void> {
    this.unsavedPoints.push(...this.sampler.endSegment());
    this.updateRecording({isPaused});
    await this.updateSubscriptions();
    await this.storeProgress();
  }

  /** Stores the track as a feature. After a failure the recording is still there, paused. */
  async finishTrack(name: string): Promise<void> {
    await this.setPaused(true);
    await this.enqueue(async () => {
      const recording = this.getRecording();
      if (recording) {
        await this.context.database.write(transaction =>
          saveTrack(transaction, recording, name),
        );
        await this.clearRecording();
      }
    });
  }

  discardTrack(): Promise<void> {
    return this.enqueue(async () => {
      const recording = this.getRecording();
      if (recording) {
        await this.context.database.write(transaction =>
          trackRecordingTable.delete(transaction, recording.id),
        );
        await this.clearRecording();
      }
    });
  }

  private getRecording(): TrackRecording | null {
    return this.context.store.get(trackRecordingAtom);
  }

  private updateRecording(changes: Partial<TrackRecording>): void {
    const recording = this.getRecording();
    const now = Date.now();
    this.context.store.set(
      trackRecordingAtom,
      recording && {
        ...recording,
        elapsedMs: computeElapsedMs(recording, now),
        updatedAt: now,
        ...changes,
      },
    );
  }

  private handleEpoch(epoch: MeasuredPosition): void {
    const recording = this.getRecording();
    if (!recording || recording.isPaused) {
      return;
    }
    const points = this.sampler.addEpoch(epoch, recording.interval);
    if (points.length > 0) {
      this.unsavedPoints.push(...points);
      this.updateRecording({});
      this.storeProgress().catch(error => this.reportError(error));
    }
  }

  /** The progress that the user sees counts only stored points. */
  private storeProgress(): Promise<void> {
    return this.enqueue(async () => {
      const recording = this.getRecording();
      const points = [...this.unsavedPoints];
      if (recording) {
        await this.context.database.write(async transaction => {
          // The row is gone when the project's deletion was queued before this write.
          if (await trackRecordingTable.find(transaction, recording.id)) {
            await insertTrackPoints(transaction, recording.id, points);
            await trackRecordingTable.update(transaction, recording);
          }
        });
        this.unsavedPoints.splice(0, points.length);
        this.context.store.set(
          trackProgressAtom,
          progress => progress && points.reduce(addTrackPoint, progress),
        );
      }
    });
  }

  private async recoverRecording(): Promise<void> {
    const {database, store} = this.context;
    const [recording] = await trackRecordingTable.select(database);
    if (!recording) {
      return;
    }
    let progress = EMPTY_PROGRESS;
    await readTrackPoints(database, recording.id, point => {
      progress = addTrackPoint(progress, point);
    });
    const now = Date.now();
    const isPaused =
      recording.isPaused || now - recording.updatedAt > MAX_AUTO_RESUME_AGE_MS;
    if (!isPaused) {
      // No receiver runs before a project is active.
      await this.gnss.setActiveProject(recording.projectId);
    }
    store.set(trackProgressAtom, progress);
    store.set(trackRecordingAtom, {...recording, isPaused, updatedAt: now});
    await this.updateSubscriptions();
  }

  private async clearIfProjectDeleted(): Promise<void> {
    const id = this.getRecording()?.id;
    if (id && !(await trackRecordingTable.find(this.context.database, id))) {
      await this.clearRecording();
    }
  }

  private clearRecording(): Promise<void> {
    this.sampler.endSegment();
    this.unsavedPoints = [];
    this.context.store.set(trackRecordingAtom, null);
    this.context.store.set(trackProgressAtom, null);
    return this.updateSubscriptions();
  }

  /** The receiver and the background service run only while recording. Without the service it records while the screen is on. */
  private updateSubscriptions(): Promise<void> {
    const recording = this.getRecording();
    const isRecording = recording?.isPaused === false;
    this.unsubscribeFromGnss?.();
    this.unsubscribeFromGnss = isRecording
      ? this.gnss.subscribe(
          epoch => this.handleEpoch(epoch),
          recording.projectId,
        )
      : undefined;
    return this.backgroundWork
      .setNeeded('track', isRecording)
      .catch(error => this.reportError(error));
  }

  private reportError(error: unknown): void {
    this.context.store.set(errorToastAtom, error);
  }
}
