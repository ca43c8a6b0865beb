import fc from 'fast-check';

import {createFormLayer} from '../../../dev/testing/createFormLayer';
import {createTestStorage} from '../../../dev/testing/createTestStorage';
import {createEqualsPattern} from './globPattern';
import {searchFeatures} from './searchFeatures';

async function searchNames(query: string): Promise<string[]> {
  const {database, projectId} = await createFormLayer(
    [],
    [
      {name: 'P-1', attributes: {species: 'ŻÓŁW', height: 12.5}},
      {name: 'Żółw rock', attributes: {pipe: '3" [old]', isDead: true}},
      {name: 'ΟΔΟΣ'},
    ],
  );
  const features = await searchFeatures(database, projectId, query);
  return features.map(feature => feature.name);
}

it.each([
  ['lists name matches before attribute matches', 'żółw', ['Żółw rock', 'P-1']],
  ['folds a final sigma', 'οδος', ['ΟΔΟΣ']],
  ['finds a number', '12.5', ['P-1']],
  ['finds text that JSON and GLOB escape', '3" [o', ['Żółw rock']],
  ['does not match the keys of attributes', 'species', []],
  ['treats a wildcard as text', '*', []],
])('%s', async (_title, query, expectedNames) => {
  expect(await searchNames(query)).toEqual(expectedNames);
});

it('matches any text with its own pattern, and no longer text', async () => {
  const {database} = await createTestStorage();
  const character = fc.constantFrom(...'*?[]^-%_\'"\\aŻßİ語😀');
  await fc.assert(
    fc.asyncProperty(fc.string({unit: character}), async text => {
      expect(
        await database.execute(
          "SELECT ?1 GLOB ?2 AS same, (?1 || 'x') GLOB ?2 AS longer",
          [text, createEqualsPattern(text)],
        ),
      ).toEqual([{same: 1, longer: 0}]);
    }),
    {seed: 1},
  );
});
