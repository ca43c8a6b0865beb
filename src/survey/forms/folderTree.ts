import type {Folder} from '@/models/folder';

export interface FolderNode {
  folder: Folder;
  /** From the top level down to the parent. */
  ancestors: Folder[];
}

/** Lists folders depth first, siblings by name. */
export function listFolderTree(folders: Folder[]): FolderNode[] {
  const {compare} = new Intl.Collator(undefined, {numeric: true});
  const sortedFolders = [...folders].sort((first, second) =>
    compare(first.name, second.name),
  );
  const ids = new Set<string | null>(folders.map(folder => folder.id));
  const nodesById = new Map<string, FolderNode>();
  const visitFolder = (folder: Folder, ancestors: Folder[]) => {
    if (!nodesById.has(folder.id)) {
      nodesById.set(folder.id, {folder, ancestors});
      sortedFolders
        .filter(child => child.parentId === folder.id)
        .forEach(child => visitFolder(child, [...ancestors, folder]));
    }
  };
  // A merge can delete a parent or close a cycle. Such folders are listed at the top level.
  const topFolders = sortedFolders.filter(folder => !ids.has(folder.parentId));
  for (const folder of [...topFolders, ...sortedFolders]) {
    visitFolder(folder, []);
  }
  return [...nodesById.values()];
}

export function isWithinFolder(node: FolderNode, folderId: string): boolean {
  return [...node.ancestors, node.folder].some(({id}) => id === folderId);
}

export function formatFolderPath({folder, ancestors}: FolderNode): string {
  return [...ancestors, folder].map(({name}) => name).join(' / ');
}
