import {listLayerFeatures} from '@/database/features/readFeatures';
import type {AttributeField, FieldType} from '@/models/attributeSchema';
import {createAttributeField} from '@/models/attributeSchema';
import type {FeatureDraft} from '@/models/feature';
import type {Geometry} from '@/models/geometry';

import {createTestLayer} from './createTestLayer';
import {createTestProject} from './createTestProject';

const WAYPOINT_GEOMETRY: Geometry = {
  type: 'Point',
  coordinates: [14.750123456789, 50.588765432101, 412.36],
};

/** A field whose key is also its name. */
export function createTestField(
  key: string,
  type: FieldType,
  overrides: Partial<AttributeField> = {},
): AttributeField {
  return {...createAttributeField(key, key, type), key, ...overrides};
}

export function createWaypointDraft(layerId: string): FeatureDraft {
  return {layerId, kind: 'waypoint', geometry: WAYPOINT_GEOMETRY};
}

/** A project with one point layer that has `fields` and a waypoint for each of `drafts`. */
export async function createFormLayer(
  fields: AttributeField[],
  drafts: Partial<FeatureDraft>[] = [],
) {
  const {context, projectId} = await createTestProject();
  const {database} = context;
  const {layer, features} = await createTestLayer(context, projectId, {
    name: 'Poles',
    kind: 'point',
    fields,
    features: drafts.map(draft => ({geometry: WAYPOINT_GEOMETRY, ...draft})),
  });
  const listFeatures = (layerId = layer.id) =>
    listLayerFeatures(database, layerId, {afterRowId: 0, limit: -1});
  return {context, database, projectId, layer, features, listFeatures};
}
