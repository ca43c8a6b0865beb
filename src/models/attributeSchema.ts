import {z} from 'zod';

import {sharedEntitySchema} from './sharedEntity';

export const FIELD_TYPES = [
  'text',
  'integer',
  'decimal',
  'date',
  'boolean',
  'list',
] as const;

export type FieldType = (typeof FIELD_TYPES)[number];

/** A date is a `YYYY-MM-DD` string, so no time zone can shift it. */
export const attributeValueSchema = z.union([
  z.string(),
  z.number(),
  z.boolean(),
]);

export type AttributeValue = z.infer<typeof attributeValueSchema>;

/** Values by `AttributeField.key`. An unanswered field has no entry. */
export type Attributes = Record<string, AttributeValue>;

/** The `defaultValue` of a date field that starts at the day of capture. */
export const TODAY = 'today';

export const attributeFieldSchema = z.object({
  id: z.string(),
  /** The field's permanent key in `Attributes`. It is short because every feature repeats it. */
  key: z.string().regex(/^[a-z0-9]+$/),
  name: z.string(),
  type: z.enum(FIELD_TYPES),
  isRequired: z.boolean(),
  options: z.array(z.string()),
  defaultValue: attributeValueSchema.nullable(),
  keepsLastValue: z.boolean(),
});

export type AttributeField = z.infer<typeof attributeFieldSchema>;

export const attributeSchemaSchema = sharedEntitySchema.extend({
  name: z.string(),
  fields: z.array(attributeFieldSchema),
});

export type AttributeSchema = z.infer<typeof attributeSchemaSchema>;

/** `id` is a random UUID, so that two crews who each add a field get different keys. */
export function createAttributeField(
  id: string,
  name: string,
  type: FieldType,
): AttributeField {
  return {
    id,
    key: `f${id.slice(0, 8)}`,
    name,
    type,
    isRequired: false,
    options: [],
    defaultValue: null,
    keepsLastValue: false,
  };
}
