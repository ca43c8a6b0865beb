import type {Folder} from '@/models/folder';
import {folderSchema} from '@/models/folder';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from './AppDatabase';
import {editFeaturesInBulk} from './features/editFeaturesInBulk';
import {SharedTable} from './SharedTable';

export const folderTable = new SharedTable<Folder>({
  name: 'folders',
  schema: folderSchema,
  booleanFields: ['isVisible'],
  localFields: ['isVisible'],
});

interface FolderContents {
  featureIds: string[];
  childFolderIds: string[];
}

/** Returns the number of features directly in each of the project's folders, by folder ID. */
export async function countFeaturesByFolder(
  sql: SqlExecutor,
  projectId: string,
): Promise<Record<string, number>> {
  const rows = await sql.execute<{id: string; featureCount: number}>(
    `SELECT id, (
       SELECT count(*) FROM features JOIN layers ON layers.id = features.layerId
       WHERE folderId = folders.id AND features.deletedAt IS NULL
         AND layers.deletedAt IS NULL AND NOT layers.isStaged
     ) AS featureCount
     FROM folders WHERE projectId = ?`,
    [projectId],
  );
  return Object.fromEntries(rows.map(row => [row.id, row.featureCount]));
}

async function moveContents(
  transaction: Transaction,
  {featureIds, childFolderIds}: FolderContents,
  folderId: string | null,
): Promise<void> {
  await editFeaturesInBulk(transaction, featureIds, {folderId});
  for (const id of childFolderIds) {
    await folderTable.update(transaction, id, {parentId: folderId});
  }
}

/** Deletes only the folder: its features and subfolders move up a level. Returns them for `restoreFolder`. */
export async function deleteFolder(
  transaction: Transaction,
  {id, parentId}: Folder,
): Promise<FolderContents> {
  const listIds = async (clause: string) => {
    const rows = await transaction.execute<{id: string}>(
      `SELECT id FROM ${clause} = ? AND deletedAt IS NULL`,
      [id],
    );
    return rows.map(row => row.id);
  };
  const contents = {
    featureIds: await listIds('features WHERE folderId'),
    childFolderIds: await listIds('folders WHERE parentId'),
  };
  await moveContents(transaction, contents, parentId);
  await folderTable.markDeleted(transaction, id);
  return contents;
}

export async function restoreFolder(
  transaction: Transaction,
  folderId: string,
  contents: FolderContents,
): Promise<void> {
  await folderTable.restore(transaction, folderId);
  await moveContents(transaction, contents, folderId);
}
