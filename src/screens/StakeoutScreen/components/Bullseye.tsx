import {useState} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useUnits} from '@/hooks/useUnits';
import {chooseBullseyeRange} from '@/survey/stakeout/approach';
import type {Guidance} from '@/survey/stakeout/guidance';

import {DiagramFace, FACE_RADIUS} from './DiagramFace';

const POLE_RADIUS = 10;
const MIN_TOLERANCE_RADIUS = 6;
const ARROWHEAD_LENGTH = 18;
const CROSS_PATH = `M0 ${-FACE_RADIUS} V${FACE_RADIUS} M${-FACE_RADIUS} 0 H${FACE_RADIUS}`;

interface BullseyeProps {
  guidance: Guidance;
  accuracyM: number | null;
  toleranceM: number;
  isOnTarget: boolean;
  followsCompass: boolean;
}

/** The target is at the centre, inside its tolerance circle, and the blue dot is the pole. */
export function Bullseye({
  guidance: {distanceM, bearingDeg, station},
  accuracyM,
  toleranceM,
  isOnTarget,
  followsCompass,
}: BullseyeProps) {
  const {fromMetres, toMetres, lengthUnitLabel} = useUnits();
  const {formatNumber} = useLocaleFormat();
  const [previousRange, setPreviousRange] = useState(0);
  const range = chooseBullseyeRange(
    fromMetres(distanceM),
    fromMetres(toleranceM),
    previousRange,
  );
  if (range !== previousRange) {
    setPreviousRange(range);
  }

  const scale = FACE_RADIUS / toMetres(range);
  const poleY = distanceM * scale;
  const toleranceRadius = Math.max(toleranceM * scale, MIN_TOLERANCE_RADIUS);
  const tipY = toleranceRadius + 5;
  const neckY = tipY + ARROWHEAD_LENGTH;
  const accuracyRadius = (accuracyM ?? 0) * scale;
  return (
    <>
      <DiagramFace
        followsCompass={followsCompass}
        fill={isOnTarget ? colors.successTint : colors.page}>
        <Path d={CROSS_PATH} stroke={colors.inputBorder} />
        <Circle r={FACE_RADIUS / 2} fill="none" stroke={colors.inputBorder} />
        <Circle
          r={toleranceRadius}
          fill={isOnTarget ? colors.success : colors.successTint}
          stroke={colors.success}
          strokeWidth={2.5}
        />
        {station && (
          <Path
            d={`M0 ${FACE_RADIUS} V${-FACE_RADIUS} m-8 14 l8 -14 l8 14`}
            transform={`rotate(${station.lineBearingDeg})`}
            fill="none"
            stroke={colors.brand}
            strokeWidth={3}
          />
        )}
        <Circle r={4} fill={isOnTarget ? colors.white : colors.success} />
        <G transform={`rotate(${bearingDeg})`}>
          {accuracyRadius < FACE_RADIUS / 2 && (
            <Circle
              cy={poleY}
              r={accuracyRadius}
              fill={colors.position}
              fillOpacity={0.14}
            />
          )}
          {poleY > neckY + POLE_RADIUS && (
            <G fill={colors.accent}>
              <Path d={`M-2.5 ${neckY - 1} h5 V${poleY} h-5 Z`} />
              <Path d={`M0 ${tipY} L10 ${neckY} h-20 Z`} />
            </G>
          )}
          <Circle
            cy={poleY}
            r={POLE_RADIUS}
            fill={colors.position}
            stroke={colors.white}
            strokeWidth={3}
          />
        </G>
      </DiagramFace>
      <Text
        maxFontSizeMultiplier={1.2}
        className="absolute bottom-0 end-0 font-semibold text-small text-secondary">{`${formatNumber(range)} ${lengthUnitLabel}`}</Text>
    </>
  );
}
