import type {FeatureShape} from '@/database/features/readFeatures';
import {listVisibleFeaturesInBounds} from '@/database/spatialIndex/queryFeatures';
import {expandBounds, findNearestPoint} from '@/geodesy/measurement';
import type {Position} from '@/models/geometry';
import {getGeometryClass} from '@/models/geometry';
import {PART_CLASSES} from '@/models/partRecord';
import type {SqlExecutor} from '@/services/SqliteService';

const MAX_CANDIDATE_COUNT = 30;

/** Returns the visible features within `toleranceM`: points, then lines, then areas, each nearest first. */
export async function findFeaturesAt(
  sql: SqlExecutor,
  projectId: string,
  position: Position,
  toleranceM: number,
): Promise<FeatureShape[]> {
  const [lon, lat] = position;
  const bounds = expandBounds([lon, lat, lon, lat], toleranceM);
  const candidates = await listVisibleFeaturesInBounds(
    sql,
    projectId,
    bounds,
    MAX_CANDIDATE_COUNT,
  );
  return candidates
    .flatMap(feature =>
      feature.geometry
        ? {
            feature,
            dimension: PART_CLASSES.indexOf(getGeometryClass(feature.geometry)),
            distanceM: findNearestPoint(feature.geometry, position).distanceM,
          }
        : [],
    )
    .filter(hit => hit.distanceM <= toleranceM)
    .sort(
      (first, second) =>
        first.dimension - second.dimension ||
        first.distanceM - second.distanceM,
    )
    .map(hit => hit.feature);
}
