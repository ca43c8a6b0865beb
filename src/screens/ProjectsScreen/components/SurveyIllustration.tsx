import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {colors, shadows} from '@/constants/theme';
import {useIsShortWindow} from '@/hooks/useIsShortWindow';

const TERRAIN_COLORS = {
  paper: '#F7F5E9',
  forest: '#CFE6BB',
  contour: '#C9AE8B',
  stream: '#7DB5E3',
};
const CONTOUR_PATH =
  'M-10 -3C-9 -9 -2 -9 3 -10S12 -5 11 1 6 7 1 9 -11 4 -10 -3Z';
const CONTOUR_SCALES = [0.8, 1.8, 2.9, 4.1, 5.4, 6.8, 8.3, 9.9, 11.6];

/** A boundary being surveyed on a topographic map. */
export function SurveyIllustration() {
  const size = useIsShortWindow() ? 120 : 192;
  return (
    <View
      aria-hidden
      className="mb-3 rounded-full bg-white p-1"
      style={shadows.floating}>
      <View className="overflow-hidden rounded-full">
        <Svg width={size} height={size} viewBox="0 0 192 192">
          <Rect width={192} height={192} fill={TERRAIN_COLORS.paper} />
          <Path
            d="M0 96C22 92 30 118 48 128S58 170 84 192H0ZM192 84C168 92 172 120 150 134S128 176 132 192H192Z"
            fill={TERRAIN_COLORS.forest}
          />
          {CONTOUR_SCALES.map((scale, index) => (
            <Path
              key={scale}
              d={CONTOUR_PATH}
              transform={`translate(${104 - index} ${92 + index}) rotate(${index * 5}) scale(${scale})`}
              fill="none"
              stroke={TERRAIN_COLORS.contour}
              strokeWidth={(index % 4 === 3 ? 1.4 : 0.8) / scale}
            />
          ))}
          <Path
            d="M44 0C30 34 36 58 22 88S30 150 14 192"
            fill="none"
            stroke={TERRAIN_COLORS.stream}
            strokeWidth={3}
          />
          <Path
            d="M50 74L128 56L148 126L72 144Z"
            fill={colors.accent}
            fillOpacity={0.18}
            stroke={colors.accent}
            strokeWidth={3}
            strokeDasharray="7 5"
          />
          <G transform="translate(128 54)">
            <Circle
              r={17}
              fill={colors.brand}
              stroke={colors.white}
              strokeWidth={3}
            />
            <Path
              d="M-5 8V-8H7L4 -4L7 0H-5"
              fill="none"
              stroke={colors.white}
              strokeWidth={2}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
          </G>
        </Svg>
      </View>
    </View>
  );
}
