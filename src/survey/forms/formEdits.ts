import {z} from 'zod';

import type {FeatureChanges} from '@/database/features/editFeatures';
import type {AttributeField} from '@/models/attributeSchema';
import type {FeatureFields} from '@/models/feature';

import {parseInputText, toInputText} from './attributeText';
import {findNameField} from './nameField';

/** A form holds only what the user has touched, so saving it cannot alter any other value. */
export const formEditsSchema = z.object({
  name: z.string().optional(),
  note: z.string().optional(),
  folderId: z.string().nullable().optional(),
  icon: z.string().nullable().optional(),
  color: z.string().nullable().optional(),
  /** Input text by `AttributeField.key`. */
  attributes: z.record(z.string(), z.string().optional()).optional(),
});

export type FormEdits = z.infer<typeof formEditsSchema>;

const PLAIN_KEYS = ['name', 'note', 'folderId', 'icon', 'color'] as const;

function listEditedKeys(feature: FeatureFields, edits: FormEdits) {
  return PLAIN_KEYS.filter(
    key => edits[key] !== undefined && edits[key] !== feature[key],
  );
}

function listEditedAttributeKeys(
  feature: FeatureFields,
  edits: FormEdits,
): string[] {
  return Object.entries(edits.attributes ?? {})
    .filter(
      ([key, text]) =>
        text !== undefined && text !== toInputText(feature.attributes[key]),
    )
    .map(([key]) => key);
}

export function hasFormEdits(
  feature: FeatureFields,
  edits: FormEdits,
): boolean {
  return (
    listEditedKeys(feature, edits).length > 0 ||
    listEditedAttributeKeys(feature, edits).length > 0
  );
}

export function getEditedName(
  feature: FeatureFields,
  fields: AttributeField[],
  edits: FormEdits,
): string {
  const nameField = findNameField(feature, fields);
  return (
    (nameField ? edits.attributes?.[nameField.key] : edits.name) ?? feature.name
  );
}

/** `edits` must have passed `findInputError`. */
export function toFeatureChanges(
  feature: FeatureFields,
  fields: AttributeField[],
  edits: FormEdits,
): FeatureChanges {
  const attributes = {...feature.attributes};
  const editedKeys = listEditedAttributeKeys(feature, edits);
  for (const {key, type} of fields) {
    if (editedKeys.includes(key)) {
      const value = parseInputText(type, edits.attributes?.[key] ?? '');
      if (value === null) {
        delete attributes[key];
      } else {
        attributes[key] = value;
      }
    }
  }
  const name = getEditedName(feature, fields, edits);
  return {
    ...Object.fromEntries(
      listEditedKeys(feature, edits).map(key => [key, edits[key]]),
    ),
    ...(name !== feature.name && {name: name.trim()}),
    attributes,
  };
}
