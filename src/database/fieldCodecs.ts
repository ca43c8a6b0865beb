import type {
  AttributeField,
  Attributes,
  AttributeSchema,
} from '@/models/attributeSchema';
import type {Feature} from '@/models/feature';
import {isRecord} from '@/models/isRecord';

/** An entity's independently versioned values, by field name. */
export type FieldValues = Record<string, unknown>;

/** Defines which parts of an entity two crews can edit without a conflict. */
export interface FieldCodec<Entity> {
  splitFields(entity: Entity): FieldValues;
  /** Returns `entity` with its versioned values replaced by `values`. */
  joinFields<Base extends Entity>(entity: Base, values: FieldValues): Base;
  /** Combines two concurrent values, in a way that does not depend on their order. Undefined means a conflict. */
  combineValues?(field: string, first: unknown, second: unknown): unknown;
}

export const ATTRIBUTE_FIELD_PREFIX = 'attributes.';
const DEFINITION_FIELD_PREFIX = 'fields.';

const UNVERSIONED_KEYS = ['rowId', 'id', 'projectId', 'createdAt', 'updatedAt'];

/** Records are compared member by member, so that a shared geometry is recognised without being serialised. */
export function areValuesEqual(first: unknown, second: unknown): boolean {
  if (first === second) {
    return true;
  }
  return isRecord(first) && isRecord(second)
    ? Object.keys({...first, ...second}).every(key =>
        areValuesEqual(first[key], second[key]),
      )
    : JSON.stringify(first) === JSON.stringify(second);
}

function omitKeys(entity: object, keys: string[]): FieldValues {
  return Object.fromEntries(
    Object.entries(entity).filter(
      ([key]) => !keys.includes(key) && !UNVERSIONED_KEYS.includes(key),
    ),
  );
}

function addPrefix(prefix: string, entries: [string, unknown][]): FieldValues {
  return Object.fromEntries(
    entries.map(([key, value]) => [prefix + key, value]),
  );
}

/** Separates the values under `prefix`, without it, from the others. */
function extractPrefixed(
  prefix: string,
  values: FieldValues,
): {prefixed: FieldValues; others: FieldValues} {
  const prefixed: FieldValues = {};
  const others: FieldValues = {};
  for (const [field, value] of Object.entries(values)) {
    if (!field.startsWith(prefix)) {
      others[field] = value;
    } else if (value !== undefined) {
      prefixed[field.slice(prefix.length)] = value;
    }
  }
  return {prefixed, others};
}

export function createPlainFieldCodec<Entity extends object>(
  localFields: string[] = [],
): FieldCodec<Entity> {
  return {
    splitFields: entity => omitKeys(entity, localFields),
    joinFields: (entity, values) => ({...entity, ...values}),
  };
}

export type GeometryFieldValue = Pick<
  Feature,
  'geometry' | 'observations' | 'vertexTimes' | 'radiusM'
>;

/** Each attribute is its own field. A geometry and everything measured with it are one. */
export const FEATURE_FIELD_CODEC: FieldCodec<Feature> = {
  splitFields: ({
    attributes,
    geometry,
    observations,
    vertexTimes,
    radiusM,
    ...columns
  }) => ({
    ...omitKeys(columns, []),
    ...addPrefix(ATTRIBUTE_FIELD_PREFIX, Object.entries(attributes)),
    geometry: {
      geometry,
      observations,
      vertexTimes,
      radiusM,
    } satisfies GeometryFieldValue,
  }),
  joinFields(feature, {geometry, ...values}) {
    const {prefixed, others} = extractPrefixed(ATTRIBUTE_FIELD_PREFIX, values);
    return {
      ...feature,
      ...others,
      ...(geometry as GeometryFieldValue),
      attributes: prefixed as Attributes,
    };
  },
};

/** Keeps the order of the keys that both lists have, and sorts the others after them. */
function combineFieldOrders(
  first: string[],
  second: string[],
): string[] | undefined {
  const sharedKeys = first.filter(key => second.includes(key));
  if (
    !areValuesEqual(
      sharedKeys,
      second.filter(key => first.includes(key)),
    )
  ) {
    return undefined;
  }
  const otherKeys = [...first, ...second].filter(
    key => !sharedKeys.includes(key),
  );
  return [...sharedKeys, ...otherKeys.sort()];
}

/** Each field definition is its own versioned field, and their order is another. */
export const SCHEMA_FIELD_CODEC: FieldCodec<AttributeSchema> = {
  splitFields: ({fields, ...columns}) => ({
    ...omitKeys(columns, []),
    ...addPrefix(
      DEFINITION_FIELD_PREFIX,
      fields.map(field => [field.key, field]),
    ),
    fieldOrder: fields.map(field => field.key),
  }),
  joinFields(schema, {fieldOrder, ...values}) {
    const {prefixed, others} = extractPrefixed(DEFINITION_FIELD_PREFIX, values);
    const keys = new Set([
      ...(fieldOrder as string[]),
      ...Object.keys(prefixed).sort(),
    ]);
    const fields = [...keys]
      .filter(key => key in prefixed)
      .map(key => prefixed[key] as AttributeField);
    return {...schema, ...others, fields};
  },
  combineValues: (field, first, second) =>
    field === 'fieldOrder'
      ? combineFieldOrders(first as string[], second as string[])
      : undefined,
};

export function listEditedFields<Entity>(
  codec: FieldCodec<Entity>,
  before: Entity,
  after: Entity,
): string[] {
  const valuesBefore = codec.splitFields(before);
  const valuesAfter = codec.splitFields(after);
  return Object.keys({...valuesBefore, ...valuesAfter}).filter(
    field => !areValuesEqual(valuesBefore[field], valuesAfter[field]),
  );
}
