import {createFeatures} from '@/database/features/editFeatures';
import type {StoredFeature} from '@/database/features/readFeatures';
import type {LayerDraft} from '@/database/layers';
import {createLayer} from '@/database/layers';
import {schemaTable} from '@/database/schemas';
import type {
  AttributeField,
  Attributes,
  FieldType,
} from '@/models/attributeSchema';
import {createAttributeField} from '@/models/attributeSchema';
import type {FeatureDraft} from '@/models/feature';
import {createId} from '@/models/id';
import type {Layer} from '@/models/layer';
import type {StorageContext} from '@/runtime/AppContext';

export interface TestLayer extends Partial<LayerDraft> {
  /** The form's fields, or their types by name. Null makes a layer without a form. */
  fields?: AttributeField[] | Record<string, FieldType> | null;
  /** `values` are by field name. */
  features: (Pick<FeatureDraft, 'geometry'> &
    Partial<FeatureDraft> & {values?: Attributes})[];
}

export function createTestLayer(
  {database}: Pick<StorageContext, 'database'>,
  projectId: string,
  {fields: form = {}, features, ...layerDraft}: TestLayer,
): Promise<{layer: Layer; features: StoredFeature[]}> {
  const fields = Array.isArray(form)
    ? form
    : Object.entries(form ?? {}).map(([name, type]) =>
        createAttributeField(createId(), name, type),
      );
  return database.write(async transaction => {
    const {name: layerName = 'Layer'} = layerDraft;
    const schema =
      form &&
      (await schemaTable.create(transaction, projectId, {
        name: layerName,
        fields,
      }));
    const layer = await createLayer(transaction, projectId, {
      name: layerName,
      kind: 'mixed',
      schemaId: schema?.id ?? null,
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
