import {match} from 'ts-pattern';

import type {
  Attributes,
  AttributeValue,
  FieldType,
} from '@/models/attributeSchema';
import type {SqlExecutor} from '@/services/SqliteService';

import {toJsonPath} from './fieldValues';
import {createContainsPattern, createEqualsPattern} from './globPattern';
import type {SqlCondition} from './searchFeatures';
import {createSearchCondition} from './searchFeatures';

export const TABLE_PAGE_SIZE = 50;

export const NAME_COLUMN_KEY = '$name';
export const NOTE_COLUMN_KEY = '$note';
export const CREATED_COLUMN_KEY = '$created';

/** An `AttributeField`, or one of the feature's own columns. */
export interface TableColumn {
  key: string;
  type: FieldType;
}

export type TableFilter = {column: TableColumn} & (
  | {operator: 'equals' | 'contains'; value: AttributeValue}
  | {
      operator: 'range';
      /** Both ends are inclusive; null leaves one open. */
      minimum: AttributeValue | null;
      maximum: AttributeValue | null;
    }
  | {operator: 'empty' | 'notEmpty'}
);

export interface TableSort {
  column: TableColumn;
  isDescending: boolean;
}

export interface TableQuery {
  layerId: string;
  /** Without a sort, rows are in the order of capture. */
  sort?: TableSort;
  /** A row must pass all of them. */
  filters?: TableFilter[];
  search?: string;
}

export interface TableRow {
  rowId: number;
  id: string;
  name: string;
  note: string;
  createdAt: number;
  attributes: Attributes;
  hasGeometry: boolean;
}

export function isNumericColumn({type}: TableColumn): boolean {
  return type === 'integer' || type === 'decimal';
}

const OWN_COLUMN_EXPRESSIONS: Record<string, string | undefined> = {
  [NAME_COLUMN_KEY]: 'name',
  [NOTE_COLUMN_KEY]: 'note',
  [CREATED_COLUMN_KEY]: "date(createdAt / 1000, 'unixepoch', 'localtime')",
};

// `attributeFieldSchema` limits keys to letters and digits, so they are safe inside a statement.
function getValueExpression({key}: TableColumn): string {
  return OWN_COLUMN_EXPRESSIONS[key] ?? `(attributes ->> '${toJsonPath(key)}')`;
}

function createComparison(
  expression: string,
  value: AttributeValue,
): SqlCondition {
  return {
    expression,
    parameters: [typeof value === 'boolean' ? Number(value) : value],
  };
}

function listFilterConditions(filter: TableFilter): SqlCondition[] {
  const cell = getValueExpression(filter.column);
  // SQLite orders all text after all numbers, so an open range would match text in a number field.
  const createBound = (operator: string, bound: AttributeValue | null) =>
    bound === null
      ? []
      : createComparison(
          `${cell} ${operator} ? AND typeof(${cell}) ${typeof bound === 'string' ? '=' : '!='} 'text'`,
          bound,
        );
  return match(filter)
    .with({operator: 'empty'}, {operator: 'notEmpty'}, ({operator}) => [
      {
        expression: `coalesce(${cell}, '') ${operator === 'empty' ? '=' : '!='} ''`,
        parameters: [],
      },
    ])
    .with({operator: 'contains'}, ({value}) => [
      createComparison(`${cell} GLOB ?`, createContainsPattern(String(value))),
    ])
    .with({operator: 'equals'}, ({value}) => [
      typeof value === 'string'
        ? createComparison(`${cell} GLOB ?`, createEqualsPattern(value))
        : createComparison(`${cell} = ?`, value),
    ])
    .with({operator: 'range'}, ({minimum, maximum}) =>
      [createBound('>=', minimum), createBound('<=', maximum)].flat(),
    )
    .exhaustive();
}

/**
 * Reads a number straight from the JSON text, a third faster than parsing it. The text is
 * minified and quotes inside its strings are escaped, so `"key":` occurs only as that key.
 */
function getNumberExpression({key}: TableColumn): string {
  const label = `"${key}":`;
  return `CAST(substr(attributes, nullif(instr(attributes, '${label}'), 0) + ${label.length}) AS REAL)`;
}

function listSortExpressions(column: TableColumn): string[] {
  const cell = getValueExpression(column);
  if (column.key === CREATED_COLUMN_KEY) {
    return ['createdAt'];
  }
  if (isNumericColumn(column)) {
    return [getNumberExpression(column)];
  }
  if (column.type === 'date' || column.type === 'boolean') {
    return [cell];
  }
  // The text before a trailing number, then that number by its length and digits: P-9 before P-10.
  return [
    `rtrim(nullif(${cell}, ''), '0123456789') COLLATE NOCASE`,
    `length(${cell})`,
    `${cell} COLLATE NOCASE`,
  ];
}

/** Returns the keys of the matching rows in table order, with unanswered values last. */
export async function listTableRowIds(
  sql: SqlExecutor,
  {layerId, sort, filters = [], search = ''}: TableQuery,
  limit = -1,
): Promise<number[]> {
  const conditions = [
    {expression: 'layerId = ? AND deletedAt IS NULL', parameters: [layerId]},
    ...filters.flatMap(listFilterConditions),
    ...(search.trim() === '' ? [] : [createSearchCondition(search)]),
  ];
  const sortTerms = sort
    ? listSortExpressions(sort.column).map(
        expression =>
          `${expression} ${sort.isDescending ? 'DESC' : 'ASC'} NULLS LAST`,
      )
    : [];
  // One JSON array crosses to JavaScript far faster than a row per key.
  const [{rowIds}] = await sql.execute<{rowIds: string}>(
    `SELECT json_group_array(rowId) AS rowIds FROM (
       SELECT rowId FROM features
       WHERE ${conditions.map(({expression}) => expression).join(' AND ')}
       ORDER BY ${[...sortTerms, 'rowId'].join(', ')} LIMIT ?
     )`,
    [...conditions.flatMap(({parameters}) => parameters), limit],
  );
  return JSON.parse(rowIds);
}

/** Returns the rows in the order of `rowIds`. */
export async function readTableRows(
  sql: SqlExecutor,
  rowIds: number[],
): Promise<TableRow[]> {
  const rows = await sql.execute<
    Omit<TableRow, 'attributes' | 'hasGeometry'> & {
      attributes: string;
      hasGeometry: number;
    }
  >(
    `SELECT features.rowId, features.id, name, note, createdAt, attributes,
       EXISTS (SELECT 1 FROM featureGeometries WHERE rowId = features.rowId) AS hasGeometry
     FROM json_each(?) AS entry JOIN features ON features.rowId = entry.value ORDER BY entry.key`,
    [JSON.stringify(rowIds)],
  );
  return rows.map(row => ({
    ...row,
    attributes: JSON.parse(row.attributes),
    hasGeometry: row.hasGeometry === 1,
  }));
}

/** Much faster than ordering the whole layer, since SQLite keeps only the best page while it scans. */
export async function readFirstTablePage(
  sql: SqlExecutor,
  query: TableQuery,
): Promise<TableRow[]> {
  return readTableRows(sql, await listTableRowIds(sql, query, TABLE_PAGE_SIZE));
}

export async function listFeatureIds(
  sql: SqlExecutor,
  rowIds: number[],
): Promise<string[]> {
  const [{ids}] = await sql.execute<{ids: string}>(
    'SELECT json_group_array(id) AS ids FROM features WHERE rowId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(rowIds)],
  );
  return JSON.parse(ids);
}

/** Returns those of the features that have a GNSS observation. */
export async function listMeasuredFeatureIds(
  sql: SqlExecutor,
  featureIds: string[],
): Promise<string[]> {
  const rows = await sql.execute<{id: string}>(
    `SELECT id FROM features JOIN featureGeometries USING (rowId)
     WHERE id IN (SELECT value FROM json_each(?)) AND observations IS NOT NULL`,
    [JSON.stringify(featureIds)],
  );
  return rows.map(row => row.id);
}
