import {isIsoDate} from '@/models/isIsoDate';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const YEAR_FIRST = /^(\d{4})([-/.])(\d\d?)\2(\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/]|\. ?)(\d\d?)\2(\d{4})$/;
const DAY_AND_NAME = /^(\d\d?)[ -]([a-z]{3,9})[ -](\d{4})$/i;
const NAME_AND_DAY = /^([a-z]{3,9})\.? (\d\d?),? (\d{4})$/i;

type DateOrder = 'dayFirst' | 'monthFirst';

function getMonthNumber(name: string): string {
  return String(
    MONTH_NAMES.findIndex(month => month.startsWith(name.toLowerCase())) + 1,
  );
}

/** Returns the year, month and day. */
function splitDate(cell: string, order: DateOrder): string[] | null {
  let match = YEAR_FIRST.exec(cell);
  if (match) {
    return [match[1], match[3], match[4]];
  }
  match = YEAR_LAST.exec(cell);
  if (match) {
    const [, first, separator, second, year] = match;
    // No country that writes dates with points puts the month first.
    return order === 'dayFirst' || separator[0] === '.'
      ? [year, second, first]
      : [year, first, second];
  }
  match = DAY_AND_NAME.exec(cell);
  if (match) {
    return [match[3], getMonthNumber(match[2]), match[1]];
  }
  match = NAME_AND_DAY.exec(cell);
  return match && [match[3], getMonthNumber(match[1]), match[2]];
}

function parseDate(cell: string, order: DateOrder): string | null {
  if (isIsoDate(cell)) {
    return cell;
  }
  const date = splitDate(cell, order)
    ?.map(part => part.padStart(2, '0'))
    .join('-');
  return date && isIsoDate(date) ? date : null;
}

/** Learns from all the cells of a column whether the day or the month comes first. */
export class DateColumn {
  private orders: DateOrder[] = ['dayFirst', 'monthFirst'];
  private dependsOnOrder = false;

  /** False for a column such as `01/02/2024, 03/04/2024`, which reads either way. */
  get isUnambiguous(): boolean {
    return this.orders.length === 1 || !this.dependsOnOrder;
  }

  /** Returns false if `cell` is no date in an order that the earlier cells allow. */
  inspectCell(cell: string): boolean {
    const dates = this.orders.map(order => parseDate(cell, order));
    this.dependsOnOrder ||= dates[0] !== dates[1];
    this.orders = this.orders.filter((_, index) => dates[index] !== null);
    return this.orders.length > 0;
  }

  /** Returns `YYYY-MM-DD`, or `cell` itself if it is no date. */
  readCell(cell: string): string {
    return parseDate(cell, this.orders[0]) ?? cell;
  }
}
