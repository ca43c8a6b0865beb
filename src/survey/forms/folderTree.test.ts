import type {Folder} from '@/models/folder';

import {formatFolderPath, listFolderTree} from './folderTree';

function listPaths(parentsByName: Record<string, string | null>): string[] {
  const folders = Object.entries(parentsByName).map(
    ([name, parentId]) => ({id: name, name, parentId}) as Folder,
  );
  return listFolderTree(folders).map(formatFolderPath);
}

it('lists subfolders under their parent, in natural order', () => {
  expect(listPaths({B: null, 'Day 10': 'A', 'Day 2': 'A', A: null})).toEqual([
    'A',
    'A / Day 2',
    'A / Day 10',
    'B',
  ]);
});

it('lists a folder whose parent is deleted at the top level', () => {
  expect(listPaths({A: 'deleted'})).toEqual(['A']);
});

it('lists each folder of a cycle once', () => {
  expect(listPaths({A: 'B', B: 'A'})).toEqual(['A', 'A / B']);
});
