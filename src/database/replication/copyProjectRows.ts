import {createId} from '@/models/id';
import type {SqlExecutor, SqlValue} from '@/services/SqliteService';

import {runInTransaction} from '../AppDatabase';
import {LOCAL_DATABASE, withLocalDatabase} from './attachDatabase';
import {listReferences} from './references';
import type {ReplicatedTable} from './ReplicatedTable';
import {REPLICATED_TABLES, SETUP_TABLES} from './replicatedTables';

const ID_PREFIX_LENGTH = 8;

/** Runs `operation` on `archive` in one transaction, which sees the phone's database as of one instant. */
function copyAtomically(
  archive: SqlExecutor,
  localDatabasePath: string,
  operation: () => Promise<void>,
): Promise<void> {
  // BEGIN IMMEDIATE would lock the attached database against the app's own writes.
  return withLocalDatabase(archive, localDatabasePath, () =>
    runInTransaction(
      archive,
      async () => {
        await archive.execute('PRAGMA defer_foreign_keys = ON');
        await operation();
        await archive.execute('DELETE FROM main.layers WHERE isStaged');
      },
      'DEFERRED',
    ),
  );
}

async function copyRows(
  archive: SqlExecutor,
  tableName: string,
  condition: string,
  parameters: SqlValue[],
): Promise<void> {
  await archive.execute(
    `INSERT INTO main.${tableName} SELECT * FROM ${LOCAL_DATABASE}.${tableName} WHERE ${condition}`,
    parameters,
  );
}

async function copyEntities(
  archive: SqlExecutor,
  tables: ReplicatedTable[],
  projectId: string,
): Promise<void> {
  for (const {name, getProjectCondition} of tables) {
    await copyRows(archive, name, getProjectCondition(LOCAL_DATABASE), [
      projectId,
    ]);
  }
}

/** Copies one project from the phone's database into the empty database `archive`. */
export function copyProjectRows(
  archive: SqlExecutor,
  localDatabasePath: string,
  projectId: string,
): Promise<void> {
  return copyAtomically(archive, localDatabasePath, async () => {
    await copyEntities(archive, REPLICATED_TABLES, projectId);
    await copyRows(
      archive,
      'featureGeometries',
      'rowId IN (SELECT rowId FROM main.features)',
      [],
    );
    await copyRows(archive, 'fieldVersions', 'projectId = ?', [projectId]);
    await copyRows(archive, 'tombstones', 'projectId = ?', [projectId]);
  });
}

/** Like `copyProjectRows`, but only the forms, styles, services and settings, without what was surveyed. */
export function copyTemplateRows(
  archive: SqlExecutor,
  localDatabasePath: string,
  projectId: string,
): Promise<void> {
  return copyAtomically(archive, localDatabasePath, async () => {
    await copyEntities(archive, SETUP_TABLES, projectId);
    await archive.execute(
      "DELETE FROM main.layers WHERE deletedAt IS NOT NULL OR kind = 'raster'",
    );
    await archive.execute(
      'DELETE FROM main.folders WHERE deletedAt IS NOT NULL',
    );
    await archive.execute('UPDATE main.layers SET isLocked = 0');
  });
}

/**
 * Turns the archive's project into an unrelated one named `name`, and returns the function that gives an old ID's new one.
 * Every ID gets the same new random prefix, so references stay consistent without a lookup table.
 */
export async function assignNewIds(
  archive: SqlExecutor,
  name: string,
): Promise<(oldId: string) => string> {
  const prefix = createId().slice(0, ID_PREFIX_LENGTH);
  const references = await listReferences(archive);
  await archive.execute('DELETE FROM fieldVersions');
  await archive.execute('DELETE FROM tombstones');
  await archive.execute('PRAGMA foreign_keys = OFF');
  for (const table of REPLICATED_TABLES) {
    const projectColumns = await archive.execute<{name: string}>(
      "SELECT name FROM pragma_table_info(?) WHERE name IN ('id', 'projectId')",
      [table.name],
    );
    const columns = [
      ...projectColumns.map(column => column.name),
      ...references
        .filter(reference => reference.table === table)
        .map(reference => reference.column),
    ];
    const assignments = columns.map(
      column => `${column} = ?1 || substr(${column}, ${ID_PREFIX_LENGTH + 1})`,
    );
    await archive.execute(
      `UPDATE ${table.name} SET ${assignments.join(', ')}`,
      [prefix],
    );
  }
  await archive.execute('PRAGMA foreign_keys = ON');
  await archive.execute('UPDATE projects SET name = ?', [name]);
  return oldId => prefix + oldId.slice(ID_PREFIX_LENGTH);
}
