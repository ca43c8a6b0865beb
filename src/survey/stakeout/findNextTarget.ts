import {computeDegreeLengths, wrapLongitude} from '@/geodesy/measurement';
import type {Position} from '@/models/geometry';

import type {Target} from './target';

/** Returns the first target after `currentKey` that is not staked, wrapping around to the start. */
export function findNextListedTarget(
  targets: Target[],
  stakedKeys: Set<string>,
  currentKey: string | null,
): Target | undefined {
  const nextIndex = targets.findIndex(({key}) => key === currentKey) + 1;
  return [...targets.slice(nextIndex), ...targets.slice(0, nextIndex)].find(
    ({key}) => key !== currentKey && !stakedKeys.has(key),
  );
}

/** Nearest first. It ranks in the tangent plane, because thousands of geodesics would block the screen. */
export function sortTargetsByDistance(
  targets: Target[],
  [lon, lat]: Position,
): Target[] {
  const {eastM, northM} = computeDegreeLengths(lat);
  return targets
    .map(target => {
      const position =
        target.kind === 'point' ? target.position : target.positions[0];
      const distanceM = Math.hypot(
        wrapLongitude(position[0] - lon) * eastM,
        (position[1] - lat) * northM,
      );
      return {target, distanceM};
    })
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({target}) => target);
}

export function findNearestTarget(
  targets: Target[],
  stakedKeys: Set<string>,
  currentKey: string | null,
  position: Position,
): Target | undefined {
  return sortTargetsByDistance(targets, position).find(
    ({key}) => key !== currentKey && !stakedKeys.has(key),
  );
}
