import {createId} from '@/models/id';
import type {EntityFields, SharedEntity} from '@/models/sharedEntity';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from './AppDatabase';
import type {EntityTableDefinition, FieldName} from './EntityTable';
import {EntityTable} from './EntityTable';
import type {FieldCodec} from './fieldCodecs';
import {createPlainFieldCodec, listEditedFields} from './fieldCodecs';
import {markProjectEdited, recordFieldEdits} from './fieldVersions';

interface SharedTableDefinition<Entity> extends EntityTableDefinition<Entity> {
  /** Fields that describe this device's view. They are not versioned, and a merge keeps the local value. */
  localFields?: FieldName<Entity>[];
  /** Replaces the default of one versioned field per column. */
  fieldCodec?: FieldCodec<Entity>;
}

/** A table of entities that travel in project archives. Its writes record version vectors. */
export class SharedTable<Entity extends SharedEntity> {
  /** Unversioned access, for custom queries and for merging. */
  readonly rows: EntityTable<Entity>;
  readonly fieldCodec: FieldCodec<Entity>;

  constructor(definition: SharedTableDefinition<Entity>) {
    this.rows = new EntityTable(definition);
    this.fieldCodec =
      definition.fieldCodec ?? createPlainFieldCodec(definition.localFields);
  }

  /** Returns the project's entities that are not deleted, oldest first. */
  list(sql: SqlExecutor, projectId: string): Promise<Entity[]> {
    return this.rows.select(
      sql,
      'WHERE projectId = ? AND deletedAt IS NULL ORDER BY createdAt, rowid',
      [projectId],
    );
  }

  /** With `isStaged`, the entity belongs to an unfinished import, and the project does not count as edited. */
  async create(
    transaction: Transaction,
    projectId: string,
    fields: EntityFields<Entity>,
    {isStaged = false} = {},
  ): Promise<Entity> {
    const now = Date.now();
    const entity = {
      ...fields,
      id: createId(),
      projectId,
      createdAt: now,
      updatedAt: now,
      deletedAt: null,
    } as Entity;
    await this.rows.insert(transaction, entity);
    if (!isStaged) {
      await markProjectEdited(transaction, projectId);
    }
    return entity;
  }

  async update(
    transaction: Transaction,
    id: string,
    changes: Partial<Entity>,
  ): Promise<Entity> {
    const current = await this.rows.get(transaction, id);
    const updated = {...current, ...changes};
    const editedFields = listEditedFields(this.fieldCodec, current, updated);
    if (editedFields.length > 0) {
      updated.updatedAt = Date.now();
      await recordFieldEdits(
        transaction,
        current.projectId,
        [id],
        editedFields,
      );
      await markProjectEdited(transaction, current.projectId);
    }
    await this.rows.update(transaction, updated);
    return updated;
  }

  async markDeleted(transaction: Transaction, id: string): Promise<void> {
    await this.update(transaction, id, {
      deletedAt: Date.now(),
    } as Partial<Entity>);
  }

  async restore(transaction: Transaction, id: string): Promise<void> {
    await this.update(transaction, id, {deletedAt: null} as Partial<Entity>);
  }
}
