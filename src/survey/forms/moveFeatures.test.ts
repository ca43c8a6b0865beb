import {
  createFormLayer,
  createTestField,
} from '../../../dev/testing/createFormLayer';
import {createLayer, layerTable} from '@/database/layers';
import {listLayerFields} from '@/database/schemas';
import type {AttributeField} from '@/models/attributeSchema';

import {updateFields} from './editSchema';
import {canMoveFeatures, moveFeaturesToLayer} from './moveFeatures';

/** Moves a feature whose Height is 9, and returns its values by the target's field names. */
async function moveToLayerWith(targetFields: AttributeField[]) {
  const {database, projectId, layer, features, listFeatures} =
    await createFormLayer(
      [createTestField('a', 'decimal', {name: 'Height'})],
      [{attributes: {a: 9}}],
    );
  const {id} = await database.write(async transaction => {
    const target = await createLayer(transaction, projectId, {
      name: 'Masts',
      kind: 'point',
    });
    await updateFields(transaction, target.id, () => targetFields);
    await moveFeaturesToLayer(transaction, [features[0].id], layer, target);
    return target;
  });
  const [{attributes}] = await listFeatures(id);
  const fields = await listLayerFields(
    database,
    await layerTable.rows.get(database, id),
  );
  return fields.map(({name, key}) => [name, attributes[key]]);
}

it('moves a value into the field of the same name', async () => {
  const height = createTestField('b', 'decimal', {name: 'height'});
  expect(await moveToLayerWith([height])).toEqual([['height', 9]]);
});

it('adds a missing field instead of filling one that has the same key', async () => {
  const age = createTestField('a', 'decimal', {name: 'Age'});
  expect(await moveToLayerWith([age])).toEqual([
    ['Age', undefined],
    ['Height', 9],
  ]);
});

it('adds a numbered field when the name has another type', async () => {
  const height = createTestField('b', 'boolean', {name: 'Height'});
  expect(await moveToLayerWith([height])).toEqual([
    ['Height', undefined],
    ['Height 2', 9],
  ]);
});

it('refuses a layer with another height reference', async () => {
  const {layer} = await createFormLayer([]);
  expect(
    canMoveFeatures(layer, {...layer, id: 'b', heightReference: 'ellipsoidal'}),
  ).toBe(false);
});
