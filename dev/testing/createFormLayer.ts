import {createFeatures} from '@/database/features/editFeatures';
import {listLayerFeatures} from '@/database/features/readFeatures';
import {createLayer} from '@/database/layers';
import {createProject} from '@/database/projects';
import {schemaTable} from '@/database/schemas';
import {initializeTranslations} from '@/locales/translations';
import type {AttributeField, FieldType} from '@/models/attributeSchema';
import {createAttributeField} from '@/models/attributeSchema';
import type {FeatureDraft} from '@/models/feature';

import {createTestStorage} from './createTestStorage';

/** A field whose key is also its name. */
export function createTestField(
  key: string,
  type: FieldType,
  overrides: Partial<AttributeField> = {},
): AttributeField {
  return {...createAttributeField(key, key, type), key, ...overrides};
}

export function createWaypointDraft(layerId: string): FeatureDraft {
  const coordinates = [14.750123456789, 50.588765432101, 412.36];
  return {layerId, kind: 'waypoint', geometry: {type: 'Point', coordinates}};
}

/** A project with one point layer that has `fields` and a waypoint for each of `drafts`. */
export async function createFormLayer(
  fields: AttributeField[],
  drafts: Partial<FeatureDraft>[] = [],
) {
  await initializeTranslations();
  const context = await createTestStorage();
  const {database} = context;
  const {layer, features} = await database.write(async transaction => {
    const {id: projectId} = await createProject(transaction, 'Plot A');
    const schema = await schemaTable.create(transaction, projectId, {
      name: 'Poles',
      fields,
    });
    const poleLayer = await createLayer(transaction, projectId, {
      name: 'Poles',
      kind: 'point',
      schemaId: schema.id,
    });
    return {
      layer: poleLayer,
      features: await createFeatures(
        transaction,
        projectId,
        drafts.map(draft => ({...createWaypointDraft(poleLayer.id), ...draft})),
      ),
    };
  });
  const listFeatures = (layerId = layer.id) =>
    listLayerFeatures(database, layerId, {afterRowId: 0, limit: -1});
  const {projectId} = layer;
  return {context, database, projectId, layer, features, listFeatures};
}
