import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Circle, Text as SvgText} from 'react-native-svg';

import {Rotation} from '@/components/layout/Rotation';
import {colors, fonts} from '@/constants/theme';

import {useFacingDeg} from '../hooks/useFacingDeg';

const DIAGRAM_VIEW_BOX = '-150 -150 300 300';
export const FACE_RADIUS = 126;

interface DiagramFaceProps {
  followsCompass: boolean;
  fill?: string;
}

/** The round face of the arrow and the bullseye. Children are drawn about the origin with north up, and turn with it. */
export function DiagramFace({
  followsCompass,
  fill = colors.page,
  children,
}: PropsWithChildren<DiagramFaceProps>) {
  const {t} = useTranslation('compass');
  const facingDeg = useFacingDeg(followsCompass);
  return (
    <Rotation angleDeg={-(facingDeg ?? 0)}>
      <Svg width="100%" height="100%" viewBox={DIAGRAM_VIEW_BOX}>
        <Circle
          r={FACE_RADIUS}
          fill={fill}
          stroke={colors.secondary}
          strokeWidth={1.5}
        />
        <SvgText
          y={-FACE_RADIUS - 5}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={20}
          fill={colors.ink}>
          {t('cardinals.north')}
        </SvgText>
        {children}
      </Svg>
    </Rotation>
  );
}
