import type {AttributeField, AttributeSchema} from '@/models/attributeSchema';
import {attributeSchemaSchema} from '@/models/attributeSchema';
import type {Layer} from '@/models/layer';
import type {SqlExecutor} from '@/services/SqliteService';

import {SCHEMA_FIELD_CODEC} from './fieldCodecs';
import {SharedTable} from './SharedTable';

export const schemaTable = new SharedTable<AttributeSchema>({
  name: 'schemas',
  schema: attributeSchemaSchema,
  jsonFields: ['fields'],
  fieldCodec: SCHEMA_FIELD_CODEC,
});

export async function listLayerFields(
  sql: SqlExecutor,
  layer: Layer,
): Promise<AttributeField[]> {
  return layer.schemaId
    ? (await schemaTable.rows.get(sql, layer.schemaId)).fields
    : [];
}
