import {createId} from '@/models/id';
import type {SqlExecutor} from '@/services/SqliteService';

import {LOCAL_DATABASE, withLocalDatabase} from './attachDatabase';
import {listReferences} from './references';
import {REPLICATED_TABLES} from './replicatedTables';

const ID_PREFIX_LENGTH = 8;

/** Copies one project from the phone's database into the empty database `archive`, as of one instant. */
export async function copyProjectRows(
  archive: SqlExecutor,
  localDatabasePath: string,
  projectId: string,
): Promise<void> {
  const copyRows = (tableName: string, condition: string) =>
    archive.execute(
      `INSERT INTO main.${tableName} SELECT * FROM ${LOCAL_DATABASE}.${tableName} WHERE ${condition}`,
      [projectId],
    );
  await withLocalDatabase(archive, localDatabasePath, async () => {
    // BEGIN IMMEDIATE would lock the attached database against the app's own writes.
    await archive.execute('BEGIN DEFERRED');
    try {
      await archive.execute('PRAGMA defer_foreign_keys = ON');
      for (const {name, getProjectCondition} of REPLICATED_TABLES) {
        await copyRows(name, getProjectCondition(LOCAL_DATABASE));
      }
      await copyRows(
        'featureGeometries',
        '?1 IS NOT NULL AND rowId IN (SELECT rowId FROM main.features)',
      );
      await copyRows('fieldVersions', 'projectId = ?1');
      await copyRows('tombstones', 'projectId = ?1');
      await archive.execute('DELETE FROM main.layers WHERE isStaged');
      await archive.execute('COMMIT');
    } catch (error) {
      await Promise.allSettled([archive.execute('ROLLBACK')]);
      throw error;
    }
  });
}

/** Leaves the forms, styles, services and settings of the archive's project, without what was surveyed. */
export async function removeSurveyedRows(archive: SqlExecutor): Promise<void> {
  await archive.execute('DELETE FROM features');
  await archive.execute(
    "DELETE FROM layers WHERE deletedAt IS NOT NULL OR kind = 'raster'",
  );
  await archive.execute('DELETE FROM folders WHERE deletedAt IS NOT NULL');
  await archive.execute('UPDATE layers SET isLocked = 0');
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
