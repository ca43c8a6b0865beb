import type {SharedEntity} from '@/models/sharedEntity';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from '../AppDatabase';
import type {FieldName} from '../EntityTable';
import {ID_LIST_CLAUSE} from '../EntityTable';
import type {FieldCodec} from '../fieldCodecs';
import type {SharedTable} from '../SharedTable';

/** Uniform, unversioned access to a table whose rows travel in project archives. */
export interface ReplicatedTable<Entity extends SharedEntity = SharedEntity> {
  name: string;
  codec: FieldCodec<Entity>;
  /** An SQL condition for the rows of project `?1`, in the attached database `databaseName`. */
  getProjectCondition(databaseName: string): string;
  read(sql: SqlExecutor, ids: string[]): Promise<Entity[]>;
  insert(transaction: Transaction, entities: Entity[]): Promise<unknown>;
  replace(
    transaction: Transaction,
    replacements: {previous: Entity; next: Entity}[],
  ): Promise<void>;
  remove(transaction: Transaction, ids: string[]): Promise<void>;
  /** The columns that name a file or a directory, relative to the project directory. */
  pathColumns: string[];
  /** The properties that can hold megabytes. */
  largeProperties: readonly string[];
}

export function createReplicatedTable<Entity extends SharedEntity>(
  {rows, fieldCodec}: SharedTable<Entity>,
  pathColumns: FieldName<Entity>[] = [],
): ReplicatedTable<Entity> {
  return {
    name: rows.name,
    codec: fieldCodec,
    pathColumns,
    largeProperties: [],
    getProjectCondition: () => 'projectId = ?1',
    read: (sql, ids) => rows.select(sql, ID_LIST_CLAUSE, [JSON.stringify(ids)]),
    insert: (transaction, entities) => rows.insertAll(transaction, entities),
    async replace(transaction, replacements) {
      for (const {next} of replacements) {
        await rows.update(transaction, next);
      }
    },
    remove: (transaction, ids) => rows.deleteAll(transaction, ids),
  };
}
