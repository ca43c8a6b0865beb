import type {z} from 'zod';

import {mapInSlices} from '@/models/task';
import type {SqlExecutor, SqlRow, SqlValue} from '@/services/SqliteService';

import type {Transaction} from './AppDatabase';
import {insertRows} from './insertRows';

/** Its parameter is a JSON array of IDs. */
export const ID_LIST_CLAUSE = 'WHERE id IN (SELECT value FROM json_each(?))';

export type FieldName<Entity> = keyof Entity & string;

export interface EntityTableDefinition<Entity> {
  name: string;
  schema: z.ZodType<Entity>;
  jsonFields?: FieldName<Entity>[];
  booleanFields?: FieldName<Entity>[];
}

/** Maps entities to a table whose columns have the same names as the entity's fields. */
export class EntityTable<Entity extends {id: string}> {
  readonly name: string;

  constructor(private readonly definition: EntityTableDefinition<Entity>) {
    this.name = definition.name;
  }

  /** `clause` follows the table name, for example `WHERE projectId = ? ORDER BY name`. */
  async select(
    sql: SqlExecutor,
    clause = '',
    parameters: SqlValue[] = [],
  ): Promise<Entity[]> {
    const rows = await sql.execute(
      `SELECT ${this.name}.* FROM ${this.name} ${clause}`,
      parameters,
    );
    return mapInSlices(rows, row => this.decodeRow(row));
  }

  async find(sql: SqlExecutor, id: string): Promise<Entity | null> {
    const [entity] = await this.select(sql, 'WHERE id = ?', [id]);
    return entity ?? null;
  }

  async get(sql: SqlExecutor, id: string): Promise<Entity> {
    const entity = await this.find(sql, id);
    if (!entity) {
      throw new Error(`Table ${this.name} has no row with id ${id}`);
    }
    return entity;
  }

  insert(transaction: Transaction, entity: Entity): Promise<void> {
    return this.insertAll(transaction, [entity]);
  }

  async insertAll(transaction: Transaction, entities: Entity[]): Promise<void> {
    if (entities.length === 0) {
      return;
    }
    const rows = await mapInSlices(entities, entity => this.encodeRow(entity));
    const columns = Object.keys(rows[0]);
    await insertRows(
      transaction,
      this.name,
      columns,
      rows.map(row => columns.map(column => row[column])),
    );
    transaction.reportChange({table: this.name});
  }

  /** Overwrites the row with `entity.id`. */
  async update(transaction: Transaction, entity: Entity): Promise<void> {
    const row = this.encodeRow(entity);
    delete row.id;
    const assignments = Object.keys(row).map(column => `${column} = ?`);
    await transaction.execute(
      `UPDATE ${this.name} SET ${assignments.join(', ')} WHERE id = ?`,
      [...Object.values(row), entity.id],
    );
    transaction.reportChange({table: this.name});
  }

  delete(transaction: Transaction, id: string): Promise<void> {
    return this.deleteAll(transaction, [id]);
  }

  async deleteAll(transaction: Transaction, ids: string[]): Promise<void> {
    if (ids.length === 0) {
      return;
    }
    await transaction.execute(`DELETE FROM ${this.name} ${ID_LIST_CLAUSE}`, [
      JSON.stringify(ids),
    ]);
    transaction.reportChange({table: this.name});
  }

  private encodeRow(unvalidatedEntity: Entity): SqlRow {
    const entity = this.definition.schema.parse(unvalidatedEntity);
    const row = {...entity} as Record<string, unknown>;
    for (const field of this.definition.jsonFields ?? []) {
      row[field] =
        entity[field] === null ? null : JSON.stringify(entity[field]);
    }
    for (const field of this.definition.booleanFields ?? []) {
      row[field] = entity[field] ? 1 : 0;
    }
    return row as SqlRow;
  }

  private decodeRow(row: SqlRow): Entity {
    const fields: Record<string, unknown> = {...row};
    for (const field of this.definition.jsonFields ?? []) {
      fields[field] =
        row[field] === null ? null : JSON.parse(String(row[field]));
    }
    for (const field of this.definition.booleanFields ?? []) {
      fields[field] = row[field] === 1;
    }
    return this.definition.schema.parse(fields);
  }
}
