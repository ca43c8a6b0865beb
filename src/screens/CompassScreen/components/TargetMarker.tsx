import {useAtomValue} from 'jotai';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {screenAxesAtom} from '@/atoms/compass';
import {Text} from '@/components/Text';
import {colors, shadows} from '@/constants/theme';
import {useUnits} from '@/hooks/useUnits';
import {clamp} from '@/models/clamp';
import type {Feature} from '@/models/feature';
import {projectTarget} from '@/survey/compass/projectTarget';

import {useTargetCourse} from '../hooks/useTargetCourse';

const EDGE_MARGIN = 36;

/** The label flips below the marker within this distance of the top edge. */
const LABEL_CLEARANCE = 100;
const LABEL_OFFSET = 62;
const LABEL_HALF_WIDTH = 88;

interface TargetMarkerProps {
  target: Feature;
  width: number;
  height: number;
  focalLength: number;
}

/** Positioned by transforms from the centre, which a right-to-left layout does not mirror. */
export function TargetMarker({target, ...view}: TargetMarkerProps) {
  const {t} = useTranslation(['compass', 'common']);
  const {formatLength} = useUnits();
  const axes = useAtomValue(screenAxesAtom);
  const course = useTargetCourse(target);
  if (!axes || !course || course.magneticBearingDeg === null) {
    return null;
  }
  const {x, y, edgeAngleDeg} = projectTarget(axes, course.magneticBearingDeg, {
    ...view,
    margin: EDGE_MARGIN,
  });
  const name = target.name || t('common:unnamedFeature');
  const translateX = x - view.width / 2;
  const translateY = y - view.height / 2;
  const labelLimitX = view.width / 2 - LABEL_HALF_WIDTH;
  const labelTransform = [
    {translateX: clamp(translateX, -labelLimitX, labelLimitX)},
    {translateY: translateY + (y < LABEL_CLEARANCE ? 1 : -1) * LABEL_OFFSET},
  ];
  const markerTransform = [
    {translateX},
    {translateY},
    {rotate: `${edgeAngleDeg ?? 0}deg`},
  ];
  const Icon = edgeAngleDeg === null ? Flag : ArrowUp;
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View
        accessible
        role="img"
        aria-label={edgeAngleDeg === null ? name : t('outOfView', {name})}
        className="absolute h-14 w-14 items-center justify-center rounded-full border-[3px] border-white bg-brand"
        style={[shadows.floating, {transform: markerTransform}]}>
        <Icon size={28} color={colors.white} />
      </View>
      <View
        className="absolute max-w-40 items-center rounded-input bg-white px-3 py-1"
        style={[shadows.floating, {transform: labelTransform}]}>
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="font-semibold text-small">
          {name}
        </Text>
        <Text maxFontSizeMultiplier={1.2} className="font-bold text-header">
          {formatLength(course.distanceM)}
        </Text>
      </View>
    </View>
  );
}
