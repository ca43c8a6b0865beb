import {useAtomValue, useSetAtom} from 'jotai';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pause from 'lucide-react-native/icons/pause';
import {useTranslation} from 'react-i18next';

import {trackProgressAtom} from '@/atoms/track';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {useUnits} from '@/hooks/useUnits';
import type {TrackRecording} from '@/models/track';

import {useTrackTime} from '../../hooks/useTrackTime';
import {useMapState} from '../../mapState';
import {FloatingChip} from '../FloatingChip';

/** Shows that a track is being recorded while its panel is closed. */
export function TrackChip({recording}: {recording: TrackRecording}) {
  const {t} = useTranslation('track');
  const setPanel = useSetAtom(useMapState().panelAtom);
  const distanceM = useAtomValue(trackProgressAtom)?.distanceM ?? 0;
  const time = useTrackTime(recording);
  const {formatLength} = useUnits();
  const [Icon, color, status] = recording.isPaused
    ? [Pause, colors.warning, t('paused')]
    : [CircleDot, colors.danger, t('recording')];
  return (
    <FloatingChip label={status} onPress={() => setPanel({type: 'track'})}>
      <Icon size={18} color={color} />
      <Text className="font-bold text-small" style={{color}}>
        {status}
      </Text>
      <Text numberOfLines={1} className="shrink font-semibold text-small">
        {[time, formatLength(distanceM, 0)].join(' · ')}
      </Text>
    </FloatingChip>
  );
}
