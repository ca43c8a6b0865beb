import {z} from 'zod';

import {folderTable} from '@/database/folders';
import {layerTable} from '@/database/layers';
import {listLayerFields} from '@/database/schemas';
import type {Setting} from '@/database/settings';
import {readSetting} from '@/database/settings';
import type {
  AttributeField,
  Attributes,
  AttributeValue,
} from '@/models/attributeSchema';
import {attributeValueSchema, TODAY} from '@/models/attributeSchema';
import type {FeatureDraft, FeatureFields} from '@/models/feature';
import {createId} from '@/models/id';
import type {SqlExecutor} from '@/services/SqliteService';

import {parseInputText, toDateText, toInputText} from './attributeText';
import {getNextName} from './getNextName';
import {findIdentifierField} from './nameField';

/** A feature whose form is open and which is not stored yet. */
export interface NewFeature extends FeatureFields {
  id: string;
}

const lastValuesSchema = z.object({
  folderId: z.string().nullable(),
  attributes: z.record(z.string(), attributeValueSchema),
});

/** What this device last saved in a new feature of the layer. Another crew's merged work does not replace it. */
export function getLastValuesSetting(
  projectId: string,
  layerId: string,
): Setting<z.infer<typeof lastValuesSchema>> {
  return {
    name: `lastValues/${layerId}`,
    projectId,
    schema: lastValuesSchema,
    defaultValue: {folderId: null, attributes: {}},
  };
}

function getInitialValue(
  field: AttributeField,
  lastValue: AttributeValue | undefined,
): AttributeValue | null {
  // The field's type may have changed since the value was kept.
  const keptValue = field.keepsLastValue
    ? parseInputText(field.type, toInputText(lastValue))
    : null;
  const isToday = field.type === 'date' && field.defaultValue === TODAY;
  return keptValue ?? (isToday ? toDateText(Date.now()) : field.defaultValue);
}

/** Fills what `draft` leaves open with the next name, the kept values, the defaults and the last folder. */
export async function prepareNewFeature(
  sql: SqlExecutor,
  draft: FeatureDraft,
): Promise<NewFeature> {
  const layer = await layerTable.rows.get(sql, draft.layerId);
  const lastValues = await readSetting(
    sql,
    getLastValuesSetting(layer.projectId, layer.id),
  );
  const fields = await listLayerFields(sql, layer);
  const name = draft.name || (await getNextName(sql, layer.id));
  const attributes: Attributes = {};
  for (const field of fields) {
    const value = getInitialValue(field, lastValues.attributes[field.key]);
    if (value !== null) {
      attributes[field.key] = value;
    }
  }
  const identifierField = findIdentifierField(fields);
  const isImportedLayer = layer.sourceSystem !== null;
  if (isImportedLayer && identifierField?.type === 'text') {
    attributes[identifierField.key] ??= name;
  }
  const folders = await folderTable.list(sql, layer.projectId);
  const lastFolder = folders.find(({id}) => id === lastValues.folderId);
  return {
    id: draft.id ?? createId(),
    folderId: lastFolder?.id ?? null,
    note: '',
    icon: null,
    color: null,
    strokeWidth: null,
    radiusM: null,
    observations: null,
    vertexTimes: null,
    ...draft,
    name,
    attributes: {...attributes, ...draft.attributes},
  };
}
