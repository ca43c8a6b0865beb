import {FEATURE_COLORS} from '@/constants/theme';
import type {FieldType} from '@/models/attributeSchema';
import type {ColorRules} from '@/models/layerStyle';
import {parseDecimal} from '@/models/parseDecimal';
import {parseInputText, toInputText} from '@/survey/forms/attributeText';

/** One rule as typed text. A value rule uses `value`, and a range rule its two limits. */
export interface RuleFormValues {
  color: string;
  value: string;
  minimum: string;
  maximum: string;
}

type RuleError = {
  name: keyof RuleFormValues;
  reason: 'number' | 'rangeOrder' | 'value';
};

/** An index after the last rule gives a blank rule with an unused colour. */
export function getRuleFormValues(
  {rules}: ColorRules,
  index: number,
): RuleFormValues {
  const unusedColor = FEATURE_COLORS.slice(1).find(color =>
    rules.every(rule => rule.color !== color),
  );
  const {color, value, minimum, maximum} = {
    color: unusedColor ?? FEATURE_COLORS[0],
    value: null,
    minimum: null,
    maximum: null,
    ...rules.at(index),
  };
  return {
    color,
    value: toInputText(value),
    minimum: toInputText(minimum),
    maximum: toInputText(maximum),
  };
}

function replaceAt<Item>(
  items: Item[],
  index: number,
  ...replacements: Item[]
): Item[] {
  return [...items.slice(0, index), ...replacements, ...items.slice(index + 1)];
}

export function removeRule(colorRules: ColorRules, index: number): ColorRules {
  return {
    ...colorRules,
    rules: replaceAt<unknown>(colorRules.rules, index),
  } as ColorRules;
}

/** Returns the rules with the typed one at `index`, or which input is wrong. */
export function applyRuleForm(
  colorRules: ColorRules,
  index: number,
  fieldType: FieldType,
  {color, ...texts}: RuleFormValues,
): {colorRules: ColorRules} | {error: RuleError} {
  if (colorRules.type === 'value') {
    const value = parseInputText(fieldType, texts.value);
    return value === null
      ? {error: {name: 'value', reason: 'value'}}
      : {
          colorRules: {
            ...colorRules,
            rules: replaceAt(colorRules.rules, index, {value, color}),
          },
        };
  }
  const minimum = parseDecimal(texts.minimum);
  const maximum = parseDecimal(texts.maximum);
  if (minimum === null || maximum === null) {
    return {
      error: {name: minimum === null ? 'minimum' : 'maximum', reason: 'number'},
    };
  }
  return maximum < minimum
    ? {error: {name: 'maximum', reason: 'rangeOrder'}}
    : {
        colorRules: {
          ...colorRules,
          rules: replaceAt(colorRules.rules, index, {minimum, maximum, color}),
        },
      };
}
