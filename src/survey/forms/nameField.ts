import {findHeading} from '@/formats/import/columnNames';
import type {AttributeField} from '@/models/attributeSchema';
import type {FeatureFields} from '@/models/feature';

import {toInputText} from './attributeText';

/** Returns the field whose name says that it names the features, such as an imported `NAME` or `Punktnummer`. */
export function findIdentifierField(
  fields: AttributeField[],
): AttributeField | undefined {
  const headings = fields.map(field => field.name);
  const index =
    findHeading(headings, 'name') ?? findHeading(headings, 'pointId');
  return index === null ? undefined : fields[index];
}

/** Returns the identifier field if it holds the feature's name. The form then edits the two as one. */
export function findNameField(
  {name, attributes}: FeatureFields,
  fields: AttributeField[],
): AttributeField | undefined {
  const field = findIdentifierField(fields);
  return field && name !== '' && toInputText(attributes[field.key]) === name
    ? field
    : undefined;
}
