import {Buffer} from 'buffer';

import type {FeatureFilter} from '@/database/features/exportQuery';
import type {
  FieldStatistics,
  LayerStatistics,
} from '@/database/features/exportStatistics';
import {
  isNameStoredInField,
  readFieldStatistics,
} from '@/database/features/exportStatistics';
import type {AttributeField} from '@/models/attributeSchema';
import type {SqlExecutor} from '@/services/SqliteService';
import type {FolderNode} from '@/survey/forms/folderTree';
import {formatFolderPath} from '@/survey/forms/folderTree';

import type {ExportColumn} from './ExportFormat';
import {OBSERVATION_COLUMNS, RADIUS_COLUMN} from './measurementColumns';

const DATE_BYTE_COUNT = 'YYYY-MM-DD'.length;
/** SQLite measures a boolean as 1 byte and prints fewer digits of a number than JavaScript does. */
const MAX_NUMBER_BYTE_COUNT = 25;

/** Values entered before a field changed its type may not fit that type. The column then widens. */
function chooseColumnType(
  {type}: AttributeField,
  {valueTypes, maxByteCount}: FieldStatistics,
): ExportColumn['type'] {
  const hasOnly = (...allowedTypes: string[]) =>
    valueTypes.every(valueType => allowedTypes.includes(valueType));
  if (type === 'integer' && hasOnly('integer')) {
    return type;
  }
  if (
    (type === 'integer' || type === 'decimal') &&
    hasOnly('integer', 'real')
  ) {
    return 'decimal';
  }
  if (type === 'boolean' && hasOnly('true', 'false')) {
    return type;
  }
  return type === 'date' && hasOnly('text') && maxByteCount <= DATE_BYTE_COUNT
    ? type
    : 'text';
}

function createFieldColumn(
  field: AttributeField,
  statistics: FieldStatistics,
): ExportColumn {
  const {key, name} = field;
  const type = chooseColumnType(field, statistics);
  const hasOtherTypes =
    type === 'text' &&
    statistics.valueTypes.some(valueType => valueType !== 'text');
  return {
    name,
    type,
    role: 'field',
    maxByteCount: Math.max(
      statistics.maxByteCount,
      hasOtherTypes ? MAX_NUMBER_BYTE_COUNT : 0,
    ),
    getValue: ({attributes}) => attributes[key],
  };
}

export function createNameColumn(maxByteCount: number): ExportColumn {
  return {
    name: 'name',
    type: 'text',
    role: 'name',
    maxByteCount,
    getValue: ({name}) => name || undefined,
  };
}

function createFolderColumn(
  folders: FolderNode[],
  folderIds: (string | null)[],
): ExportColumn {
  const pathsById = new Map<string | null, string>(
    folders
      .filter(node => folderIds.includes(node.folder.id))
      .map(node => [node.folder.id, formatFolderPath(node)]),
  );
  return {
    name: 'folder',
    type: 'text',
    role: 'folder',
    maxByteCount: Math.max(
      0,
      ...[...pathsById.values()].map(path => Buffer.byteLength(path)),
    ),
    getValue: ({folderId}) => pathsById.get(folderId),
  };
}

/** Returns the layer's fields, then the built-in columns that hold something. */
export async function listColumns(
  sql: SqlExecutor,
  filter: FeatureFilter,
  fields: AttributeField[],
  statistics: LayerStatistics,
  folders: FolderNode[],
): Promise<ExportColumn[]> {
  const fieldStatistics = await readFieldStatistics(
    sql,
    filter,
    fields.map(field => field.key),
  );
  const nameField = fields.find(field => field.name.toLowerCase() === 'name');
  const isNameRedundant =
    nameField !== undefined &&
    (await isNameStoredInField(sql, filter, nameField.key));
  const builtInColumns: ExportColumn[] = [
    createNameColumn(isNameRedundant ? 0 : statistics.maxNameByteCount),
    {
      name: 'note',
      type: 'text',
      role: 'note',
      maxByteCount: statistics.maxNoteByteCount,
      getValue: ({note}) => note || undefined,
    },
    createFolderColumn(folders, statistics.folderIds),
  ];
  return [
    ...fields.map((field, index) =>
      createFieldColumn(field, fieldStatistics[index]),
    ),
    ...builtInColumns.filter(column => column.maxByteCount > 0),
    ...(statistics.circleCount > 0 ? [RADIUS_COLUMN] : []),
    ...(statistics.observedCount > 0 ? OBSERVATION_COLUMNS : []),
  ];
}
