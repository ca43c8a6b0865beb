import {z} from 'zod';

import type {AttributeValue} from './attributeSchema';
import {attributeValueSchema} from './attributeSchema';
import type {FeatureFields} from './feature';
import {getGeometryClass} from './geometry';

/** `#RRGGBB`. */
export const colorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/);

/** The `labelField` that labels features with their name. */
export const NAME_LABEL_FIELD = '$name';

const colorRulesSchema = z.union([
  z.object({
    type: z.literal('value'),
    fieldKey: z.string(),
    rules: z.array(z.object({value: attributeValueSchema, color: colorSchema})),
  }),
  z.object({
    type: z.literal('range'),
    fieldKey: z.string(),
    /** Both ends are inclusive; the first matching rule wins. */
    rules: z.array(
      z.object({minimum: z.number(), maximum: z.number(), color: colorSchema}),
    ),
  }),
]);

export const layerStyleSchema = z.object({
  fillColor: colorSchema,
  fillOpacity: z.number().min(0).max(1),
  strokeColor: colorSchema,
  strokeWidth: z.number().positive(),
  /** A name from `FEATURE_ICONS`; null draws points as dots. */
  icon: z.string().nullable(),
  colorRules: colorRulesSchema.nullable(),
  /** An `AttributeField.key` or `NAME_LABEL_FIELD`. */
  labelField: z.string().nullable(),
});

export type LayerStyle = z.infer<typeof layerStyleSchema>;

export function createLayerStyle(color: string): LayerStyle {
  return {
    fillColor: color,
    fillOpacity: 0.2,
    strokeColor: color,
    strokeWidth: 2,
    icon: null,
    colorRules: null,
    labelField: NAME_LABEL_FIELD,
  };
}

export type ColorRules = z.infer<typeof colorRulesSchema>;

/** What a feature sets in place of its layer's style. */
export type StyleOverride = Pick<
  FeatureFields,
  'color' | 'icon' | 'strokeWidth'
>;

/** Returns the colour of the first rule that matches `value`. */
export function findRuleColor(
  colorRules: ColorRules | null,
  value: AttributeValue | null | undefined,
): string | undefined {
  if (colorRules?.type === 'value') {
    return colorRules.rules.find(rule => rule.value === value)?.color;
  }
  return typeof value === 'number'
    ? colorRules?.rules.find(
        rule => rule.minimum <= value && value <= rule.maximum,
      )?.color
    : undefined;
}

/** The feature's own colour, else its rule's, else the layer's: the stroke for a line and the fill otherwise. */
export function resolveFeatureColor(
  {
    color,
    attributes,
    geometry,
  }: Pick<FeatureFields, 'color' | 'attributes' | 'geometry'>,
  {colorRules, fillColor, strokeColor}: LayerStyle,
): string {
  const isLine = geometry !== null && getGeometryClass(geometry) === 'line';
  return (
    color ??
    findRuleColor(colorRules, colorRules && attributes[colorRules.fieldKey]) ??
    (isLine ? strokeColor : fillColor)
  );
}
