import {observationSchema} from '@/models/observation';
import type {Project} from '@/models/project';
import type {SharedEntity} from '@/models/sharedEntity';
import {mapInSlices} from '@/models/task';

import {alertTable} from '../alerts';
import {ID_LIST_CLAUSE} from '../EntityTable';
import type {StoredFeature} from '../features/readFeatures';
import {listFeaturesById} from '../features/readFeatures';
import {
  GEOMETRY_FIELDS,
  insertStoredFeatures,
  replaceStoredFeatures,
} from '../features/storeFeatures';
import {createPlainFieldCodec, FEATURE_FIELD_CODEC} from '../fieldCodecs';
import {folderTable} from '../folders';
import {geoidTable} from '../geoids';
import {layerTable} from '../layers';
import {photoTable} from '../photos';
import {projectTable} from '../projects';
import {schemaTable} from '../schemas';
import {shiftGridTable} from '../shiftGrids';
import {
  removeFromSpatialIndex,
  reportFeatureChanges,
} from '../spatialIndex/updateSpatialIndex';
import {stakedPointTable} from '../stakedPoints';
import {rasterSourceTable} from '../tileSources';
import type {ReplicatedTable} from './ReplicatedTable';
import {createReplicatedTable} from './ReplicatedTable';

/** A project merges like its entities, but it is deleted only on one device, never by a merge. */
const replicatedProjects: ReplicatedTable<Project & SharedEntity> = {
  name: 'projects',
  codec: createPlainFieldCodec(),
  pathColumns: [],
  largeProperties: [],
  getProjectCondition: () => 'id = ?1',
  async read(sql, ids) {
    const projects = await projectTable.select(sql, ID_LIST_CLAUSE, [
      JSON.stringify(ids),
    ]);
    return projects.map(project => ({
      ...project,
      projectId: project.id,
      deletedAt: null,
    }));
  },
  insert: (transaction, projects) =>
    projectTable.insertAll(transaction, projects),
  async replace(transaction, replacements) {
    for (const {next} of replacements) {
      await projectTable.update(transaction, next);
    }
  },
  remove: (transaction, ids) => projectTable.deleteAll(transaction, ids),
};

export const replicatedFeatures: ReplicatedTable<StoredFeature> = {
  name: 'features',
  codec: FEATURE_FIELD_CODEC,
  pathColumns: [],
  largeProperties: GEOMETRY_FIELDS,
  getProjectCondition: databaseName =>
    `layerId IN (SELECT id FROM ${databaseName}.layers WHERE projectId = ?1)`,
  async read(sql, ids) {
    const features = await listFeaturesById(sql, ids);
    // An archive comes from outside. The phone's own reads trust what passed here.
    await mapInSlices(
      features.flatMap(feature => Object.values(feature.observations ?? {})),
      observation => observationSchema.parse(observation),
    );
    return features;
  },
  insert: insertStoredFeatures,
  replace: (transaction, replacements) =>
    replaceStoredFeatures(
      transaction,
      replacements.map(({previous, next}) => ({
        previous,
        next: {...next, rowId: previous.rowId},
      })),
    ),
  async remove(transaction, ids) {
    const parameters = [JSON.stringify(ids)];
    const [{json}] = await transaction.execute<{json: string}>(
      `SELECT json_group_array(rowId) AS json FROM features ${ID_LIST_CLAUSE}`,
      parameters,
    );
    const rowIds: number[] = JSON.parse(json);
    await reportFeatureChanges(transaction, rowIds);
    await removeFromSpatialIndex(transaction, rowIds);
    await transaction.execute(
      `DELETE FROM features ${ID_LIST_CLAUSE}`,
      parameters,
    );
  },
};

/** The tables that do not depend on features. */
export const SETUP_TABLES: ReplicatedTable[] = [
  replicatedProjects,
  createReplicatedTable(schemaTable),
  createReplicatedTable(layerTable),
  createReplicatedTable(rasterSourceTable, ['filePath']),
  createReplicatedTable(geoidTable, ['filePath']),
  createReplicatedTable(shiftGridTable, ['filePath']),
  createReplicatedTable(folderTable),
];

/** Each table comes after the tables that it refers to. */
export const REPLICATED_TABLES: ReplicatedTable[] = [
  ...SETUP_TABLES,
  replicatedFeatures,
  createReplicatedTable(photoTable, ['filePath', 'annotatedPath']),
  createReplicatedTable(alertTable),
  createReplicatedTable(stakedPointTable),
];
