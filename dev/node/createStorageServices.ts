import './defineSelf';

import type {StorageContext} from '@/runtime/AppContext';

import {createNodeFiles} from './nodeFiles';
import {createNodeGraphics} from './nodeGraphics';
import {createNodeSqlite} from './nodeSqlite';
import type {NodeStorage} from './NodeStorage';
import {createNodeZip} from './nodeZip';

export function createStorageServices(
  storage: NodeStorage,
): StorageContext['services'] {
  return {
    files: createNodeFiles(storage),
    graphics: createNodeGraphics(),
    sqlite: createNodeSqlite(storage),
    zip: createNodeZip(storage),
  };
}
