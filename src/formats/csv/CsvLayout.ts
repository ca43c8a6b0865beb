import type {NumberFormat} from './cellText';

export const DELIMITERS = ['\t', ';', '|', ',', ' '] as const;

export const COLUMN_ROLES = ['name', 'x', 'y', 'z', 'geometry'] as const;

/** `x` is the easting or longitude. `geometry` holds WKT or MGRS, and takes precedence over `x`, `y` and `z`. */
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The column index of each role; null for a role that no column has. */
export type ColumnMapping = Record<ColumnRole, number | null>;

/** `xy`: the easting or longitude comes first in the file. */
export type AxisOrder = 'xy' | 'yx';

export interface CsvLayout {
  delimiter: string;
  numberFormat: NumberFormat;
  /** Empty for a column without a heading. */
  headings: string[];
  /** Indexes count every row, blank ones too, as a spreadsheet does. */
  headerIndex: number | null;
  firstDataIndex: number;
  /** A column that holds both coordinates. It counts as two in every other index. */
  pairIndex: number | null;
  columns: ColumnMapping;
  /** Null while nothing settles it, and for a geometry column. */
  axisOrder: AxisOrder | null;
  firstRow: string[];
}

export function hasPositionColumns({x, y, geometry}: ColumnMapping): boolean {
  return geometry !== null || (x !== null && y !== null && x !== y);
}
