import {createTestStorage} from '../../dev/testing/createTestStorage';
import type {Transaction} from './AppDatabase';
import {pipelineWrites} from './pipelineWrites';

const INSERT = 'INSERT INTO numbers VALUES (?)';

async function createNumberTable() {
  const {database} = await createTestStorage();
  await database.execute('CREATE TABLE numbers (value INTEGER UNIQUE)');
  const write = <Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ) => database.write(transaction => pipelineWrites(transaction, operation));
  return {database, write};
}

it('shows a query the writes before it', async () => {
  const {write} = await createNumberTable();
  const rows = await write(async transaction => {
    await transaction.execute(INSERT, [1]);
    return transaction.execute('SELECT value FROM numbers');
  });
  expect(rows).toEqual([{value: 1}]);
});

it.each([
  ['the last', [1, 1]],
  ['an earlier', [1, 1, 2]],
])('rolls back when %s write fails', async (_, values) => {
  const {database, write} = await createNumberTable();
  await expect(
    write(async transaction => {
      for (const value of values) {
        await transaction.execute(INSERT, [value]);
      }
    }),
  ).rejects.toMatchObject({message: expect.stringContaining('UNIQUE')});
  expect(await database.execute('SELECT value FROM numbers')).toEqual([]);
});
