import {View} from 'react-native';

import {Text} from '@/components/Text';
import {solveInverse} from '@/geodesy/measurement';
import {useUnits} from '@/hooks/useUnits';
import type {Position} from '@/models/geometry';

import {useCrosshairPosition} from '../../hooks/useCrosshairPosition';

const MIN_DISTANCE_M = 0.005;

/** Shows the distance and bearing from `origin` to the crosshair while the map moves. */
export function CrosshairDistance({origin}: {origin: Position}) {
  const {formatLength, formatBearing} = useUnits();
  const center = useCrosshairPosition();
  const {distanceM, bearingDeg} = solveInverse(origin, center ?? origin);
  return (
    distanceM >= MIN_DISTANCE_M && (
      <View
        pointerEvents="none"
        className="absolute inset-x-0 top-1/2 mt-9 items-center">
        <View className="rounded-full bg-ink px-2.5 py-0.5">
          <Text
            maxFontSizeMultiplier={1.4}
            className="font-semibold text-small text-white">
            {[formatLength(distanceM), formatBearing(bearingDeg)].join(' · ')}
          </Text>
        </View>
      </View>
    )
  );
}
