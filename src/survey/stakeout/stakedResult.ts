import type {WithFeature} from '@/database/features/attachFeatures';
import {solveInverse} from '@/geodesy/measurement';
import {listPositions} from '@/models/geometry';
import type {Position} from '@/models/geometry';
import type {Observation} from '@/models/observation';
import type {StakedPoint} from '@/models/stakedPoint';

import type {GroundPosition} from './guidance';
import {computeCutFillM, splitMove} from './guidance';
import {getCoordinatesKey, getVertexKey} from './target';

/** A staked point with its differences: measured minus design, along true north and east. */
export interface StakedResult extends StakedPoint {
  name: string;
  /** The point target that it staked; null for a point along a line. */
  targetKey: string | null;
  ground: GroundPosition;
  observation: Observation | null;
  distanceM: number;
  deltaNorthM: number;
  deltaEastM: number;
  cutFillM: number | null;
  isWithinTolerance: boolean;
}

export function toGroundPosition(
  position: Position,
  observation: Observation | null,
): GroundPosition {
  return {
    lon: position[0],
    lat: position[1],
    groundHeightM: position[2] ?? null,
    groundEllipsoidalHeightM: observation?.ellipsoidalHeightM ?? null,
  };
}

function getTargetKey(point: StakedPoint): string | null {
  if (point.chainageM !== null) {
    return null;
  }
  return point.designFeatureId === null || point.designVertexIndex === null
    ? getCoordinatesKey(point.designPosition)
    : getVertexKey(point.designFeatureId, point.designVertexIndex);
}

/** Leaves out a point whose feature has lost its geometry. */
export function computeStakedResults(
  stakedPoints: WithFeature<StakedPoint>[],
): StakedResult[] {
  return stakedPoints.flatMap(({feature, ...point}) => {
    if (!feature.geometry) {
      return [];
    }
    const [position] = listPositions(feature.geometry);
    const observation = feature.observations?.[0] ?? null;
    const ground = toGroundPosition(position, observation);
    const difference = solveInverse(point.designPosition, position);
    const {forwardM, rightM} = splitMove(difference, 0);
    return {
      ...point,
      name: feature.name,
      targetKey: getTargetKey(point),
      ground,
      observation,
      distanceM: difference.distanceM,
      deltaNorthM: forwardM,
      deltaEastM: rightM,
      cutFillM: computeCutFillM(
        point.designPosition,
        point.heightReference,
        ground,
      ),
      isWithinTolerance: difference.distanceM <= point.toleranceM,
    };
  });
}
