import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {colors} from '@/constants/theme';

const RETICLE_PATH =
  'M32 3v17m0 24v17M3 32h17m24 0h17M12 32a20 20 0 0 0 40 0a20 20 0 0 0-40 0';

/** Marks the centre of its parent. Use it as a child of `MapView`. */
export function Crosshair() {
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <Svg width={64} height={64} fill="none" strokeLinecap="round">
        <Path d={RETICLE_PATH} stroke={colors.white} strokeWidth={6} />
        <Path d={RETICLE_PATH} stroke={colors.ink} strokeWidth={2.5} />
        <Circle
          cx={32}
          cy={32}
          r={2.5}
          fill={colors.ink}
          stroke={colors.white}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}
