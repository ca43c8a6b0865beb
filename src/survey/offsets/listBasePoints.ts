import type {Feature} from '@/models/feature';

import {formatTargetName} from '../stakeout/formatTargetName';
import {listVertexTargets} from '../stakeout/loadTargets';
import type {BasePoint} from './offsetForm';

/** Returns the feature's point, or each vertex of a line or area. */
export function listBasePoints(feature: Feature): BasePoint[] {
  return listVertexTargets(feature, 'unknown').map(target => ({
    name: formatTargetName(target),
    position: target.position,
  }));
}
