import type {SharedEntity} from '@/models/sharedEntity';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from '../AppDatabase';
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
    previous: Entity,
    next: Entity,
  ): Promise<void>;
  remove(transaction: Transaction, entities: Entity[]): Promise<void>;
  /** The entity's files and directories, relative to the project directory. */
  listFilePaths?(entity: Entity): string[];
}

export const ID_LIST_CLAUSE = 'WHERE id IN (SELECT value FROM json_each(?))';

export function createReplicatedTable<Entity extends SharedEntity>(
  {rows, fieldCodec}: SharedTable<Entity>,
  listFilePaths?: (entity: Entity) => string[],
): ReplicatedTable<Entity> {
  return {
    name: rows.name,
    codec: fieldCodec,
    listFilePaths,
    getProjectCondition: () => 'projectId = ?1',
    read: (sql, ids) => rows.select(sql, ID_LIST_CLAUSE, [JSON.stringify(ids)]),
    async insert(transaction, entities) {
      for (const entity of entities) {
        await rows.insert(transaction, entity);
      }
    },
    replace: (transaction, _previous, next) => rows.update(transaction, next),
    async remove(transaction, entities) {
      for (const entity of entities) {
        await rows.delete(transaction, entity.id);
      }
    },
  };
}
