import {getBaseName} from '@/models/filePath';
import type {TileSource} from '@/models/tileSource';
import {UserError} from '@/models/UserError';
import type {StorageContext} from '@/runtime/AppContext';
import {getProjectDirectory, getTilesDirectory} from '@/runtime/storagePaths';
import type {FileService} from '@/services/FileService';
import type {SqlConnection} from '@/services/SqliteService';

import {prepareTileStore} from './mbtiles/storeSchema';
import {TileStore} from './mbtiles/TileStore';

const FILE_SUFFIX = '.mbtiles';

/** Holds the source's stored tiles, or is the imported file of an MBTiles base map. */
export function getTileFilePath(files: FileService, sourceId: string): string {
  return `${getTilesDirectory(files)}/${sourceId}${FILE_SUFFIX}`;
}

export function createTilesDirectory(files: FileService): Promise<void> {
  return files.makeDirectory(getTilesDirectory(files), {
    isExcludedFromBackup: true,
  });
}

/** Opens each file at most once. A failed attempt is forgotten, so it can be repeated. */
class FilePool<File extends {close(): Promise<void>}> {
  private readonly filesByName = new Map<string, Promise<File>>();

  // SQLite cannot open two files of one name. Names are unique, except in a copied project, whose files are equal.
  open(path: string, openFile: () => Promise<File>): Promise<File> {
    const name = getBaseName(path);
    const file =
      this.filesByName.get(name) ??
      openFile().catch((error: unknown) => {
        this.filesByName.delete(name);
        throw error;
      });
    this.filesByName.set(name, file);
    return file;
  }

  async close(path: string): Promise<void> {
    const name = getBaseName(path);
    const [result] = await Promise.allSettled([this.filesByName.get(name)]);
    this.filesByName.delete(name);
    if (result.status === 'fulfilled') {
      await result.value?.close();
    }
  }

  async closeAll(): Promise<void> {
    for (const name of [...this.filesByName.keys()]) {
      await this.close(name);
    }
  }
}

/** The open SQLite files of all tile sources. */
export class TileFiles {
  private readonly stores = new FilePool<TileStore>();
  private readonly importedFiles = new FilePool<SqlConnection>();
  private isClosed = false;

  constructor(private readonly services: StorageContext['services']) {}

  /** Opens or creates the store of a source that is not an imported MBTiles file. */
  openStore({id, name}: TileSource): Promise<TileStore> {
    const path = getTileFilePath(this.services.files, id);
    return this.stores.open(path, async () => {
      await createTilesDirectory(this.services.files);
      const connection = await this.openConnection(path);
      try {
        await prepareTileStore(connection, name);
        return new TileStore(connection);
      } catch (error) {
        await connection.close();
        throw error;
      }
    });
  }

  /** Opens the file of an MBTiles source or a ground overlay. */
  openImportedFile({
    id,
    name,
    projectFile,
  }: TileSource): Promise<SqlConnection> {
    const {files} = this.services;
    const path = projectFile
      ? `${getProjectDirectory(files, projectFile.projectId)}/${projectFile.filePath}`
      : getTileFilePath(files, id);
    return this.importedFiles.open(path, async () => {
      if (!(await files.exists(path))) {
        throw new UserError('baseMaps:errors.fileMissing', {name});
      }
      return this.openConnection(path);
    });
  }

  /** Returns the IDs of the sources that have a file in the tiles directory. */
  async listSourceIds(): Promise<string[]> {
    const {files} = this.services;
    const directory = getTilesDirectory(files);
    const entries = (await files.exists(directory))
      ? await files.listDirectory(directory)
      : [];
    return entries
      .filter(({name}) => name.endsWith(FILE_SUFFIX))
      .map(({name}) => name.slice(0, -FILE_SUFFIX.length));
  }

  async remove(sourceId: string): Promise<void> {
    const {files} = this.services;
    const path = getTileFilePath(files, sourceId);
    await this.stores.close(path);
    await this.importedFiles.close(path);
    for (const suffix of ['', '-wal', '-shm']) {
      await files.remove(path + suffix);
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.stores.closeAll();
    await this.importedFiles.closeAll();
  }

  private openConnection(path: string): Promise<SqlConnection> {
    if (this.isClosed) {
      throw new Error(`Cannot open ${path} after TileFiles.close`);
    }
    return this.services.sqlite.open(path);
  }
}
