import type {Transaction} from './AppDatabase';

/**
 * Records an edit by this device in the version vector of each of `fields`, for each entity.
 * The counter is per device, not per field, so it never repeats after a merge is undone.
 */
export async function recordFieldEdits(
  transaction: Transaction,
  projectId: string,
  entityIds: string[],
  fields: string[],
): Promise<void> {
  await transaction.execute('UPDATE device SET editCounter = editCounter + 1');
  await transaction.execute(
    `INSERT INTO fieldVersions (projectId, entityId, field, vector)
     SELECT ?, entity.value, field.value, json_object(device.id, device.editCounter)
     FROM device, json_each(?) AS entity, json_each(?) AS field WHERE true
     ON CONFLICT DO UPDATE SET vector = json_patch(vector, excluded.vector)`,
    [projectId, JSON.stringify(entityIds), JSON.stringify(fields)],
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
