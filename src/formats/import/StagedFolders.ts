import type {Transaction} from '@/database/AppDatabase';
import {insertStagedFolder} from '@/database/stagedImport';
import type {Folder} from '@/models/folder';
import {createId} from '@/models/id';

function createKey(parentId: string | null, name: string): string {
  return `${parentId}/${name}`;
}

/** Turns folder paths into folders, reusing those that the project already has. */
export class StagedFolders {
  readonly createdIds: string[] = [];
  private readonly idsByKey: Map<string, string>;
  private readonly unsavedFolders: Omit<Folder, 'deletedAt'>[] = [];

  constructor(
    private readonly projectId: string,
    existingFolders: Folder[],
  ) {
    this.idsByKey = new Map(
      existingFolders.map(({id, parentId, name}) => [
        createKey(parentId, name),
        id,
      ]),
    );
  }

  /** Call `save` before storing a feature with the returned ID. */
  getFolderId(path: string[]): string | null {
    return path.reduce<string | null>(
      (parentId, name) =>
        this.idsByKey.get(createKey(parentId, name)) ??
        this.createFolder(parentId, name),
      null,
    );
  }

  async save(transaction: Transaction): Promise<void> {
    for (const folder of this.unsavedFolders.splice(0)) {
      await insertStagedFolder(transaction, folder);
    }
  }

  private createFolder(parentId: string | null, name: string): string {
    const id = createId();
    const now = Date.now();
    this.idsByKey.set(createKey(parentId, name), id);
    this.createdIds.push(id);
    this.unsavedFolders.push({
      id,
      projectId: this.projectId,
      createdAt: now,
      updatedAt: now,
      name,
      parentId,
      isVisible: true,
    });
    return id;
  }
}
