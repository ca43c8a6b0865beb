import {Circle, G, Text} from 'react-native-svg';

import {colors, fonts} from '@/constants/theme';
import type {Satellite} from '@/models/fix';

import {CONSTELLATION_STYLES} from './constellationStyles';

interface SatelliteMarkerProps {
  satellite: Satellite;
  x: number;
  y: number;
}

export function SatelliteMarker({satellite, x, y}: SatelliteMarkerProps) {
  const {constellation, prn, snr, used} = satellite;
  const {letter, color} = CONSTELLATION_STYLES[constellation];
  // A real sky has over 40 satellites, so those without a signal take no label.
  if (snr === null && !used) {
    return <Circle cx={x} cy={y} r={3.5} fill={color} opacity={0.5} />;
  }
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={used ? 15.5 : 14}
        fill={used ? color : colors.white}
        stroke={used ? colors.white : color}
        strokeWidth={1.5}
      />
      <Text
        x={x}
        y={y + 4}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={11.5}
        fill={used ? colors.white : color}>
        {/* RINEX writes SBAS PRN 123 as S23. */}
        {letter + (prn % 100)}
      </Text>
    </G>
  );
}
