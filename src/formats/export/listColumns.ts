import type {
  FieldStatistics,
  LayerStatistics,
} from '@/database/features/exportStatistics';
import type {AttributeField} from '@/models/attributeSchema';
import type {FolderNode} from '@/survey/forms/folderTree';
import {formatFolderPath} from '@/survey/forms/folderTree';

import {countUtf8Bytes} from '../utf8Length';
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
    [...valueTypes].every(valueType => allowedTypes.includes(valueType));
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
  statistics: FieldStatistics = {maxByteCount: 0, valueTypes: new Set()},
): ExportColumn {
  const {key, name} = field;
  const type = chooseColumnType(field, statistics);
  const hasOtherTypes =
    type === 'text' &&
    [...statistics.valueTypes].some(valueType => valueType !== 'text');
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
    maxByteCount: Math.max(0, ...[...pathsById.values()].map(countUtf8Bytes)),
    getValue: ({folderId}) => pathsById.get(folderId),
  };
}

/** Returns the layer's fields, then the built-in columns that hold something. */
export function listColumns(
  fields: AttributeField[],
  statistics: LayerStatistics,
  folders: FolderNode[],
): ExportColumn[] {
  const builtInColumns: ExportColumn[] = [
    createNameColumn(
      statistics.ownNameCount > 0 ? statistics.maxNameByteCount : 0,
    ),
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
    ...fields.map(field =>
      createFieldColumn(field, statistics.fieldsByKey.get(field.key)),
    ),
    ...builtInColumns.filter(column => column.maxByteCount > 0),
    ...(statistics.circleCount > 0 ? [RADIUS_COLUMN] : []),
    ...(statistics.observedCount > 0 ? OBSERVATION_COLUMNS : []),
  ];
}
