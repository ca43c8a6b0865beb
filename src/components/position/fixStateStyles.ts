import type {LucideIcon} from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Unplug from 'lucide-react-native/icons/unplug';

import type {Tone} from '@/components/feedback/tones';
import {colors} from '@/constants/theme';
import type {FixState} from '@/models/fix';

export const FIX_STATE_STYLES: Record<
  FixState,
  {icon: LucideIcon; color: string; tone: Tone}
> = {
  fixed: {icon: CircleCheck, color: colors.fixFixed, tone: 'success'},
  float: {icon: CircleDashed, color: colors.fixFloat, tone: 'warning'},
  dgps: {icon: CircleDot, color: colors.fixDgps, tone: 'info'},
  single: {icon: LocateFixed, color: colors.fixSingle, tone: 'neutral'},
  searching: {icon: Locate, color: colors.fixSingle, tone: 'neutral'},
  none: {icon: CircleSlash, color: colors.fixNone, tone: 'danger'},
  noData: {icon: Unplug, color: colors.fixNone, tone: 'danger'},
  locationDenied: {icon: LocateOff, color: colors.fixNone, tone: 'danger'},
  locationOff: {icon: LocateOff, color: colors.fixNone, tone: 'danger'},
};
