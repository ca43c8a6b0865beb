import Svg, {Circle, G, Path} from 'react-native-svg';

import {colors} from '@/constants/theme';
import {listIconPaths} from '@/map/iconPaths';

interface FeatureMarkerProps {
  /** Null draws a dot. */
  icon: string | null;
  color: string;
  size?: number;
}

/** A point's symbol as the map draws it. */
export function FeatureMarker({icon, color, size = 32}: FeatureMarkerProps) {
  const radius = icon === null ? 11 : 19;
  return (
    <Svg width={size} height={size} viewBox="-8 -8 40 40">
      <Circle
        cx={12}
        cy={12}
        r={radius}
        fill={color}
        stroke={colors.white}
        strokeWidth={2}
      />
      {icon !== null && (
        <G
          fill="none"
          stroke={colors.white}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round">
          {listIconPaths(icon).map(pathData => (
            <Path key={pathData} d={pathData} />
          ))}
        </G>
      )}
    </Svg>
  );
}
