import {Circle, Group, Path, RadialGradient} from '@shopify/react-native-skia';
import type {DerivedValue, SharedValue} from 'react-native-reanimated';
import {useDerivedValue} from 'react-native-reanimated';

import {colors} from '@/constants/theme';

import type {Viewport} from '../camera';
import {convertWorldToScreen, getNearestCopy, getWorldScale} from '../camera';
import type {MarkerState} from '../hooks/useMarkerState';

const ORIGIN = {x: 0, y: 0};
const HEADING_RADIUS_PT = 52;
/** A 56° sector that points up. */
const HEADING_PATH = 'M0 0L-24.4-45.9A52 52 0 0 1 24.4-45.9Z';
const HEADING_COLORS = [`${colors.position}CC`, `${colors.position}14`];

interface PositionMarkerProps {
  viewport: DerivedValue<Viewport>;
  state: SharedValue<MarkerState | null>;
}

export function PositionMarker({viewport, state}: PositionMarkerProps) {
  const transform = useDerivedValue(() => {
    const {x, y} = convertWorldToScreen(
      viewport.value,
      getNearestCopy(viewport.value, state.value ?? viewport.value),
    );
    return [
      {translateX: x},
      {translateY: y},
      {rotate: (state.value?.heading ?? 0) - viewport.value.bearing},
    ];
  });
  const opacity = useDerivedValue(() => (state.value ? 1 : 0));
  const headingOpacity = useDerivedValue(() =>
    typeof state.value?.heading === 'number' ? 1 : 0,
  );
  const color = useDerivedValue(() =>
    state.value?.isStale ? colors.positionStale : colors.position,
  );
  const accuracyRadius = useDerivedValue(
    () => (state.value?.accuracy ?? 0) * getWorldScale(viewport.value.zoom),
  );
  return (
    <Group transform={transform} opacity={opacity}>
      <Circle c={ORIGIN} r={accuracyRadius} color={color} opacity={0.16} />
      <Circle
        c={ORIGIN}
        r={accuracyRadius}
        color={color}
        opacity={0.5}
        style="stroke"
        strokeWidth={1}
      />
      <Path path={HEADING_PATH} opacity={headingOpacity}>
        <RadialGradient
          c={ORIGIN}
          r={HEADING_RADIUS_PT}
          colors={HEADING_COLORS}
        />
      </Path>
      <Circle cx={0} cy={0} r={12} color={colors.ink} opacity={0.18} />
      <Circle c={ORIGIN} r={11} color={colors.white} />
      <Circle c={ORIGIN} r={7.5} color={color} />
    </Group>
  );
}
