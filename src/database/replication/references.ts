import type {SqlExecutor} from '@/services/SqliteService';

import {ID_LIST_CLAUSE} from '../EntityTable';
import type {ReplicatedTable} from './ReplicatedTable';
import {REPLICATED_TABLES} from './replicatedTables';

/** A foreign key from one replicated table to another, apart from the one to the project. */
export interface Reference {
  table: ReplicatedTable;
  column: string;
  parentTableName: string;
  /** True when the row is deleted with its parent; false when the column then becomes null. */
  isRequired: boolean;
}

/** Reads the references from the schema, in the order of `REPLICATED_TABLES`. */
export async function listReferences(sql: SqlExecutor): Promise<Reference[]> {
  const foreignKeys = await sql.execute<{
    tableIndex: number;
    table: string;
    from: string;
    on_delete: string;
  }>(
    `SELECT replicated.key AS tableIndex, "table", "from", on_delete
     FROM json_each(?) AS replicated, pragma_foreign_key_list(replicated.value, 'main')
     WHERE "table" <> 'projects' ORDER BY tableIndex`,
    [JSON.stringify(REPLICATED_TABLES.map(table => table.name))],
  );
  return foreignKeys.map(foreignKey => ({
    table: REPLICATED_TABLES[foreignKey.tableIndex],
    column: foreignKey.from,
    parentTableName: foreignKey.table,
    isRequired: foreignKey.on_delete === 'CASCADE',
  }));
}

/** Returns those of `ids` that have a row. */
export async function findExistingIds(
  sql: SqlExecutor,
  tableName: string,
  ids: unknown[],
): Promise<Set<unknown>> {
  const rows = await sql.execute(
    `SELECT id FROM ${tableName} ${ID_LIST_CLAUSE}`,
    [JSON.stringify(ids)],
  );
  return new Set(rows.map(row => row.id));
}

/** Returns those of `parentIds` that some row refers to through `reference`. */
export async function findReferencedIds(
  sql: SqlExecutor,
  {table, column}: Reference,
  parentIds: string[],
): Promise<string[]> {
  const rows = await sql.execute<{id: string}>(
    `SELECT value AS id FROM json_each(?) WHERE EXISTS (SELECT 1 FROM ${table.name} WHERE ${column} = value)`,
    [JSON.stringify(parentIds)],
  );
  return rows.map(row => row.id);
}

export async function listChildIds(
  sql: SqlExecutor,
  {table, column}: Reference,
  parentIds: string[],
  limit: number,
): Promise<string[]> {
  const rows = await sql.execute<{id: string}>(
    `SELECT id FROM ${table.name} WHERE ${column} IN (SELECT value FROM json_each(?)) LIMIT ?`,
    [JSON.stringify(parentIds), limit],
  );
  return rows.map(row => row.id);
}

/** Sets each optional reference to null whose parent has no row. */
export async function clearDanglingReferences(
  sql: SqlExecutor,
  projectId: string,
): Promise<void> {
  for (const {
    table,
    column,
    parentTableName,
    isRequired,
  } of await listReferences(sql)) {
    if (!isRequired) {
      await sql.execute(
        `UPDATE ${table.name} SET ${column} = NULL
         WHERE ${table.getProjectCondition('main')} AND ${column} NOT IN (SELECT id FROM ${parentTableName})
           AND ${column} IS NOT NULL`,
        [projectId],
      );
    }
  }
}
