import type {DatabaseChange} from '@/database/AppDatabase';
import {CancellationError} from '@/models/task';
import {containsBox, intersectsBox, projectBounds} from '@/models/webMercator';

import type {Viewport} from '../camera';
import type {Frame} from './frame';
import {createFrame, listWorldCopies} from './frame';
import type {LayerRequest} from './prepareLayer';
import type {LayerPicture, RenderContext} from './recordLayer';
import {recordLayer} from './recordLayer';

/** Layers are recorded this far beyond the screen, and again when less than the minimum is left. */
const MARGIN_PT = 128;
const MIN_MARGIN_PT = 24;
const MAX_ZOOM_DRIFT_MOVING = 0.5;
const MAX_ZOOM_DRIFT_SETTLED = 0.001;
/** A recording is abandoned when the map has zoomed this far from it. */
const MAX_ZOOM_DRIFT_RECORDING = 1.5;

interface Entry {
  request: LayerRequest;
  /** The frame of the newest recording, finished or not; null when that one is outdated. */
  frame: Frame | null;
  /** It stays on screen, even when outdated, until its successor is ready. */
  current: LayerPicture | null;
}

/** Keeps one picture of each feature layer, and records it again when the view or the data leave it behind. */
export class LayerPictureCache {
  private entries = new Map<string, Entry>();
  private viewport: Viewport | null = null;
  private isSettled = true;
  private recording: {entry: Entry; controller: AbortController} | null = null;
  private isRefreshing = false;

  constructor(
    private readonly context: RenderContext,
    /** Called after each layer, and once more when the cache is idle again. */
    private readonly onChange: () => void,
    private readonly onError: (error: unknown) => void,
  ) {}

  getPicture(layerId: string): LayerPicture | null {
    return this.entries.get(layerId)?.current ?? null;
  }

  /** False while a layer is being recorded. */
  isIdle(): boolean {
    return !this.isRefreshing;
  }

  /** `requests` are top first. */
  setLayers(requests: LayerRequest[]): void {
    const previousEntries = this.entries;
    const hasSameLayers =
      [...previousEntries.keys()].join() ===
      requests.map(request => request.layer.id).join();
    this.entries = new Map();
    for (const request of requests) {
      const entry = previousEntries.get(request.layer.id) ?? {
        request,
        frame: null,
        current: null,
      };
      const mayGainSymbols =
        !hasSameLayers && entry.current?.exceedsSymbolLimit;
      if (
        mayGainSymbols ||
        JSON.stringify(entry.request) !== JSON.stringify(request)
      ) {
        entry.request = request;
        entry.frame = null;
      }
      previousEntries.delete(request.layer.id);
      this.entries.set(request.layer.id, entry);
    }
    previousEntries.forEach(entry => {
      entry.current?.picture.dispose();
      if (entry === this.recording?.entry) {
        this.recording.controller.abort();
      }
    });
    void this.refresh();
  }

  setViewport(viewport: Viewport, isSettled: boolean): void {
    this.viewport = viewport;
    this.isSettled = isSettled;
    const recordedZoom = this.recording?.entry.frame?.zoom ?? viewport.zoom;
    if (Math.abs(recordedZoom - viewport.zoom) > MAX_ZOOM_DRIFT_RECORDING) {
      this.recording?.controller.abort();
    }
    void this.refresh();
  }

  /** Starts no recording until the next `setViewport`. */
  pause(): void {
    this.viewport = null;
  }

  /** A change outside a layer's frame costs nothing. */
  invalidate(changes: DatabaseChange[]): void {
    for (const {table, layerId, bounds} of changes) {
      this.entries.forEach((entry, id) => {
        const isSameLayer = table === 'features' && (layerId ?? id) === id;
        const copies =
          isSameLayer && entry.frame ? listWorldCopies(entry.frame) : [];
        if (
          copies.some(
            copy => !bounds || intersectsBox(copy.box, projectBounds(bounds)),
          )
        ) {
          entry.frame = null;
        }
      });
    }
    void this.refresh();
  }

  dispose(): void {
    this.setLayers([]);
  }

  private isOutdated({frame}: Entry, viewport: Viewport): boolean {
    const maxZoomDrift = this.isSettled
      ? MAX_ZOOM_DRIFT_SETTLED
      : MAX_ZOOM_DRIFT_MOVING;
    return (
      frame === null ||
      Math.abs(frame.zoom - viewport.zoom) > maxZoomDrift ||
      !containsBox(frame.box, createFrame(viewport, MIN_MARGIN_PT).box)
    );
  }

  private async refresh(): Promise<void> {
    if (this.isRefreshing) {
      return;
    }
    this.isRefreshing = true;
    let hasChanged = false;
    let hasRecorded = true;
    while (hasRecorded) {
      hasRecorded = false;
      const picturesAbove: LayerPicture[] = [];
      // Each pass visits every layer, so none starves while the map keeps moving.
      for (const layerId of [...this.entries.keys()]) {
        const entry = this.entries.get(layerId);
        if (entry && this.viewport && this.isOutdated(entry, this.viewport)) {
          await this.recordEntry(
            entry,
            createFrame(this.viewport, MARGIN_PT),
            picturesAbove,
          );
          hasRecorded = true;
          hasChanged = true;
        }
        if (entry?.current) {
          picturesAbove.push(entry.current);
        }
      }
    }
    this.isRefreshing = false;
    if (hasChanged) {
      this.onChange();
    }
  }

  private async recordEntry(
    entry: Entry,
    frame: Frame,
    picturesAbove: LayerPicture[],
  ): Promise<void> {
    const controller = new AbortController();
    this.recording = {entry, controller};
    entry.frame = frame;
    try {
      const recorded = await recordLayer(
        this.context,
        entry.request,
        frame,
        picturesAbove,
        controller.signal,
      );
      if (this.entries.get(entry.request.layer.id) === entry) {
        entry.current?.picture.dispose();
        entry.current = recorded;
        this.onChange();
      } else {
        recorded.picture.dispose();
      }
    } catch (error) {
      if (error instanceof CancellationError) {
        entry.frame = null;
      } else {
        this.onError(error);
      }
    }
    this.recording = null;
  }
}
