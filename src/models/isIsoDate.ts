const ISO_DATE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const SHORTEST_MONTH_DAY_COUNT = 28;

/** True for a `YYYY-MM-DD` date that the calendar has. */
export function isIsoDate(text: string): boolean {
  if (text.length !== 10 || !ISO_DATE.test(text)) {
    return false;
  }
  const day = Number(text.slice(8));
  // Date rolls 30 February over into March.
  return day <= SHORTEST_MONTH_DAY_COUNT || new Date(text).getUTCDate() === day;
}
