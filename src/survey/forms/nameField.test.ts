import {
  createFormLayer,
  createTestField,
  createWaypointDraft,
} from '../../../dev/testing/createFormLayer';
import {layerTable} from '@/database/layers';
import {getUtmSystem, getUtmZone} from '@/geodesy/utm';

import {toFeatureChanges} from './formEdits';
import {prepareNewFeature} from './newFeature';

const FIELDS = [createTestField('a0', 'text', {name: 'NAME'})];

it('renames a feature with the field that holds its name', async () => {
  const {features} = await createFormLayer(FIELDS, [
    {name: 'Mill pond', attributes: {a0: 'Mill pond'}},
  ]);
  const edits = {attributes: {a0: 'Old pond'}};
  expect(toFeatureChanges(features[0], FIELDS, edits)).toEqual({
    name: 'Old pond',
    attributes: {a0: 'Old pond'},
  });
});

it('keeps a name that differs from the NAME field', async () => {
  const {features} = await createFormLayer(FIELDS, [
    {name: 'P-001', attributes: {a0: 'Novak'}},
  ]);
  const edits = {attributes: {a0: 'Svoboda'}};
  expect(toFeatureChanges(features[0], FIELDS, edits)).toEqual(edits);
});

it('puts the name of a new feature in the NAME field of an imported layer', async () => {
  const {database, layer} = await createFormLayer(FIELDS);
  await database.write(transaction =>
    layerTable.update(transaction, layer.id, {
      sourceSystem: getUtmSystem(getUtmZone([15, 50])),
    }),
  );
  const feature = await prepareNewFeature(
    database,
    createWaypointDraft(layer.id),
  );
  expect(feature).toMatchObject({name: 'P-001', attributes: {a0: 'P-001'}});
});

it('leaves the NAME field of a layer made in the app empty', async () => {
  const {database, layer} = await createFormLayer(FIELDS);
  const feature = await prepareNewFeature(
    database,
    createWaypointDraft(layer.id),
  );
  expect(feature.attributes).toEqual({});
});
