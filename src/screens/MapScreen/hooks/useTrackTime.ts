import {useNow} from '@/hooks/useNow';
import type {TrackRecording} from '@/models/track';
import {formatDuration} from '@/survey/formatDuration';
import {computeElapsedMs} from '@/survey/tracks/TrackRecorder';

/** Returns the recording time as text, and re-renders the caller each second. */
export function useTrackTime(recording: TrackRecording): string {
  return formatDuration(computeElapsedMs(recording, useNow(1000)));
}
