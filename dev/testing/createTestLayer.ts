import {createFeatures} from '@/database/features/editFeatures';
import type {StoredFeature} from '@/database/features/readFeatures';
import type {LayerDraft} from '@/database/layers';
import {createLayer} from '@/database/layers';
import {schemaTable} from '@/database/schemas';
import type {Attributes, FieldType} from '@/models/attributeSchema';
import {createAttributeField} from '@/models/attributeSchema';
import type {FeatureDraft} from '@/models/feature';
import {createId} from '@/models/id';
import type {Layer} from '@/models/layer';
import type {StorageContext} from '@/runtime/AppContext';

export interface TestLayer extends Partial<LayerDraft> {
  /** Types by field name. */
  fields?: Record<string, FieldType>;
  /** `values` are by field name. */
  features: (Pick<FeatureDraft, 'geometry'> &
    Partial<FeatureDraft> & {values?: Attributes})[];
}

export function createTestLayer(
  {database}: StorageContext,
  projectId: string,
  {fields: fieldTypes = {}, features, ...layerDraft}: TestLayer,
): Promise<{layer: Layer; features: StoredFeature[]}> {
  const fields = Object.entries(fieldTypes).map(([name, type]) =>
    createAttributeField(createId(), name, type),
  );
  return database.write(async transaction => {
    const schema = await schemaTable.create(transaction, projectId, {
      name: 'Schema',
      fields,
    });
    const layer = await createLayer(transaction, projectId, {
      name: 'Layer',
      kind: 'mixed',
      schemaId: schema.id,
      ...layerDraft,
    });
    const drafts = features.map(({values = {}, ...draft}): FeatureDraft => ({
      layerId: layer.id,
      kind: 'waypoint',
      attributes: Object.fromEntries(
        fields
          .filter(({name}) => name in values)
          .map(({key, name}) => [key, values[name]]),
      ),
      ...draft,
    }));
    return {
      layer,
      features: await createFeatures(transaction, projectId, drafts),
    };
  });
}
