import {createFormLayer} from '../../../dev/testing/createFormLayer';
import {getNextName} from './getNextName';

it.each([
  ['starts a point layer at P-001', [], 'P-001'],
  ['counts up and keeps the padding', ['P-041'], 'P-042'],
  ['grows past the padding', ['T99'], 'T100'],
  ['counts a plain number', ['1007'], '1008'],
  ['continues the series in use, not the highest', ['P-500', 'P-041'], 'P-042'],
  ['looks past a name without a number', ['Ż-7', 'Gate'], 'Ż-8'],
  ['never repeats a name', ['P-042', 'P-043', 'P-041'], 'P-044'],
])('%s', async (_title, names, expectedName) => {
  const {database, layer} = await createFormLayer(
    [],
    names.map(name => ({name})),
  );
  expect(await getNextName(database, layer.id)).toBe(expectedName);
});
