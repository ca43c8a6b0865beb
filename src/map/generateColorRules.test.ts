import type {AttributeValue, FieldType} from '@/models/attributeSchema';
import {createAttributeField} from '@/models/attributeSchema';
import {findRuleColor} from '@/models/layerStyle';

import {createLayerWithFeatures} from '../../dev/testing/createLayerWithFeatures';
import {generateColorRules} from './generateColorRules';

async function generateRules(
  type: FieldType,
  values: AttributeValue[],
  options: string[] = [],
) {
  const field = {...createAttributeField('00000001', 'Field', type), options};
  const {database, layer} = await createLayerWithFeatures(
    values.map(value => ({geometry: null, attributes: {[field.key]: value}})),
  );
  return generateColorRules(database, layer.id, field);
}

it('gives each text value its own colour', async () => {
  const {rules} = await generateRules('text', ['wood', 'steel', 'wood']);
  expect(rules).toMatchObject([{value: 'steel'}, {value: 'wood'}]);
  expect(rules[0].color).not.toBe(rules[1].color);
});

it('includes the list options that no feature uses yet', async () => {
  const {rules} = await generateRules('list', ['Oak'], ['Beech', 'Oak']);
  expect(rules).toMatchObject([{value: 'Beech'}, {value: 'Oak'}]);
});

it('splits many numbers into five ranges of equal count', async () => {
  const {rules} = await generateRules(
    'integer',
    Array.from({length: 100}, (_, index) => index + 1),
  );
  expect(rules).toMatchObject([
    {minimum: 1, maximum: 20},
    {minimum: 20, maximum: 40},
    {minimum: 40, maximum: 60},
    {minimum: 60, maximum: 80},
    {minimum: 80, maximum: 100},
  ]);
});

it('leaves no number outside the rounded ranges', async () => {
  const values = Array.from(
    {length: 50},
    (_, index) => -3.14159 + index ** 3 / 7,
  );
  const colorRules = await generateRules('decimal', values);
  expect(
    values.filter(value => findRuleColor(colorRules, value) === undefined),
  ).toEqual([]);
});
