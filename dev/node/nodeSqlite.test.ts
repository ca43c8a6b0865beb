import {getDatabasePath} from '@/runtime/storagePaths';

import {createTestStorage} from '../testing/createTestStorage';

it.each([
  ['a second statement', 'SELECT 1; SELECT 2'],
  ['a math function', 'SELECT sqrt(2)'],
  ['full-text search', 'CREATE VIRTUAL TABLE notes USING fts5 (body)'],
  ['a double-quoted string', 'SELECT "text"'],
])('rejects %s, as the phone does', async (_description, statement) => {
  const {database} = await createTestStorage();
  await expect(database.execute(statement)).rejects.toThrow();
});

it('binds a whole number as an integer', async () => {
  const {database} = await createTestStorage();
  expect(await database.execute('SELECT typeof(?) AS type', [2])).toEqual([
    {type: 'integer'},
  ]);
});

it('refuses to open a database twice', async () => {
  const {services} = await createTestStorage();
  await expect(
    services.sqlite.open(getDatabasePath(services.files)),
  ).rejects.toThrow('already open');
});
