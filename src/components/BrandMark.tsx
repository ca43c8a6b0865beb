import Svg, {Circle, Path} from 'react-native-svg';

import {colors} from '@/constants/theme';

/** A survey station's triangle around a sighted point. The launcher icon has the same drawing. */
export function BrandMark({size}: {size: number}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 108 108">
      <Path
        d="M54 30 L77 70 H31 Z"
        fill="none"
        stroke={colors.white}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Circle cx={54} cy={56.5} r={6.5} fill={colors.accent} />
    </Svg>
  );
}
