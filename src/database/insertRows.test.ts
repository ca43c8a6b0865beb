import fc from 'fast-check';

import type {SqlValue} from '@/services/SqliteService';

import {createTestStorage} from '../../dev/testing/createTestStorage';
import {insertRows} from './insertRows';

const COLUMNS = ['first', 'second', 'third'];

async function createRowStore(): Promise<
  (rows: SqlValue[][]) => Promise<SqlValue[][]>
> {
  const {database} = await createTestStorage();
  await database.execute(`CREATE TABLE cells (${COLUMNS.join(',')})`);
  return async rows => {
    await database.execute('DELETE FROM cells');
    await insertRows(database, 'cells', COLUMNS, rows);
    const storedRows = await database.execute(
      'SELECT * FROM cells ORDER BY rowid',
    );
    return storedRows.map(Object.values);
  };
}

it.each<[string, fc.Arbitrary<SqlValue>]>([
  ['values that rows share', fc.constantFrom(null, 1, '1')],
  ['integers', fc.maxSafeInteger()],
  ['text', fc.oneof(fc.string({unit: 'grapheme'}), fc.json())],
  ['doubles', fc.double({min: 1e-300, max: 180, noNaN: true})],
  ['blobs', fc.uint8Array({minLength: 1})],
  ['blobs beside nulls', fc.option(fc.uint8Array({minLength: 1}))],
])('stores %s unchanged, in the order of the rows', async (_, cell) => {
  const storeRows = await createRowStore();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(cell, cell, cell), {maxLength: 4}),
      async rows => {
        expect(await storeRows(rows)).toEqual(rows);
      },
    ),
    {seed: 1, numRuns: 50},
  );
});

it('stores half a surrogate pair as the replacement character', async () => {
  const storeRows = await createRowStore();
  expect(await storeRows([['a\ud800', 1, 2]])).toEqual([['a\ufffd', 1, 2]]);
});

it('stores more rows than one statement holds', async () => {
  const storeRows = await createRowStore();
  const rows = Array.from({length: 6000}, (_, index) => [index, 1, 2]);
  expect(await storeRows(rows)).toHaveLength(6000);
});
