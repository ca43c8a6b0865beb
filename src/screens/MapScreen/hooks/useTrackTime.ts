import {useNow} from '@/hooks/useNow';
import type {TrackRecording} from '@/models/track';
import {computeElapsedMs} from '@/survey/tracks/TrackRecorder';

export function formatDuration(durationMs: number): string {
  const secondCount = Math.floor(durationMs / 1000);
  const pad = (value: number) => String(value % 60).padStart(2, '0');
  return `${Math.floor(secondCount / 3600)}:${pad(Math.floor(secondCount / 60))}:${pad(secondCount)}`;
}

/** Returns the recording time as `h:mm:ss`, and re-renders the caller each second. */
export function useTrackTime(recording: TrackRecording): string {
  return formatDuration(computeElapsedMs(recording, useNow(1000)));
}
