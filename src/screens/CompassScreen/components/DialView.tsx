import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path, Text as SvgText} from 'react-native-svg';

import {screenAxesAtom} from '@/atoms/compass';
import {Rotation} from '@/components/layout/Rotation';
import {SquareFrame} from '@/components/layout/SquareFrame';
import {NO_VALUE} from '@/constants/app';
import {colors, fonts} from '@/constants/theme';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import type {Feature} from '@/models/feature';
import {computeMagneticHeadingDeg} from '@/survey/compass/screenAxes';

import {useNorth} from '../hooks/useNorth';
import {useTargetCourse} from '../hooks/useTargetCourse';
import {DIAL_VIEW_BOX, DialFace} from './DialFace';

const INDEX_PATH = 'M0 -133 l-9 -16 h18 Z';

export function DialView({target}: {target: Feature | null}) {
  const {t} = useTranslation('compass');
  const {formatNumber} = useLocaleFormat();
  const {north, convertBearingDeg} = useNorth();
  const axes = useAtomValue(screenAxesAtom);
  const bearingDeg = useTargetCourse(target)?.magneticBearingDeg ?? null;
  const headingDeg = axes && convertBearingDeg(computeMagneticHeadingDeg(axes));
  const headingText =
    headingDeg === null
      ? NO_VALUE
      : `${formatNumber(Math.round(headingDeg) % 360)}°`;
  return (
    <View
      accessible
      role="group"
      aria-label={t(`headings.${north}`, {heading: headingText})}
      className="flex-1">
      <SquareFrame>
        <Rotation angleDeg={-(headingDeg ?? 0)}>
          <DialFace
            targetBearingDeg={
              bearingDeg === null ? null : convertBearingDeg(bearingDeg)
            }
          />
        </Rotation>
        <View className="absolute inset-0">
          <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
            <Path d={INDEX_PATH} fill={colors.ink} />
            <SvgText
              y={10}
              textAnchor="middle"
              fontFamily={fonts.bold}
              fontSize={30}
              fill={colors.ink}>
              {headingText}
            </SvgText>
          </Svg>
        </View>
      </SquareFrame>
    </View>
  );
}
