import {Circle, Path} from 'react-native-svg';

import {colors} from '@/constants/theme';

import {DiagramFace} from './DiagramFace';

const ARROW_PATH = 'M0 -98 L62 72 L0 38 L-62 72 Z';

/** Points at the target from afar. A null bearing leaves the face empty. */
export function DirectionArrow({bearingDeg}: {bearingDeg: number | null}) {
  return (
    <DiagramFace followsCompass>
      {bearingDeg === null ? (
        <Circle r={10} fill={colors.positionStale} />
      ) : (
        <Path
          d={ARROW_PATH}
          transform={`rotate(${bearingDeg})`}
          fill={colors.brand}
          stroke={colors.brand}
          strokeWidth={12}
          strokeLinejoin="round"
        />
      )}
    </DiagramFace>
  );
}
