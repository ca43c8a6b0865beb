import type {AttributeValue, FieldType} from '@/models/attributeSchema';

import type {FieldList, FieldValues} from '../import/FieldList';
import {parseNumberOrKeep} from '../import/FieldList';
import type {XmlElement} from '../xml/XmlElement';
import {getChildText, listChildren} from '../xml/XmlElement';

const TEXT_ELEMENTS = ['address', 'phoneNumber', 'Snippet', 'snippet'];

/** Field types by name, for each Schema by its ID and by its name. */
export type KmlSchemas = Map<string, Map<string, FieldType | null>>;

type SetValue = (name: string, value: AttributeValue) => void;

function parseFieldType(kmlType = ''): FieldType | null {
  if (/^u?(int|short)$/.test(kmlType)) {
    return 'integer';
  }
  if (kmlType === 'float' || kmlType === 'double') {
    return 'decimal';
  }
  return kmlType === 'bool' ? 'boolean' : null;
}

function parseTypedValue(
  text: string,
  type: FieldType | null | undefined,
): AttributeValue {
  if (type === 'integer' || type === 'decimal') {
    return parseNumberOrKeep(text);
  }
  return type === 'boolean' && /^(true|false|1|0)$/i.test(text)
    ? /^[t1]/i.test(text)
    : text;
}

export function addSchema(
  schema: XmlElement,
  schemas: KmlSchemas,
  fieldList: FieldList,
): void {
  const types = new Map<string, FieldType | null>();
  for (const {attributes} of listChildren(schema, 'SimpleField')) {
    const name = attributes.name ?? '';
    const type = parseFieldType(attributes.type);
    types.set(name, type);
    fieldList.findOrAdd(name, type);
  }
  schemas.set(schema.attributes.id ?? '', types);
  schemas.set(schema.attributes.name ?? '', types);
}

/** Every element without children becomes a field, so custom XML is kept too. */
function readData(
  element: XmlElement,
  schemas: KmlSchemas,
  setValue: SetValue,
): void {
  const {name = element.name, schemaUrl = ''} = element.attributes;
  if (element.name === 'Data') {
    setValue(name, getChildText(element, 'value'));
  } else if (element.name === 'SchemaData') {
    const types = schemas.get(schemaUrl.slice(schemaUrl.indexOf('#') + 1));
    for (const {attributes, text} of listChildren(element, 'SimpleData')) {
      const fieldName = attributes.name ?? '';
      setValue(fieldName, parseTypedValue(text.trim(), types?.get(fieldName)));
    }
  } else if (element.children.length > 0) {
    element.children.forEach(child => readData(child, schemas, setValue));
  } else if (element.text.trim() !== '') {
    setValue(name === 'when' ? 'timestamp' : name, element.text.trim());
  }
}

export function readPlacemarkValues(
  placemark: XmlElement,
  schemas: KmlSchemas,
  fieldList: FieldList,
): FieldValues {
  const values: FieldValues = [];
  const setValue: SetValue = (name, value) =>
    fieldList.setValue(values, name, value);
  for (const child of placemark.children) {
    if (
      child.name === 'ExtendedData' ||
      child.name.startsWith('Time') ||
      TEXT_ELEMENTS.includes(child.name)
    ) {
      readData(child, schemas, setValue);
    }
  }
  return values;
}
