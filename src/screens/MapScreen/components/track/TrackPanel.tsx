import {useAtomValue} from 'jotai';

import {trackRecordingAtom} from '@/atoms/track';

import {NewTrackPanel} from './NewTrackPanel';
import {RecordingPanel} from './RecordingPanel';

export function TrackPanel() {
  const recording = useAtomValue(trackRecordingAtom);
  return recording ? (
    <RecordingPanel recording={recording} />
  ) : (
    <NewTrackPanel />
  );
}
