import {atom} from 'jotai/vanilla';

import type {TrackRecording} from '@/models/track';
import type {TrackProgress} from '@/survey/tracks/trackProgress';

export const trackRecordingAtom = atom<TrackRecording | null>(null);

/** Null while no track is recorded. */
export const trackProgressAtom = atom<TrackProgress | null>(null);
