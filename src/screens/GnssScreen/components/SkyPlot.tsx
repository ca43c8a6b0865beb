import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path, Text} from 'react-native-svg';

import {colors, fonts} from '@/constants/theme';
import {getSatelliteKey} from '@/gnss/nmea/satelliteNumbers';
import {toRadians} from '@/models/angles';
import type {Satellite} from '@/models/fix';

import {SatelliteMarker} from './SatelliteMarker';

const VIEW_SIZE = 300;
const HORIZON_RADIUS = 128;
const CARDINALS = [
  {name: 'north', x: 0, y: -141},
  {name: 'east', x: 142, y: 0},
  {name: 'south', x: 0, y: 142},
  {name: 'west', x: -142, y: 0},
] as const;

function projectToSky({elevationDeg, azimuthDeg}: Satellite) {
  if (elevationDeg === null || azimuthDeg === null || elevationDeg < 0) {
    return null;
  }
  const radius = HORIZON_RADIUS * (1 - elevationDeg / 90);
  const azimuthRad = toRadians(azimuthDeg);
  return {x: radius * Math.sin(azimuthRad), y: -radius * Math.cos(azimuthRad)};
}

interface SkyPlotProps {
  satellites: Satellite[];
  className: string;
}

/** The zenith is at the centre and the rings mark 60°, 30° and the horizon. */
export function SkyPlot({satellites, className}: SkyPlotProps) {
  const {t} = useTranslation('gnss');
  const usedSatellites = satellites.filter(({used}) => used);
  const drawingOrder = [
    ...satellites.filter(({used}) => !used),
    ...usedSatellites,
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={t('sky.plot', {
        used: usedSatellites.length,
        total: satellites.length,
      })}
      className={`aspect-square ${className}`}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-VIEW_SIZE / 2} ${-VIEW_SIZE / 2} ${VIEW_SIZE} ${VIEW_SIZE}`}>
        {[3, 2, 1].map(third => (
          <Circle
            key={third}
            r={(HORIZON_RADIUS * third) / 3}
            fill={colors.page}
            stroke={colors.outline}
          />
        ))}
        <Path
          d={`M${-HORIZON_RADIUS} 0H${HORIZON_RADIUS}M0 ${-HORIZON_RADIUS}V${HORIZON_RADIUS}`}
          stroke={colors.outline}
        />
        {CARDINALS.map(({name, x, y}) => (
          <Text
            key={name}
            x={x}
            y={y + 4.5}
            textAnchor="middle"
            fontFamily={fonts.bold}
            fontSize={13}
            fill={colors.secondary}>
            {t(`sky.${name}`)}
          </Text>
        ))}
        {drawingOrder.map(satellite => {
          const point = projectToSky(satellite);
          return (
            point && (
              <SatelliteMarker
                key={getSatelliteKey(satellite)}
                satellite={satellite}
                {...point}
              />
            )
          );
        })}
      </Svg>
    </View>
  );
}
