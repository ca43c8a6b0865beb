import type {SqlExecutor} from '@/services/SqliteService';

import type {StoredFeature} from './readFeatures';
import {selectFeatures} from './readFeatures';

export type WithFeature<Entity> = Entity & {feature: StoredFeature};

/** Adds each entity's feature, and drops the entities whose feature or layer is deleted. */
export async function attachFeatures<Entity extends {featureId: string}>(
  sql: SqlExecutor,
  entities: Entity[],
): Promise<WithFeature<Entity>[]> {
  const features = await selectFeatures(
    sql,
    `WHERE features.id IN (SELECT value FROM json_each(?))
     AND features.deletedAt IS NULL AND layers.deletedAt IS NULL`,
    [JSON.stringify(entities.map(entity => entity.featureId))],
  );
  const featuresById = new Map(features.map(feature => [feature.id, feature]));
  return entities.flatMap(entity => {
    const feature = featuresById.get(entity.featureId);
    return feature ? {...entity, feature} : [];
  });
}
