import type {Folder} from '@/models/folder';
import type {Layer} from '@/models/layer';
import type {Photo} from '@/models/photo';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from './AppDatabase';
import {folderTable} from './folders';
import {layerTable} from './layers';
import {photoTable} from './photos';
import {removeFromSpatialIndex} from './spatialIndex/updateSpatialIndex';

/** A folder of an unfinished import counts as deleted at this time, so that nothing lists it. */
const STAGED_FOLDER_DELETED_AT = 0;

export function listStagedLayers(sql: SqlExecutor): Promise<Layer[]> {
  return layerTable.rows.select(sql, 'WHERE isStaged');
}

export function insertStagedFolder(
  transaction: Transaction,
  folder: Omit<Folder, 'deletedAt'>,
): Promise<void> {
  return folderTable.rows.insert(transaction, {
    ...folder,
    deletedAt: STAGED_FOLDER_DELETED_AT,
  });
}

export async function listStagedFolderIds(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.execute<{id: string}>(
    'SELECT id FROM folders WHERE deletedAt = ?',
    [STAGED_FOLDER_DELETED_AT],
  );
  return rows.map(row => row.id);
}

export async function publishStagedFolders(
  transaction: Transaction,
  ids: string[],
): Promise<void> {
  await transaction.execute(
    'UPDATE folders SET deletedAt = NULL WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  transaction.reportChange({table: 'folders'});
}

export async function deleteStagedFolders(
  transaction: Transaction,
  ids: string[],
): Promise<void> {
  await transaction.execute(
    'DELETE FROM folders WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}

export function listLayerPhotos(
  sql: SqlExecutor,
  layerId: string,
): Promise<Photo[]> {
  return photoTable.rows.select(
    sql,
    'JOIN features ON features.id = photos.featureId WHERE layerId = ?',
    [layerId],
  );
}

/** Deletes up to `maxCount` features of the layer without tombstones. Returns how many it has deleted. */
export async function deleteStagedFeatures(
  transaction: Transaction,
  layerId: string,
  maxCount: number,
): Promise<number> {
  const rows = await transaction.execute<{rowId: number}>(
    'SELECT rowId FROM features WHERE layerId = ? LIMIT ?',
    [layerId, maxCount],
  );
  const rowIds = rows.map(row => row.rowId);
  await removeFromSpatialIndex(transaction, rowIds);
  await transaction.execute(
    'DELETE FROM features WHERE rowId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(rowIds)],
  );
  return rowIds.length;
}

/** Rewrites the numbers and booleans of one attribute as text. */
export async function convertAttributeToText(
  transaction: Transaction,
  layerId: string,
  key: string,
): Promise<void> {
  const path = `$.${key}`;
  // Concatenation drops the JSON subtype, so json_set stores a string.
  await transaction.execute(
    `UPDATE features SET attributes = json_set(attributes, ?, (attributes -> ?) || '')
     WHERE layerId = ? AND json_type(attributes, ?) <> 'text'`,
    [path, path, layerId, path],
  );
}
