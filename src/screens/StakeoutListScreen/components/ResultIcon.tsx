import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {colors} from '@/constants/theme';
import type {StakedResult} from '@/survey/stakeout/stakedResult';

/** An undefined result is a target that is not staked yet. */
export function ResultIcon({result}: {result: StakedResult | undefined}) {
  if (!result) {
    return <CircleDashed size={24} color={colors.inputBorder} />;
  }
  return result.isWithinTolerance ? (
    <CircleCheck size={24} color={colors.success} />
  ) : (
    <TriangleAlert size={24} color={colors.warning} />
  );
}
