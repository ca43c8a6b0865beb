import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from '../AppDatabase';
import {ID_LIST_CLAUSE} from '../EntityTable';
import {insertRows} from '../insertRows';
import {findExistingIds, listChildIds, listReferences} from './references';
import {REPLICA_PAGE_SIZE} from './replicas';
import type {ReplicatedTable} from './ReplicatedTable';
import {REPLICATED_TABLES} from './replicatedTables';

/** Replaces the entities, and every row that depends on them, with tombstones. */
export async function purgeEntities(
  transaction: Transaction,
  projectId: string,
  table: ReplicatedTable,
  ids: string[],
): Promise<void> {
  const references = await listReferences(transaction);
  for (const reference of references.filter(
    each => each.isRequired && each.parentTableName === table.name,
  )) {
    let childIds: string[];
    while (
      (childIds = await listChildIds(
        transaction,
        reference,
        ids,
        REPLICA_PAGE_SIZE,
      )).length > 0
    ) {
      await purgeEntities(transaction, projectId, reference.table, childIds);
    }
  }
  await transaction.execute(
    `INSERT OR REPLACE INTO tombstones (projectId, entityId, deletedAt)
     SELECT ?, id, deletedAt FROM ${table.name} ${ID_LIST_CLAUSE}`,
    [projectId, JSON.stringify(ids)],
  );
  await table.remove(transaction, ids);
}

/**
 * Copies the tombstones of entities that this phone has never seen, with their versions,
 * so that an older archive merged later cannot bring those entities in.
 */
export async function copyUnknownTombstones(
  archive: SqlExecutor,
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  for (let afterId = ''; ;) {
    const tombstones = await archive.execute<{
      entityId: string;
      deletedAt: number | null;
    }>(
      'SELECT entityId, deletedAt FROM tombstones WHERE projectId = ? AND entityId > ? ORDER BY entityId LIMIT ?',
      [projectId, afterId, REPLICA_PAGE_SIZE],
    );
    if (tombstones.length === 0) {
      return;
    }
    const unknownIds = new Set(tombstones.map(tombstone => tombstone.entityId));
    for (const {name} of REPLICATED_TABLES) {
      for (const id of await findExistingIds(transaction, name, [
        ...unknownIds,
      ])) {
        unknownIds.delete(String(id));
      }
    }
    const unknownTombstones = tombstones.filter(tombstone =>
      unknownIds.has(tombstone.entityId),
    );
    const versions = await archive.execute<{
      entityId: string;
      field: string;
      vector: string;
    }>(
      `SELECT entityId, field, vector FROM fieldVersions
       WHERE projectId = ? AND entityId IN (SELECT value FROM json_each(?))`,
      [projectId, JSON.stringify([...unknownIds])],
    );
    await insertRows(
      transaction,
      'tombstones',
      ['projectId', 'entityId', 'deletedAt'],
      unknownTombstones.map(({entityId, deletedAt}) => [
        projectId,
        entityId,
        deletedAt,
      ]),
      'ON CONFLICT DO NOTHING',
    );
    await insertRows(
      transaction,
      'fieldVersions',
      ['projectId', 'entityId', 'field', 'vector'],
      versions.map(({entityId, field, vector}) => [
        projectId,
        entityId,
        field,
        vector,
      ]),
      'ON CONFLICT DO NOTHING',
    );
    afterId = tombstones[tombstones.length - 1].entityId;
  }
}
