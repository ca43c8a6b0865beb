import {copyFileSync} from 'node:fs';
import {basename} from 'node:path';

import {createProjectArchive} from '@/archive/createProjectArchive';
import type {ReceivingContext} from '@/archive/maps/receiveMaps';
import type {MergeSide} from '@/archive/merge/mergeReplicas';
import type {MergeConflict, MergePreview} from '@/archive/merge/previewMerge';
import {mergeArchive, previewArchiveMerge} from '@/archive/receiveProject';
import type {UnpackedArchive} from '@/archive/unpackArchive';
import {unpackArchive} from '@/archive/unpackArchive';
import type {AppDatabase, Transaction} from '@/database/AppDatabase';
import {createFeatures, updateFeature} from '@/database/features/editFeatures';
import type {FeatureChanges} from '@/database/features/editFeatures';
import {getFeature} from '@/database/features/readFeatures';
import {photoTable} from '@/database/photos';
import {createProject} from '@/database/projects';
import {REPLICATED_TABLES} from '@/database/replication/replicatedTables';
import type {Feature} from '@/models/feature';
import {createId} from '@/models/id';
import {storePhoto} from '@/photos/storePhoto';
import type {StorageContext} from '@/runtime/AppContext';
import {getProjectDirectory} from '@/runtime/storagePaths';
import {TileFiles} from '@/tiles/TileFiles';

import {createTestField} from './createFormLayer';
import {createTestLayer} from './createTestLayer';
import {createTestStorage} from './createTestStorage';

export interface PoleProject {
  projectId: string;
  layerId: string;
  schemaId: string;
  featureIds: string[];
}

/** One crew's phone, for tests of sharing, merging and restoring. */
export class TestPhone implements ReceivingContext {
  readonly database: AppDatabase;
  readonly services: StorageContext['services'];

  readonly tiles: ReceivingContext['tiles'];

  constructor({database, services}: StorageContext) {
    this.database = database;
    this.services = services;
    this.tiles = {files: new TileFiles(services)};
  }

  static async create(): Promise<TestPhone> {
    return new TestPhone(await createTestStorage());
  }

  write<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.database.write(operation);
  }

  /** A project with a form and three poles. */
  async createPoleProject(): Promise<PoleProject> {
    const {id: projectId} = await this.write(transaction =>
      createProject(transaction, 'North ridge'),
    );
    const {layer, features} = await createTestLayer(this, projectId, {
      name: 'Poles',
      kind: 'point',
      fields: ['material', 'height'].map(key => createTestField(key, 'text')),
      features: [1, 2, 3].map(number => ({
        name: `P-${number}`,
        values: {material: 'wood'},
        geometry: {type: 'Point', coordinates: [14 + number / 1000, 50.5, 400]},
      })),
    });
    return {
      projectId,
      layerId: layer.id,
      schemaId: layer.schemaId!,
      featureIds: features.map(feature => feature.id),
    };
  }

  async addFeature(
    {projectId, layerId}: PoleProject,
    name: string,
  ): Promise<string> {
    const [feature] = await this.write(transaction =>
      createFeatures(transaction, projectId, [
        {
          layerId,
          name,
          kind: 'waypoint',
          geometry: {type: 'Point', coordinates: [14, 50]},
        },
      ]),
    );
    return feature.id;
  }

  async editFeature(id: string, changes: FeatureChanges): Promise<void> {
    await this.write(transaction => updateFeature(transaction, id, changes));
  }

  getFeature(id: string): Promise<Feature> {
    return getFeature(this.database, id);
  }

  async addPhoto(
    projectId: string,
    featureId: string,
    content: string,
  ): Promise<void> {
    const {files} = this.services;
    const sourcePath = `${files.cacheDirectory}/${createId()}.jpg`;
    await files.writeFile(sourcePath, Buffer.from(content));
    const filePath = await storePhoto(files, projectId, sourcePath);
    const fields = {
      featureId,
      filePath,
      annotatedPath: null,
      takenAt: null,
      lat: null,
      lon: null,
    };
    await this.write(transaction =>
      photoTable.create(transaction, projectId, fields),
    );
  }

  /** Throws if a photo's file is missing. */
  async readPhotos(projectId: string): Promise<string[]> {
    const {files} = this.services;
    const photos = await photoTable.list(this.database, projectId);
    const contents = await Promise.all(
      photos.map(photo =>
        files.readFile(
          `${getProjectDirectory(files, projectId)}/${photo.filePath}`,
        ),
      ),
    );
    return contents.map(bytes => Buffer.from(bytes).toString()).sort();
  }

  /** The versioned values of every entity that is not deleted, by ID. */
  async readContent(projectId: string): Promise<Record<string, unknown>> {
    const content: Record<string, unknown> = {};
    for (const table of REPLICATED_TABLES) {
      const rows = await this.database.execute<{id: string}>(
        `SELECT id FROM ${table.name} WHERE ${table.getProjectCondition('main')}`,
        [projectId],
      );
      for (const entity of await table.read(
        this.database,
        rows.map(row => row.id),
      )) {
        if (entity.deletedAt === null) {
          content[entity.id] = table.codec.splitFields(entity);
        }
      }
    }
    return content;
  }

  share(projectId: string): Promise<string> {
    return createProjectArchive(this, projectId);
  }

  unpack(archivePath: string): Promise<UnpackedArchive> {
    const path = `${this.services.files.cacheDirectory}/${createId()}`;
    copyFileSync(archivePath, path);
    return unpackArchive(this.services, {name: basename(archivePath), path});
  }

  /** Previews and merges the archive, and returns the preview. */
  async merge(
    archivePath: string,
    chooseSide: (conflict: MergeConflict) => MergeSide = () => 'local',
  ): Promise<MergePreview> {
    const unpacked = await this.unpack(archivePath);
    const preview = await previewArchiveMerge(this, unpacked);
    const choices = Object.fromEntries(
      preview.conflicts.map(conflict => [conflict.key, chooseSide(conflict)]),
    );
    await mergeArchive(this, unpacked, choices);
    return preview;
  }

  /** Returns a new phone that has opened this phone's archive of the project. */
  async handOver(projectId: string): Promise<TestPhone> {
    const phone = await TestPhone.create();
    await phone.merge(await this.share(projectId));
    return phone;
  }
}
