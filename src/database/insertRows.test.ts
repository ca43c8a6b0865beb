import fc from 'fast-check';

import {createTestStorage} from '../../dev/testing/createTestStorage';
import {insertRows} from './insertRows';

const COLUMNS = ['first', 'second', 'third'];
// Few distinct values, so that some columns hold only one.
const cellArbitrary = fc.constantFrom(null, 1, '1');

it('stores each value in its own column, in the order of the rows', async () => {
  const {database} = await createTestStorage();
  await database.execute(`CREATE TABLE cells (${COLUMNS.join(',')})`);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(cellArbitrary, cellArbitrary, cellArbitrary), {
        maxLength: 4,
      }),
      async rows => {
        await database.execute('DELETE FROM cells');
        await insertRows(database, 'cells', COLUMNS, rows);
        const storedRows = await database.execute(
          'SELECT * FROM cells ORDER BY rowid',
        );
        expect(storedRows.map(Object.values)).toEqual(rows);
      },
    ),
    {seed: 1},
  );
});
