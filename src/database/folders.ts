import type {Folder} from '@/models/folder';
import {folderSchema} from '@/models/folder';

import {SharedTable} from './SharedTable';

export const folderTable = new SharedTable<Folder>({
  name: 'folders',
  schema: folderSchema,
  booleanFields: ['isVisible'],
  localFields: ['isVisible'],
});
