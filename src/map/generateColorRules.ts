import {FEATURE_COLORS} from '@/constants/theme';
import {
  listFrequentValues,
  listQuantileClasses,
} from '@/database/features/valueDistribution';
import type {AttributeField, AttributeValue} from '@/models/attributeSchema';
import {clamp} from '@/models/clamp';
import type {ColorRules} from '@/models/layerStyle';
import type {SqlExecutor} from '@/services/SqliteService';

/** Darker means higher, so the order also reads without colour vision. */
const RANGE_COLORS = ['#D9A400', '#E8710A', '#C22A1E', '#8E1B6B', '#3B1A7A'];
/** The first colour of the palette is left for "all other values" of a project's first layer. */
const VALUE_COLORS = FEATURE_COLORS.slice(1);

function compareValues(first: AttributeValue, second: AttributeValue): number {
  return typeof first === 'number' && typeof second === 'number'
    ? first - second
    : String(first).localeCompare(String(second));
}

/** Rounds a class limit to a hundredth of the order of magnitude of the whole range. */
function roundLimit(limit: number, span: number): number {
  const exponent = Math.floor(Math.log10(span)) - 2;
  return Number(
    (Math.round(limit / 10 ** exponent) * 10 ** exponent).toFixed(
      clamp(-exponent, 0, 20),
    ),
  );
}

async function generateRangeRules(
  sql: SqlExecutor,
  layerId: string,
  fieldKey: string,
): Promise<ColorRules> {
  const classes = await listQuantileClasses(
    sql,
    layerId,
    fieldKey,
    RANGE_COLORS.length,
  );
  if (classes.length === 0) {
    return {type: 'range', fieldKey, rules: []};
  }
  const lowest = classes[0].minimum;
  const highest = classes[classes.length - 1].maximum;
  const innerLimits = classes
    .slice(0, -1)
    .map(({maximum}) =>
      highest > lowest ? roundLimit(maximum, highest - lowest) : maximum,
    )
    .filter(limit => limit >= lowest && limit < highest);
  const upperLimits = [...new Set([...innerLimits, highest])];
  const rules = upperLimits.map((maximum, index) => ({
    minimum: upperLimits[index - 1] ?? lowest,
    maximum,
    color:
      RANGE_COLORS[
        Math.round(
          (index * (RANGE_COLORS.length - 1)) /
            Math.max(1, upperLimits.length - 1),
        )
      ],
  }));
  return {type: 'range', fieldKey, rules};
}

export function isNumericField({type}: AttributeField): boolean {
  return type === 'integer' || type === 'decimal';
}

/** Without `type`, a number field with more values than there are colours gets ranges, and any other field gets values. */
export async function generateColorRules(
  sql: SqlExecutor,
  layerId: string,
  field: AttributeField,
  type?: ColorRules['type'],
): Promise<ColorRules> {
  const storedValues =
    type === 'range'
      ? []
      : await listFrequentValues(
          sql,
          layerId,
          field.key,
          VALUE_COLORS.length + 1,
        );
  const hasManyNumbers =
    isNumericField(field) && storedValues.length > VALUE_COLORS.length;
  if (type === 'range' || (type === undefined && hasManyNumbers)) {
    return generateRangeRules(sql, layerId, field.key);
  }
  const possibleValues =
    field.type === 'boolean' ? [true, false] : field.options;
  const values = [...new Set([...storedValues, ...possibleValues])]
    .slice(0, VALUE_COLORS.length)
    .sort(compareValues);
  return {
    type: 'value',
    fieldKey: field.key,
    rules: values.map((value, index) => ({value, color: VALUE_COLORS[index]})),
  };
}
