import type {SqlExecutor, SqlValue} from '@/services/SqliteService';

import {createContainsPattern} from './globPattern';
import type {StoredFeature} from './readFeatures';
import {selectFeatures} from './readFeatures';

// Keeps the pattern far below SQLITE_MAX_LIKE_PATTERN_LENGTH (50,000 bytes).
const MAX_QUERY_LENGTH = 500;

export interface SqlCondition {
  expression: string;
  parameters: SqlValue[];
}

/** Matches features whose name, note or any attribute value contains `query`, in any letter case. */
export function createSearchCondition(query: string): SqlCondition {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  const pattern = createContainsPattern(text);
  // Testing the JSON text first spares most rows from being parsed.
  const jsonPattern = createContainsPattern(JSON.stringify(text).slice(1, -1));
  return {
    expression: `(features.name GLOB ? OR features.note GLOB ? OR (attributes GLOB ? AND EXISTS (
      SELECT 1 FROM json_each(attributes) WHERE type NOT IN ('true', 'false') AND value GLOB ?
    )))`,
    parameters: [pattern, pattern, jsonPattern, pattern],
  };
}

/** Searches the project's layers. Matches by name come first, the shortest name leading. */
export function searchFeatures(
  sql: SqlExecutor,
  projectId: string,
  query: string,
  limit = 50,
): Promise<StoredFeature[]> {
  const {expression, parameters} = createSearchCondition(query);
  const [namePattern] = parameters;
  const order =
    'features.name GLOB ? DESC, length(features.name), features.rowId';
  return selectFeatures(
    sql,
    `WHERE features.rowId IN (
       SELECT features.rowId FROM layers JOIN features ON features.layerId = layers.id
       WHERE layers.projectId = ? AND layers.deletedAt IS NULL AND NOT layers.isStaged
         AND features.deletedAt IS NULL AND ${expression}
       ORDER BY ${order} LIMIT ?
     ) ORDER BY ${order}`,
    [projectId, ...parameters, namePattern, limit, namePattern],
  );
}
