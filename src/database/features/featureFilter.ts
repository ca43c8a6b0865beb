import type {SqlCondition} from './searchFeatures';

/** A feature must meet every condition that is present. */
export interface FeatureSelection {
  /** A null entry stands for features in no folder. */
  folderIds?: (string | null)[];
  featureIds?: string[];
  /** Unix milliseconds. A new photo counts as a change. */
  changedSince?: number;
}

export interface FeatureFilter extends FeatureSelection {
  layerId: string;
}

/** Returns a condition on `features`, which also leaves out the deleted ones. */
export function createSelectionCondition({
  folderIds,
  featureIds,
  changedSince,
}: FeatureSelection): SqlCondition {
  const expressions = ['features.deletedAt IS NULL'];
  const parameters: SqlCondition['parameters'] = [];
  if (folderIds) {
    expressions.push(
      "coalesce(folderId, '') IN (SELECT coalesce(value, '') FROM json_each(?))",
    );
    parameters.push(JSON.stringify(folderIds));
  }
  if (featureIds) {
    expressions.push('features.id IN (SELECT value FROM json_each(?))');
    parameters.push(JSON.stringify(featureIds));
  }
  if (changedSince !== undefined) {
    expressions.push(
      '(features.updatedAt >= ? OR features.id IN (SELECT featureId FROM photos WHERE photos.updatedAt >= ?))',
    );
    parameters.push(changedSince, changedSince);
  }
  return {expression: expressions.join(' AND '), parameters};
}
