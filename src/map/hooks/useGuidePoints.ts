import {useEffect} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {useSharedValue} from 'react-native-reanimated';

import type {Position} from '@/models/geometry';

import type {Point} from '../camera';
import {projectPosition} from '../camera';

export function useGuidePoints(
  positions: Position[] | undefined,
): SharedValue<Point[]> {
  const points = useSharedValue<Point[]>([]);
  useEffect(
    () => points.set((positions ?? []).map(projectPosition)),
    [points, positions],
  );
  return points;
}
