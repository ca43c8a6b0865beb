import type {LucideIcon} from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pause from 'lucide-react-native/icons/pause';
import {useTranslation} from 'react-i18next';

import {colors} from '@/constants/theme';
import type {TrackRecording} from '@/models/track';

export function useRecordingStatus({isPaused}: TrackRecording): {
  status: string;
  icon: LucideIcon;
  color: string;
} {
  const {t} = useTranslation('track');
  return isPaused
    ? {status: t('paused'), icon: Pause, color: colors.warning}
    : {status: t('recording'), icon: CircleDot, color: colors.danger};
}
