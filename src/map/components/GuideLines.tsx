import {DashPathEffect, Group, Points} from '@shopify/react-native-skia';
import type {DerivedValue, SharedValue} from 'react-native-reanimated';
import {useDerivedValue} from 'react-native-reanimated';

import {colors} from '@/constants/theme';

import type {Point, Viewport} from '../camera';
import {convertWorldToScreen, getNearestCopy} from '../camera';
import {DASH_INTERVALS_PT} from '../rendering/Painter';

/** The line stops at the edge of the vertex marker. */
const VERTEX_RADIUS_PT = 10;

interface GuideLinesProps {
  viewport: DerivedValue<Viewport>;
  /** In world coordinates. */
  points: SharedValue<Point[]>;
}

/** Dashed lines from the centre of the map to each point. */
export function GuideLines({viewport, points}: GuideLinesProps) {
  const segments = useDerivedValue(() => {
    const view = viewport.value;
    const center = {x: view.width / 2, y: view.height / 2};
    const maxLength = view.width + view.height;
    return points.value.flatMap(point => {
      const {x, y} = convertWorldToScreen(view, getNearestCopy(view, point));
      // Skia would compute the dashes of the whole line, however far off the screen it ends.
      const length = Math.max(
        VERTEX_RADIUS_PT,
        Math.hypot(x - center.x, y - center.y),
      );
      const fraction = Math.min(length - VERTEX_RADIUS_PT, maxLength) / length;
      return [
        center,
        {
          x: center.x + (x - center.x) * fraction,
          y: center.y + (y - center.y) * fraction,
        },
      ];
    });
  });
  return (
    <Group style="stroke" strokeCap="round">
      <DashPathEffect intervals={DASH_INTERVALS_PT} />
      <Points
        points={segments}
        mode="lines"
        color={colors.scrim}
        strokeWidth={4}
      />
      <Points
        points={segments}
        mode="lines"
        color={colors.white}
        strokeWidth={2}
      />
    </Group>
  );
}
