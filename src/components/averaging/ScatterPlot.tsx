import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import type {PlanOffset} from '@/gnss/averaging/SampleGroup';
import {useIsNarrow} from '@/hooks/useIsNarrow';
import {useIsTablet} from '@/hooks/useIsTablet';
import {useUnits} from '@/hooks/useUnits';

const SIZE = 148;
const NARROW_SIZE_PT = 116;
const TABLET_SIZE_PT = 260;
const RADIUS = 68;
const RING_RADII_M = [
  0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100,
];

/** The samples in plan around their mean, with north up. */
export function ScatterPlot({offsets}: {offsets: PlanOffset[]}) {
  const {t} = useTranslation('gnss');
  const {formatAccuracy} = useUnits();
  const phoneSizePt = useIsNarrow() ? NARROW_SIZE_PT : SIZE;
  const sizePt = useIsTablet() ? TABLET_SIZE_PT : phoneSizePt;
  const maxDistanceM = Math.max(
    0,
    ...offsets.map(({eastM, northM}) => Math.hypot(eastM, northM)),
  );
  const ringRadiusM =
    RING_RADII_M.find(radiusM => radiusM >= maxDistanceM) ?? maxDistanceM;
  const scale = RADIUS / ringRadiusM;
  // A zero-length segment with round caps draws a dot, so one path holds every sample.
  const dots = offsets
    .map(({eastM, northM}) => `M${eastM * scale} ${-northM * scale}h0.01`)
    .join('');
  const ringLabel = t('averaging.ring', {radius: formatAccuracy(ringRadiusM)});
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('averaging.scatterPlot')}, ${ringLabel}`}
      className="items-center">
      <Svg
        width={sizePt}
        height={sizePt}
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={RADIUS} fill={colors.page} stroke={colors.inputBorder} />
        <Circle r={RADIUS / 2} fill="none" stroke={colors.outline} />
        <Path
          d={`M${-RADIUS} 0H${RADIUS}M0 ${-RADIUS}V${RADIUS}`}
          stroke={colors.outline}
        />
        {dots !== '' && (
          <>
            <Path
              d={dots}
              stroke={colors.brand}
              strokeOpacity={0.7}
              strokeWidth={6}
              strokeLinecap="round"
            />
            <Circle
              r={5}
              fill={colors.accent}
              stroke={colors.white}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
      <Text
        maxFontSizeMultiplier={1.4}
        className="font-medium text-caption text-secondary">
        {ringLabel}
      </Text>
    </View>
  );
}
