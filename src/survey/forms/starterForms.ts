import type {ParseKeys} from 'i18next';
import i18next from 'i18next';

import type {FieldType} from '@/models/attributeSchema';
import {TODAY} from '@/models/attributeSchema';

import type {FieldDefinition} from './editSchema';

type SchemaKey = ParseKeys<'schema'>;

interface StarterField extends Partial<Omit<FieldDefinition, 'options'>> {
  name: SchemaKey;
  type: FieldType;
  /** A text with one option to a line. */
  options?: SchemaKey;
}

const CONDITION: StarterField = {
  name: 'starter.condition',
  type: 'list',
  options: 'starter.conditionOptions',
};

const INSPECTED: StarterField = {
  name: 'starter.inspected',
  type: 'date',
  defaultValue: TODAY,
};

const STARTER_FORMS = {
  tree: [
    {
      name: 'starter.species',
      type: 'text',
      isRequired: true,
      keepsLastValue: true,
    },
    {name: 'starter.diameter', type: 'decimal', isRequired: true},
    {name: 'starter.height', type: 'decimal'},
    {name: 'starter.health', type: 'list', options: 'starter.healthOptions'},
    {name: 'starter.markedForFelling', type: 'boolean'},
    INSPECTED,
  ],
  pole: [
    {
      name: 'starter.material',
      type: 'list',
      options: 'starter.poleMaterialOptions',
      isRequired: true,
      keepsLastValue: true,
    },
    {name: 'starter.height', type: 'decimal', keepsLastValue: true},
    {name: 'starter.crossarms', type: 'integer', keepsLastValue: true},
    CONDITION,
    {name: 'starter.needsRepair', type: 'boolean'},
    INSPECTED,
  ],
  boundaryMarker: [
    {
      name: 'starter.markerType',
      type: 'list',
      options: 'starter.markerTypeOptions',
      isRequired: true,
      keepsLastValue: true,
    },
    {name: 'starter.status', type: 'list', options: 'starter.statusOptions'},
    CONDITION,
    {name: 'starter.parcels', type: 'text', keepsLastValue: true},
    INSPECTED,
  ],
  archaeologicalFind: [
    {
      name: 'starter.material',
      type: 'list',
      options: 'starter.findMaterialOptions',
      isRequired: true,
    },
    {name: 'starter.context', type: 'text', keepsLastValue: true},
    {name: 'starter.depth', type: 'decimal'},
    {name: 'starter.pieces', type: 'integer', defaultValue: 1},
    {name: 'starter.inSitu', type: 'boolean'},
    {name: 'starter.found', type: 'date', defaultValue: TODAY},
  ],
} satisfies Record<string, StarterField[]>;

export type StarterFormName = keyof typeof STARTER_FORMS;

/** Returns the form's fields in the app's language. */
export function listStarterFields(name: StarterFormName): FieldDefinition[] {
  const t = i18next.getFixedT(null, 'schema');
  const fields: StarterField[] = STARTER_FORMS[name];
  return fields.map(field => ({
    isRequired: false,
    defaultValue: null,
    keepsLastValue: false,
    ...field,
    name: t(field.name),
    options: field.options ? t(field.options).split('\n') : [],
  }));
}
