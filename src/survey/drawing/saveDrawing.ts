import type {Transaction} from '@/database/AppDatabase';
import {createFeatures, updateFeature} from '@/database/features/editFeatures';
import {getFeature} from '@/database/features/readFeatures';
import {layerTable} from '@/database/layers';
import {writeSetting} from '@/database/settings';
import type {FeatureDraft} from '@/models/feature';
import type {Layer} from '@/models/layer';
import {UserError} from '@/models/UserError';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Drawing} from './drawing';
import {getDrawingSetting} from './drawing';
import type {DrawnFields} from './DrawingTool';
import {ensureCaptureLayer} from './ensureCaptureLayer';
import type {Shape, Vertex} from './shape';
import {DRAWING_TOOLS} from './tools';

function buildFeatures({toolName, shape}: Drawing): DrawnFields[] {
  const features = DRAWING_TOOLS[toolName].buildFeatures(shape);
  if (features.length === 0) {
    throw new UserError('tools:errors.incomplete');
  }
  return features;
}

function convertToEllipsoidalHeights(shape: Shape): Shape {
  const convertVertex = (vertex: Vertex): Vertex => {
    if (!vertex.observation) {
      return vertex;
    }
    const [lon, lat] = vertex.position;
    const heightM = vertex.observation.ellipsoidalHeightM;
    return {
      ...vertex,
      position: heightM === null ? [lon, lat] : [lon, lat, heightM],
    };
  };
  return {
    ...shape,
    paths: shape.paths.map(path => ({
      ...path,
      vertices: path.vertices.map(convertVertex),
    })),
  };
}

/** Returns the draft that the feature form opens with. Only its layer is stored. */
export async function createFeatureDraft(
  transaction: Transaction,
  projectId: string,
  drawing: Drawing,
): Promise<FeatureDraft> {
  const {toolName, featureId} = drawing;
  const [fields] = buildFeatures(drawing);
  const {target} = DRAWING_TOOLS[toolName];
  const layer = await ensureCaptureLayer(transaction, projectId, target);
  return {...fields, id: featureId, layerId: layer.id, kind: toolName};
}

/** Stores a new sketch, which has no form. */
export async function saveSketch(
  transaction: Transaction,
  projectId: string,
  drawing: Drawing,
): Promise<void> {
  const layer = await ensureCaptureLayer(transaction, projectId, 'sketch');
  await createFeatures(
    transaction,
    projectId,
    buildFeatures(drawing).map(fields => ({
      ...fields,
      layerId: layer.id,
      kind: 'sketch',
    })),
  );
  await writeSetting(transaction, getDrawingSetting(projectId), null);
}

export async function getUnlockedLayer(
  sql: SqlExecutor,
  layerId: string,
): Promise<Layer> {
  const layer = await layerTable.rows.get(sql, layerId);
  if (layer.isLocked) {
    throw new UserError('tools:errors.layerLocked', {name: layer.name});
  }
  return layer;
}

/** Replaces a stored feature's geometry. Strokes that were added with another pen become new features. */
export async function saveEditedGeometry(
  transaction: Transaction,
  drawing: Drawing,
): Promise<void> {
  const {projectId, layerId, kind} = await getFeature(
    transaction,
    drawing.featureId,
  );
  const layer = await getUnlockedLayer(transaction, layerId);
  const [fields, ...addedFeatures] = buildFeatures(
    layer.heightReference === 'ellipsoidal'
      ? {...drawing, shape: convertToEllipsoidalHeights(drawing.shape)}
      : drawing,
  );
  await updateFeature(transaction, drawing.featureId, fields);
  await createFeatures(
    transaction,
    projectId,
    addedFeatures.map(addedFields => ({...addedFields, layerId, kind})),
  );
  await writeSetting(transaction, getDrawingSetting(projectId), null);
}
