import {
  createFormLayer,
  createTestField,
} from '../../../dev/testing/createFormLayer';
import {updateFeature} from '@/database/features/editFeatures';
import {layerTable} from '@/database/layers';
import {listLayerFields} from '@/database/schemas';
import type {AttributeValue, FieldType} from '@/models/attributeSchema';

import {createValueConverter} from './convertValue';
import type {FieldDefinition} from './editSchema';
import {addMissingFields, changeField, countAffectedValues} from './editSchema';
import {listStarterFields} from './starterForms';

const SIZE = createTestField('size', 'text');
const PRECISE_NUMBER = 0.30000000000000004;

async function setUpSizes(sizes: AttributeValue[] = ['3', '1,5', 'big']) {
  const fixture = await createFormLayer(
    [SIZE, createTestField('other', 'decimal')],
    [...sizes.map(size => ({attributes: {size, other: PRECISE_NUMBER}})), {}],
  );
  const {database, layer, listFeatures} = fixture;
  return {
    ...fixture,
    changeSize: (changes: Partial<FieldDefinition> | null) =>
      database.write(transaction =>
        changeField(
          transaction,
          layer.id,
          SIZE,
          changes && {...SIZE, ...changes},
        ),
      ),
    listValues: async (key: string) =>
      (await listFeatures()).map(feature => feature.attributes[key]),
  };
}

it('keeps the values of a renamed field', async () => {
  const {changeSize, listValues} = await setUpSizes();
  await changeSize({name: 'Girth'});
  expect(await listValues('size')).toEqual(['3', '1,5', 'big', undefined]);
});

it('counts the values that a new type cannot hold', async () => {
  const {database, layer} = await setUpSizes();
  expect(
    await countAffectedValues(database, layer.id, 'size', 'integer'),
  ).toEqual({answeredCount: 3, lostCount: 2});
});

it('converts the values that fit a new type and clears the others', async () => {
  const {changeSize, listValues} = await setUpSizes();
  await changeSize({type: 'decimal'});
  expect(await listValues('size')).toEqual([3, 1.5, undefined, undefined]);
});

it('stores converted answers as booleans, not as numbers', async () => {
  const {changeSize, listValues} = await setUpSizes(['Yes', 'n']);
  await changeSize({type: 'boolean'});
  expect(await listValues('size')).toEqual([true, false, undefined]);
});

it("deletes a field's values and no digit of another field's", async () => {
  const {changeSize, listFeatures} = await setUpSizes(['3']);
  await changeSize(null);
  const [feature] = await listFeatures();
  expect(feature.attributes).toEqual({other: PRECISE_NUMBER});
});

it('versions only the values that a conversion changed', async () => {
  const {database, features, changeSize} = await setUpSizes(['3', 4]);
  await changeSize({type: 'integer'});
  expect(
    await database.execute(
      "SELECT entityId FROM fieldVersions WHERE field = 'attributes.size'",
    ),
  ).toEqual([{entityId: features[0].id}]);
});

it('converts the value of a deleted feature, ready for its restoration', async () => {
  const {database, features, changeSize, listValues} = await setUpSizes(['3']);
  const setDeletedAt = (deletedAt: number | null) =>
    database.write(transaction =>
      updateFeature(transaction, features[0].id, {deletedAt}),
    );
  await setDeletedAt(1);
  await changeSize({type: 'integer'});
  await setDeletedAt(null);
  expect(await listValues('size')).toEqual([3, undefined]);
});

it('converts every value of a layer larger than one batch', async () => {
  const numbers = Array.from({length: 4500}, (_, index) => index);
  const {changeSize, listValues} = await setUpSizes(numbers.map(String));
  await changeSize({type: 'integer'});
  expect(await listValues('size')).toEqual([...numbers, undefined]);
});

it('stops labelling by a deleted field', async () => {
  const {database, layer, changeSize} = await setUpSizes();
  await database.write(transaction =>
    layerTable.update(transaction, layer.id, {
      style: {...layer.style, labelField: 'size'},
    }),
  );
  await changeSize(null);
  const {style} = await layerTable.rows.get(database, layer.id);
  expect(style.labelField).toBeNull();
});

it('adds only the starter fields that the layer lacks', async () => {
  const {database, layer} = await createFormLayer([
    createTestField('material', 'text'),
  ]);
  await database.write(transaction =>
    addMissingFields(transaction, layer.id, listStarterFields('pole')),
  );
  const fields = await listLayerFields(database, layer);
  expect(fields.map(field => field.name)).toEqual([
    'material',
    'Height (m)',
    'Crossarms',
    'Condition',
    'Needs repair',
    'Inspected',
  ]);
});

it.each<[AttributeValue, FieldType, AttributeValue | null]>([
  [3.5, 'integer', null],
  [4, 'text', '4'],
  [true, 'integer', 1],
  [2, 'boolean', null],
  ['2027-01-10', 'date', '2027-01-10'],
  ['10/01/2027', 'date', null],
])('converts %p to the %s %p', (value, type, expectedValue) => {
  expect(createValueConverter(type)(value)).toBe(expectedValue);
});
