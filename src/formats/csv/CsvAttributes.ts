import {translateMessage} from '@/locales/translateMessage';
import type {AttributeValue, FieldType} from '@/models/attributeSchema';

import {findHeading} from '../import/columnNames';
import type {FieldValues} from '../import/FieldList';
import {FieldList, getValueType, widenType} from '../import/FieldList';
import {isBuiltInColumn} from '../import/builtInColumns';
import {parseAttributeNumber} from './cellText';
import type {CsvLayout} from './CsvLayout';
import {DateColumn} from './DateColumn';
import {unescapeFormula} from './escapeCell';

// Spreadsheets write ="0001" to keep leading zeros.
const TEXT_FORMULA = /^="([^"]*)"$/;

interface AttributeColumn {
  index: number;
  /** Null while every cell has been empty. */
  type: FieldType | null;
  dates: DateColumn;
}

export function readCellText(cell = ''): string {
  return cell[0] === '='
    ? cell.replace(TEXT_FORMULA, '$1')
    : unescapeFormula(cell);
}

export function getColumnName({headings}: CsvLayout, index: number): string {
  return (
    readCellText(headings[index]) ||
    translateMessage('importing:csv.columnName', {number: index + 1})
  );
}

/** The columns that are not the position. Every row goes through `inspectRow` before any is read. */
export class CsvAttributes {
  private columns: AttributeColumn[];

  /** `hasOnlyIsoDates` holds for this app's exports, in which any other spelling came from a text field. */
  constructor(
    private readonly layout: CsvLayout,
    private readonly hasOnlyIsoDates: boolean,
  ) {
    const {name, x, y, z, geometry} = layout.columns;
    const positionIndexes = geometry === null ? [x, y, z] : [geometry];
    this.columns = layout.headings.flatMap((heading, index) => {
      if (
        positionIndexes.includes(index) ||
        (index === name && heading === '')
      ) {
        return [];
      }
      const isIdentifier =
        index === name ||
        isBuiltInColumn(heading) ||
        (['name', 'pointId', 'code'] as const).some(
          kind => findHeading([heading], kind) !== null,
        );
      return {
        index,
        type: isIdentifier ? 'text' : null,
        dates: new DateColumn(),
      };
    });
  }

  inspectRow(row: string[]): void {
    for (const column of this.columns) {
      const cell = row[column.index];
      if (cell && column.type !== 'text') {
        const value = this.parseCell(cell);
        const isDate =
          typeof value === 'string' &&
          !this.hasOnlyIsoDates &&
          column.dates.inspectCell(cell);
        column.type = widenType(
          column.type,
          isDate ? 'date' : getValueType(value),
        );
      }
    }
  }

  /** Leaves out the columns that have neither a heading nor a value. */
  createFieldList(): FieldList {
    const {layout} = this;
    const fieldList = new FieldList();
    this.columns = this.columns.filter(
      ({index, type}) => type !== null || layout.headings[index] !== '',
    );
    for (const column of this.columns) {
      if (column.type === 'date' && !column.dates.isUnambiguous) {
        column.type = 'text';
      }
      const {index, type} = column;
      const isDescription =
        layout.headerIndex === null &&
        type === 'text' &&
        this.columns.length === 1;
      fieldList.add(
        isDescription
          ? translateMessage('importing:csv.description')
          : getColumnName(layout, index),
        type,
      );
    }
    return fieldList;
  }

  readValues(row: string[]): FieldValues {
    return this.columns.map(({index, type, dates}) => {
      const cell = row[index];
      if (!cell) {
        return undefined;
      }
      if (type === 'date') {
        return dates.readCell(cell);
      }
      return type === 'text' ? readCellText(cell) : this.parseCell(cell);
    });
  }

  private parseCell(cell: string): AttributeValue {
    if (/^(true|false)$/i.test(cell)) {
      return cell.length === 4;
    }
    return parseAttributeNumber(cell, this.layout.numberFormat) ?? cell;
  }
}
