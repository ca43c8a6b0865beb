import type {AttributeValue} from '@/models/attributeSchema';
import type {SqlExecutor} from '@/services/SqliteService';

import {toJsonPath} from './fieldValues';

/** Returns the most frequent values of an attribute, with their types. */
export async function listFrequentValues(
  sql: SqlExecutor,
  layerId: string,
  key: string,
  limit: number,
): Promise<AttributeValue[]> {
  const rows = await sql.execute<{json: string}>(
    `SELECT attributes -> ? AS json FROM features
     WHERE layerId = ? AND deletedAt IS NULL AND json IS NOT NULL
     GROUP BY json ORDER BY count(*) DESC, json LIMIT ?`,
    [toJsonPath(key), layerId, limit],
  );
  return rows.map(row => JSON.parse(row.json));
}

/** Splits the attribute's numbers into up to `classCount` classes of equal size, lowest first. */
export function listQuantileClasses(
  sql: SqlExecutor,
  layerId: string,
  key: string,
  classCount: number,
): Promise<{minimum: number; maximum: number}[]> {
  return sql.execute(
    `SELECT min(value) AS minimum, max(value) AS maximum FROM (
       SELECT value, ntile(?3) OVER (ORDER BY value) AS class FROM (
         SELECT attributes ->> ?1 AS value FROM features
         WHERE layerId = ?2 AND deletedAt IS NULL AND json_type(attributes, ?1) IN ('integer', 'real')
       )
     ) GROUP BY class ORDER BY class`,
    [toJsonPath(key), layerId, classCount],
  );
}
