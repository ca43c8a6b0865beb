import {useNow} from '@/hooks/useNow';
import type {TrackRecording} from '@/models/track';
import {computeElapsedMs} from '@/survey/tracks/TrackRecorder';

import {formatDuration} from '../formatDuration';

/** Returns the recording time as `h:mm:ss`, and re-renders the caller each second. */
export function useTrackTime(recording: TrackRecording): string {
  return formatDuration(computeElapsedMs(recording, useNow(1000)));
}
