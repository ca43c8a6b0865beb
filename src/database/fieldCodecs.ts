import type {
  AttributeField,
  Attributes,
  AttributeSchema,
} from '@/models/attributeSchema';
import type {Feature, FeatureFields} from '@/models/feature';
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
  if (typeof first !== 'object' || typeof second !== 'object') {
    return false;
  }
  if (!isRecord(first) || !isRecord(second)) {
    return JSON.stringify(first) === JSON.stringify(second);
  }
  return (
    Object.keys(first).every(key => areValuesEqual(first[key], second[key])) &&
    Object.keys(second).every(key => key in first || second[key] === undefined)
  );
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
  for (const field in values) {
    const value = values[field];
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

type VersionedFeatureField =
  | Exclude<keyof FeatureFields, keyof GeometryFieldValue | 'attributes'>
  | 'geometry'
  | 'deletedAt';

/** Each attribute is its own field. A geometry and everything measured with it are one. */
export const FEATURE_FIELD_CODEC: FieldCodec<Feature> = {
  // Written out, since a merge splits every edited feature and rest properties are slow on an interpreter.
  splitFields(feature) {
    const {attributes, geometry, observations, vertexTimes, radiusM} = feature;
    const values: FieldValues = {
      layerId: feature.layerId,
      folderId: feature.folderId,
      deletedAt: feature.deletedAt,
      kind: feature.kind,
      name: feature.name,
      note: feature.note,
      icon: feature.icon,
      color: feature.color,
      strokeWidth: feature.strokeWidth,
      geometry: {
        geometry,
        observations,
        vertexTimes,
        radiusM,
      } satisfies GeometryFieldValue,
    } satisfies Record<VersionedFeatureField, unknown>;
    for (const key in attributes) {
      values[ATTRIBUTE_FIELD_PREFIX + key] = attributes[key];
    }
    return values;
  },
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
