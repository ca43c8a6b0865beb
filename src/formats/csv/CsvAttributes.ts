import {translateMessage} from '@/locales/translateMessage';
import type {AttributeValue, FieldType} from '@/models/attributeSchema';

import {findHeading} from '../import/columnNames';
import type {FieldValues} from '../import/FieldList';
import {FieldList, getValueType, widenType} from '../import/FieldList';
import {isBuiltInColumn} from '../import/builtInColumns';
import {parseAttributeNumber} from './cellText';
import type {CsvLayout} from './CsvLayout';
import {unescapeFormula} from './escapeCell';

// Spreadsheets write ="0001" to keep leading zeros.
const TEXT_FORMULA = /^="([^"]*)"$/;

interface AttributeColumn {
  index: number;
  /** Null while every cell has been empty. */
  type: FieldType | null;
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

  constructor(private readonly layout: CsvLayout) {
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
      return {index, type: isIdentifier ? 'text' : null};
    });
  }

  inspectRow(row: string[]): void {
    for (const column of this.columns) {
      const cell = row[column.index];
      if (cell && column.type !== 'text') {
        column.type = widenType(
          column.type,
          getValueType(this.parseCell(cell)),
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
    for (const {index, type} of this.columns) {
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
    return this.columns.map(({index, type}) => {
      const cell = row[index];
      if (!cell) {
        return undefined;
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
