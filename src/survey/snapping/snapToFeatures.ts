import {z} from 'zod';

import {listLayers} from '@/database/layers';
import type {Setting} from '@/database/settings';
import {listVisibleFeaturesInBounds} from '@/database/spatialIndex/queryFeatures';
import {expandBounds} from '@/geodesy/measurement';
import type {HeightReference} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';
import {mapPositions} from '@/models/geometry';
import type {SqlExecutor} from '@/services/SqliteService';

import {findSnapTarget} from './findSnapTarget';

const MAX_CANDIDATE_COUNT = 20;

export const SNAPPING_SETTING: Setting<boolean> = {
  name: 'isSnapping',
  schema: z.boolean(),
  defaultValue: true,
};

interface SnapOptions {
  projectId: string;
  toleranceM: number;
  /** The feature that is being edited. */
  excludedFeatureId: string;
  /** Of the layer that is being edited. A height with another reference is not copied. */
  heightReference: HeightReference;
}

/** Returns the vertex or edge point of a visible feature near `position`, or null. */
export async function snapToFeatures(
  sql: SqlExecutor,
  position: Position,
  {projectId, toleranceM, excludedFeatureId, heightReference}: SnapOptions,
): Promise<Position | null> {
  const [lon, lat] = position;
  const features = await listVisibleFeaturesInBounds(
    sql,
    projectId,
    expandBounds([lon, lat, lon, lat], toleranceM),
    MAX_CANDIDATE_COUNT,
  );
  if (features.length === 0) {
    return null;
  }
  const layers = await listLayers(sql, projectId);
  const geometries = features.flatMap(({id, layerId, geometry}) => {
    if (!geometry || id === excludedFeatureId) {
      return [];
    }
    const layer = layers.find(candidate => candidate.id === layerId);
    return layer?.heightReference === heightReference
      ? geometry
      : mapPositions(geometry, vertex => vertex.slice(0, 2));
  });
  return findSnapTarget(geometries, position, toleranceM);
}
