import type {Transaction} from './AppDatabase';

export interface EntityReference {
  projectId: string;
  id: string;
}

/** Increments this device's counter in the version vector of each of `fields`, for each entity. */
export async function recordFieldEdits(
  transaction: Transaction,
  projectId: string,
  entityIds: string[],
  fields: string[],
): Promise<void> {
  await transaction.execute(
    `INSERT INTO fieldVersions (projectId, entityId, field, vector)
     SELECT ?1, entity.value, field.value, json_object(?2, 1)
     FROM json_each(?3) AS entity, json_each(?4) AS field WHERE true
     ON CONFLICT DO UPDATE
     SET vector = json_patch(vector, json_object(?2, coalesce(vector ->> ?5, 0) + 1))`,
    [
      projectId,
      transaction.deviceId,
      JSON.stringify(entityIds),
      JSON.stringify(fields),
      `$."${transaction.deviceId}"`,
    ],
  );
}

/** Returns the keys of `changes` whose values differ from those of `current`. */
export function listChangedKeys<Entity extends object>(
  current: Entity,
  changes: Partial<Entity>,
): (keyof Entity & string)[] {
  const keys = Object.keys(changes) as (keyof Entity & string)[];
  return keys.filter(
    key =>
      changes[key] !== undefined &&
      JSON.stringify(changes[key]) !== JSON.stringify(current[key]),
  );
}

export async function markProjectEdited(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  await transaction.execute('UPDATE projects SET updatedAt = ? WHERE id = ?', [
    Date.now(),
    projectId,
  ]);
  transaction.reportChange({table: 'projects'});
}
