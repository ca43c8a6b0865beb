import {useAtomValue, useSetAtom} from 'jotai';

import {trackProgressAtom} from '@/atoms/track';
import {FloatingChip} from '@/components/buttons/FloatingChip';
import {useUnits} from '@/hooks/useUnits';
import type {TrackRecording} from '@/models/track';

import {useRecordingStatus} from '../../hooks/useRecordingStatus';
import {useTrackTime} from '../../hooks/useTrackTime';
import {useMapState} from '../../mapState';

/** Shows that a track is being recorded while its panel is closed. */
export function TrackChip({recording}: {recording: TrackRecording}) {
  const setPanel = useSetAtom(useMapState().panelAtom);
  const distanceM = useAtomValue(trackProgressAtom)?.distanceM ?? 0;
  const time = useTrackTime(recording);
  const {formatLength} = useUnits();
  const {icon, color, status} = useRecordingStatus(recording);
  return (
    <FloatingChip
      text={[status, time, formatLength(distanceM, 0)].join(' · ')}
      label={status}
      icon={icon}
      color={color}
      onPress={() => setPanel({type: 'track'})}
    />
  );
}
