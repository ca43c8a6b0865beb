import {baseMapTable, selectBaseMap} from '@/database/tileSources';
import {createId} from '@/models/id';
import type {Layer} from '@/models/layer';
import type {TaskOptions} from '@/models/task';
import {throwIfCancelled} from '@/models/task';
import type {BaseMap} from '@/models/tileSource';
import type {StorageContext} from '@/runtime/AppContext';

import {createFileLayer} from './createFileLayer';
import type {MbtilesRole, MbtilesSummary} from './mbtiles/readMbtilesSummary';
import {inspectMbtilesCopy} from './mbtiles/readMbtilesSummary';
import {createTilesDirectory, getTileFilePath} from './TileFiles';

interface MbtilesImport {
  path: string;
  name: string;
  /** By default, what the file's metadata says. */
  role?: MbtilesRole;
  /** Applies to an overlay's layer. */
  isStaged?: boolean;
}

interface ImportedMbtiles extends MbtilesSummary {
  /** Null for a base map. */
  layer: Layer | null;
}

async function addMbtilesBaseMap(
  {database, services: {files}}: StorageContext,
  projectId: string,
  path: string,
  fields: Omit<BaseMap, 'id' | 'createdAt' | 'updatedAt'>,
): Promise<void> {
  const id = createId();
  await createTilesDirectory(files);
  await files.move(path, getTileFilePath(files, id));
  await database.write(async transaction => {
    const times = {createdAt: Date.now(), updatedAt: Date.now()};
    await baseMapTable.insert(transaction, {...fields, ...times, id});
    await selectBaseMap(transaction, projectId, id);
  });
}

/** Copies a raster MBTiles file into the app, as the project's base map or as one of its layers. */
export function importMbtiles(
  context: StorageContext,
  projectId: string,
  {path, name, role, isStaged = false}: MbtilesImport,
  {signal}: TaskOptions = {},
): Promise<ImportedMbtiles> {
  return inspectMbtilesCopy(context, path, async (summary, copyPath) => {
    throwIfCancelled(signal);
    const fields = {...summary, name, definition: {type: 'mbtiles'} as const};
    if ((role ?? summary.role) === 'baseMap') {
      await addMbtilesBaseMap(context, projectId, copyPath, fields);
      return {...summary, role: 'baseMap', layer: null};
    }
    const layer = await createFileLayer(
      context,
      projectId,
      {name, isStaged},
      'mbtiles',
      async targetPath => {
        await context.services.files.move(copyPath, targetPath);
        return fields;
      },
    );
    return {...summary, role: 'overlay', layer};
  });
}
