import type {StorageContext} from '@/runtime/AppContext';

import {createNodeFiles} from './nodeFiles';
import {createNodeSqlite} from './nodeSqlite';
import type {NodeStorage} from './NodeStorage';
import {createNodeZip} from './nodeZip';

export function createStorageServices(
  storage: NodeStorage,
): StorageContext['services'] {
  return {
    files: createNodeFiles(storage),
    sqlite: createNodeSqlite(storage),
    zip: createNodeZip(storage),
  };
}
