import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Circle, G, Path, Text as SvgText} from 'react-native-svg';

import {colors, fonts} from '@/constants/theme';
import {toRadians} from '@/models/angles';

export const DIAL_VIEW_BOX = '-150 -150 300 300';

const DIAL_RADIUS = 132;
const HUB_RADIUS = 50;
const CARDINALS = ['north', 'east', 'south', 'west'] as const;
const NUMBERED_ANGLES_DEG = [30, 60, 120, 150, 210, 240, 300, 330];
const NEEDLE_PATH = `M-5 ${-HUB_RADIUS} V-66 H-15 L0 -90 L15 -66 H5 V${-HUB_RADIUS} Z`;

function createTickPath(stepDeg: number, length: number): string {
  const formatPoint = (angleDeg: number, radius: number) =>
    `${radius * Math.sin(toRadians(angleDeg))} ${-radius * Math.cos(toRadians(angleDeg))}`;
  return Array.from(
    {length: 360 / stepDeg},
    (_, index) =>
      `M${formatPoint(index * stepDeg, DIAL_RADIUS)} L${formatPoint(index * stepDeg, DIAL_RADIUS - length)}`,
  ).join(' ');
}

const MINOR_TICK_PATH = createTickPath(5, 8);
const MAJOR_TICK_PATH = createTickPath(30, 14);

/** The card of the compass with north up. It is memoised, because its parent renders for every heading. */
export const DialFace = memo(function DialFaceContent({
  targetBearingDeg,
}: {
  targetBearingDeg: number | null;
}) {
  const {t} = useTranslation('compass');
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
      <Circle r={DIAL_RADIUS} fill={colors.page} stroke={colors.inputBorder} />
      <Path d={MINOR_TICK_PATH} stroke={colors.inputBorder} />
      <Path d={MAJOR_TICK_PATH} stroke={colors.ink} strokeWidth={2} />
      {NUMBERED_ANGLES_DEG.map(angleDeg => (
        <SvgText
          key={angleDeg}
          y={-101}
          transform={`rotate(${angleDeg})`}
          textAnchor="middle"
          fontFamily={fonts.semibold}
          fontSize={13}
          fill={colors.secondary}>
          {angleDeg}
        </SvgText>
      ))}
      {CARDINALS.map((name, index) => (
        <SvgText
          key={name}
          y={-93}
          transform={`rotate(${index * 90})`}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={24}
          fill={name === 'north' ? colors.danger : colors.ink}>
          {t(`cardinals.${name}`)}
        </SvgText>
      ))}
      {targetBearingDeg !== null && (
        <G transform={`rotate(${targetBearingDeg})`}>
          <Path
            d={NEEDLE_PATH}
            fill={colors.brand}
            stroke={colors.white}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Circle
            cy={-DIAL_RADIUS + 7}
            r={9}
            fill={colors.brand}
            stroke={colors.white}
            strokeWidth={2}
          />
        </G>
      )}
      <Circle r={HUB_RADIUS} fill={colors.white} stroke={colors.outline} />
    </Svg>
  );
});
