import type {Transaction} from '@/database/AppDatabase';
import {
  rewriteFieldValues,
  visitFieldValues,
} from '@/database/features/fieldValues';
import {layerTable} from '@/database/layers';
import {listLayerFields, schemaTable} from '@/database/schemas';
import type {
  AttributeField,
  AttributeValue,
  FieldType,
} from '@/models/attributeSchema';
import {createAttributeField} from '@/models/attributeSchema';
import {createId} from '@/models/id';
import type {Layer} from '@/models/layer';
import type {LayerStyle} from '@/models/layerStyle';
import type {TaskOptions} from '@/models/task';
import type {SqlExecutor} from '@/services/SqliteService';

import {createValueConverter} from './convertValue';

export type FieldDefinition = Omit<AttributeField, 'id' | 'key'>;

export interface ValueCounts {
  answeredCount: number;
  /** The values that the change would clear. */
  lostCount: number;
}

export function hasSameName(first: string, second: string): boolean {
  return first.trim().toLowerCase() === second.trim().toLowerCase();
}

/** Returns a field with its own ID and key. */
export function createField(definition: FieldDefinition): AttributeField {
  const {id, key} = createAttributeField(
    createId(),
    definition.name,
    definition.type,
  );
  return {...definition, id, key};
}

/** Changes the definitions of the layer's fields and no values. The layer gets a schema if it has none. */
export async function updateFields(
  transaction: Transaction,
  layerId: string,
  mapFields: (fields: AttributeField[]) => AttributeField[],
): Promise<void> {
  const layer = await layerTable.rows.get(transaction, layerId);
  const fields = mapFields(await listLayerFields(transaction, layer));
  if (layer.schemaId) {
    await schemaTable.update(transaction, layer.schemaId, {fields});
  } else if (fields.length > 0) {
    const schema = await schemaTable.create(transaction, layer.projectId, {
      name: layer.name,
      fields,
    });
    await layerTable.update(transaction, layerId, {schemaId: schema.id});
  }
}

/** Appends copies of the definitions whose names the layer does not have yet. Returns how many. */
export async function addMissingFields(
  transaction: Transaction,
  layerId: string,
  definitions: FieldDefinition[],
): Promise<number> {
  let addedCount = 0;
  await updateFields(transaction, layerId, fields => {
    const missing = definitions.filter(
      ({name}) => !fields.some(field => hasSameName(field.name, name)),
    );
    addedCount = missing.length;
    return [...fields, ...missing.map(createField)];
  });
  return addedCount;
}

// Deleted layers count, so that a restored one has values of the right types.
async function listLayersWithSameSchema(
  sql: SqlExecutor,
  layerId: string,
): Promise<Layer[]> {
  const {schemaId} = await layerTable.rows.get(sql, layerId);
  return layerTable.rows.select(sql, 'WHERE schemaId = ?', [schemaId]);
}

function createValueMapper(
  nextType: FieldType | null,
): (value: AttributeValue) => AttributeValue | null {
  return nextType ? createValueConverter(nextType) : () => null;
}

/** Counts what changing the field to `nextType`, or deleting it (null), would affect. */
export async function countAffectedValues(
  sql: SqlExecutor,
  layerId: string,
  key: string,
  nextType: FieldType | null,
): Promise<ValueCounts> {
  const mapValue = createValueMapper(nextType);
  const counts = {answeredCount: 0, lostCount: 0};
  const layers = await listLayersWithSameSchema(sql, layerId);
  for (const {id, projectId} of layers.filter(layer => !layer.deletedAt)) {
    await visitFieldValues(sql, {projectId, layerId: id, key}, rows => {
      for (const [, , deletedAt, value] of rows) {
        if (deletedAt === null) {
          counts.answeredCount++;
          counts.lostCount += mapValue(value) === null ? 1 : 0;
        }
      }
    });
  }
  return counts;
}

/** Converts the colour rules on the field, and drops the rules and label that can no longer apply. */
function adaptStyle(
  style: LayerStyle,
  key: string,
  nextType: FieldType | null,
): LayerStyle {
  const {colorRules} = style;
  const labelField =
    style.labelField === key && nextType === null ? null : style.labelField;
  if (colorRules?.fieldKey !== key) {
    return {...style, labelField};
  }
  if (colorRules.type === 'range') {
    const isNumeric = nextType === 'integer' || nextType === 'decimal';
    return {...style, labelField, colorRules: isNumeric ? colorRules : null};
  }
  const mapValue = createValueMapper(nextType);
  const rules = colorRules.rules.flatMap(rule => {
    const value = mapValue(rule.value);
    return value === null ? [] : {...rule, value};
  });
  return {
    ...style,
    labelField,
    colorRules: rules.length > 0 ? {...colorRules, rules} : null,
  };
}

/** Replaces the field's definition, or deletes it (null). A new type converts its values. */
export async function changeField(
  transaction: Transaction,
  layerId: string,
  field: AttributeField,
  definition: FieldDefinition | null,
  options?: TaskOptions,
): Promise<void> {
  const {id, key} = field;
  await updateFields(transaction, layerId, fields =>
    fields.flatMap(other => {
      if (other.key !== key) {
        return other;
      }
      return definition ? {...definition, id, key} : [];
    }),
  );
  const nextType = definition?.type ?? null;
  if (nextType === field.type) {
    return;
  }
  for (const layer of await listLayersWithSameSchema(transaction, layerId)) {
    await rewriteFieldValues(
      transaction,
      {projectId: layer.projectId, layerId: layer.id, key},
      createValueMapper(nextType),
      options,
    );
    await layerTable.update(transaction, layer.id, {
      style: adaptStyle(layer.style, key, nextType),
    });
  }
}
