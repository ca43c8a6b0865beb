import {createFormLayer} from '../../../dev/testing/createFormLayer';
import type {TableColumn, TableFilter, TableQuery} from './tableQuery';
import {NAME_COLUMN_KEY, readFirstTablePage} from './tableQuery';

const NAME: TableColumn = {key: NAME_COLUMN_KEY, type: 'text'};
const HEIGHT: TableColumn = {key: 'height', type: 'decimal'};
const OWNER: TableColumn = {key: 'owner', type: 'text'};
const SEEN: TableColumn = {key: 'seen', type: 'date'};
const REPAIR: TableColumn = {key: 'repair', type: 'boolean'};

async function listNames(query: Omit<TableQuery, 'layerId'>) {
  const {database, layer} = await createFormLayer(
    [],
    [
      {name: 'P-10', attributes: {height: 9.5, owner: 'Żak', repair: false}},
      {
        name: 'P-9',
        attributes: {height: 100, seen: '2027-01-10', repair: true},
      },
      {name: 'p-2', attributes: {owner: 'Mrożak', seen: '2026-12-31'}},
      {name: '', attributes: {height: -1, owner: ''}},
    ],
  );
  const rows = await readFirstTablePage(database, {
    layerId: layer.id,
    ...query,
  });
  return rows.map(row => row.name);
}

it.each<[string, TableColumn, boolean, string[]]>([
  [
    'numbers by value, unanswered last',
    HEIGHT,
    false,
    ['', 'P-10', 'P-9', 'p-2'],
  ],
  [
    'descending, unanswered still last',
    HEIGHT,
    true,
    ['P-9', 'P-10', '', 'p-2'],
  ],
  ['names by their trailing number', NAME, false, ['p-2', 'P-9', 'P-10', '']],
  ['dates by time', SEEN, false, ['p-2', 'P-9', 'P-10', '']],
])('sorts %s', async (_title, column, isDescending, expectedNames) => {
  expect(await listNames({sort: {column, isDescending}})).toEqual(
    expectedNames,
  );
});

it.each<[string, TableFilter, string[]]>([
  [
    'contained text in any case',
    {column: OWNER, operator: 'contains', value: 'ż'},
    ['P-10', 'p-2'],
  ],
  [
    'equal text in any case',
    {column: OWNER, operator: 'equals', value: 'żAK'},
    ['P-10'],
  ],
  [
    'No, which is not unanswered',
    {column: REPAIR, operator: 'equals', value: false},
    ['P-10'],
  ],
  [
    'an inclusive range',
    {column: HEIGHT, operator: 'range', minimum: -1, maximum: 9.5},
    ['P-10', ''],
  ],
  [
    'an open date range',
    {column: SEEN, operator: 'range', minimum: '2027-01-01', maximum: null},
    ['P-9'],
  ],
  ['empty values', {column: OWNER, operator: 'empty'}, ['P-9', '']],
  [
    'SQL as plain text',
    {column: OWNER, operator: 'contains', value: "' OR 1 --"},
    [],
  ],
])('filters by %s', async (_title, filter, expectedNames) => {
  expect(await listNames({filters: [filter]})).toEqual(expectedNames);
});

it('requires the search and every filter to match', async () => {
  expect(
    await listNames({
      search: 'żak',
      filters: [{column: HEIGHT, operator: 'notEmpty'}],
    }),
  ).toEqual(['P-10']);
});

it('sorts by the number itself when text imitates its key', async () => {
  const {database, layer} = await createFormLayer(
    [],
    [
      {name: 'large', attributes: {owner: '"height":-5', height: 1e21}},
      {name: 'small', attributes: {oldheight: 9e30, height: 1e-7}},
    ],
  );
  const sort = {column: HEIGHT, isDescending: false};
  const rows = await readFirstTablePage(database, {layerId: layer.id, sort});
  expect(rows.map(row => row.name)).toEqual(['small', 'large']);
});
