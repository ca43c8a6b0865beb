import {z} from 'zod';

import type {SharedEntity} from '@/models/sharedEntity';
import type {VersionVector} from '@/models/versionVector';
import type {SqlExecutor, SqlValue} from '@/services/SqliteService';

import type {Transaction} from '../AppDatabase';
import {insertRows} from '../insertRows';
import type {ReplicatedTable} from './ReplicatedTable';

/** Everything that one database knows about one entity. With neither entity nor tombstone, it has never seen it. */
export interface Replica {
  entity: SharedEntity | null;
  /** What remains after the entity was purged. `deletedAt` is null if only its parent had been deleted. */
  tombstone: {deletedAt: number | null} | null;
  /** By field name. A field that was never edited has no entry. */
  versions: Record<string, VersionVector>;
}

export interface ReplicaChange {
  id: string;
  previous: Replica;
  next: Replica;
}

export const REPLICA_PAGE_SIZE = 250;

const ENTITY_LIST_CLAUSE =
  'WHERE projectId = ? AND entityId IN (SELECT value FROM json_each(?))';

const versionVectorSchema = z.record(z.string(), z.number());

export function createUnknownReplica(): Replica {
  return {entity: null, tombstone: null, versions: {}};
}

export function isKnown(replica: Replica): boolean {
  return replica.entity !== null || replica.tombstone !== null;
}

export function getDeletedAt(replica: Replica): number | null {
  return (replica.entity ?? replica.tombstone)?.deletedAt ?? null;
}

/** Returns one replica for each of `ids`, in the same order. */
export async function readReplicas(
  sql: SqlExecutor,
  projectId: string,
  table: ReplicatedTable,
  ids: string[],
): Promise<Replica[]> {
  const replicas = ids.map(createUnknownReplica);
  const indexesById = new Map(ids.map((id, index) => [id, index]));
  const getReplica = (id: string) => replicas[indexesById.get(id) ?? -1];
  const parameters = [projectId, JSON.stringify(ids)];
  for (const entity of await table.read(sql, ids)) {
    if (entity.projectId !== projectId) {
      throw new Error(
        `${table.name} row ${entity.id} is in project ${entity.projectId}, expected ${projectId}`,
      );
    }
    getReplica(entity.id).entity = entity;
  }
  const tombstones = await sql.execute<{
    entityId: string;
    deletedAt: number | null;
  }>(
    `SELECT entityId, deletedAt FROM tombstones ${ENTITY_LIST_CLAUSE}`,
    parameters,
  );
  for (const {entityId, deletedAt} of tombstones) {
    getReplica(entityId).tombstone = {deletedAt};
  }
  const versions = await sql.execute<{
    entityId: string;
    field: string;
    vector: string;
  }>(
    `SELECT entityId, field, vector FROM fieldVersions ${ENTITY_LIST_CLAUSE}`,
    parameters,
  );
  for (const {entityId, field, vector} of versions) {
    getReplica(entityId).versions[field] = versionVectorSchema.parse(
      JSON.parse(vector),
    );
  }
  return replicas;
}

async function storeEntities(
  transaction: Transaction,
  table: ReplicatedTable,
  changes: ReplicaChange[],
): Promise<void> {
  const replacements: {previous: SharedEntity; next: SharedEntity}[] = [];
  const insertedEntities: SharedEntity[] = [];
  const removedIds: string[] = [];
  for (const {id, previous, next} of changes) {
    if (previous.entity && next.entity) {
      if (previous.entity !== next.entity) {
        replacements.push({previous: previous.entity, next: next.entity});
      }
    } else if (next.entity) {
      insertedEntities.push(next.entity);
    } else if (previous.entity) {
      removedIds.push(id);
    }
  }
  if (replacements.length > 0) {
    await table.replace(transaction, replacements);
  }
  if (insertedEntities.length > 0) {
    await table.insert(transaction, insertedEntities);
  }
  if (removedIds.length > 0) {
    await table.remove(transaction, removedIds);
  }
}

export async function storeReplicas(
  transaction: Transaction,
  projectId: string,
  table: ReplicatedTable,
  changes: ReplicaChange[],
): Promise<void> {
  await storeEntities(transaction, table, changes);
  const tombstoneRows: SqlValue[][] = [];
  const versionRows: SqlValue[][] = [];
  const versionedIds: string[] = [];
  for (const {id, previous, next} of changes) {
    if (previous.tombstone || Object.keys(previous.versions).length > 0) {
      versionedIds.push(id);
    }
    if (next.tombstone) {
      tombstoneRows.push([projectId, id, next.tombstone.deletedAt]);
    }
    for (const [field, vector] of Object.entries(next.versions)) {
      versionRows.push([projectId, id, field, JSON.stringify(vector)]);
    }
  }
  if (versionedIds.length > 0) {
    for (const tableName of ['tombstones', 'fieldVersions']) {
      await transaction.execute(
        `DELETE FROM ${tableName} ${ENTITY_LIST_CLAUSE}`,
        [projectId, JSON.stringify(versionedIds)],
      );
    }
  }
  await insertRows(
    transaction,
    'tombstones',
    ['projectId', 'entityId', 'deletedAt'],
    tombstoneRows,
  );
  await insertRows(
    transaction,
    'fieldVersions',
    ['projectId', 'entityId', 'field', 'vector'],
    versionRows,
  );
}
