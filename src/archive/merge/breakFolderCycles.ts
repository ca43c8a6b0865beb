import type {Transaction} from '@/database/AppDatabase';
import {folderTable} from '@/database/folders';

/** Two crews can each move a folder into the other's. The folder with the lowest ID then moves to the top level. */
export async function breakFolderCycles(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  const folders = await folderTable.rows.select(
    transaction,
    'WHERE projectId = ? ORDER BY id',
    [projectId],
  );
  const parentIds = new Map(
    folders.map(folder => [folder.id, folder.parentId]),
  );
  for (const {id} of folders) {
    let ancestorId = parentIds.get(id);
    for (
      let depth = 0;
      ancestorId && ancestorId !== id && depth < folders.length;
      depth++
    ) {
      ancestorId = parentIds.get(ancestorId);
    }
    if (ancestorId === id) {
      parentIds.set(id, null);
      await folderTable.update(transaction, id, {parentId: null});
    }
  }
}
