const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const TIME_PATTERN = /^([01]\d|2[0-3])([0-5]\d)((?:[0-5]\d|60)(?:\.\d*)?)$/;
const DATE_PATTERN = /^(0[1-9]|[12]\d|3[01])(0[1-9]|1[0-2])(\d\d)$/;
const ANGLE_PATTERN = /^(\d{1,3})([0-5]\d(?:\.\d*)?)$/;
const GPS_EPOCH_YEAR = 1980;

/** A field that is malformed or out of range. Its sentence is dropped. */
export class NmeaFieldError extends Error {
  constructor(expected: string, field: string) {
    super(`Expected ${expected} in an NMEA field, received "${field}"`);
    this.name = 'NmeaFieldError';
  }
}

/** Every reader returns null for an empty field. */
export function readNumber(
  field: string,
  min: number,
  max: number,
): number | null {
  if (field === '') {
    return null;
  }
  const value = Number(field);
  if (!DECIMAL_PATTERN.test(field) || value < min || value > max) {
    throw new NmeaFieldError(`a number from ${min} to ${max}`, field);
  }
  return value;
}

export function readInteger(
  field: string,
  min: number,
  max: number,
): number | null {
  const value = readNumber(field, min, max);
  if (value !== null && !Number.isInteger(value)) {
    throw new NmeaFieldError('an integer', field);
  }
  return value;
}

export function readLetter(field: string, letters: string): string | null {
  if (field.length > 1 || !letters.includes(field)) {
    throw new NmeaFieldError(`one of ${letters}`, field);
  }
  return field || null;
}

function matchField(field: string, pattern: RegExp, format: string): number[] {
  const match = pattern.exec(field);
  if (!match) {
    throw new NmeaFieldError(format, field);
  }
  return match.slice(1).map(Number);
}

export function readTimeOfDayMs(field: string): number | null {
  if (field === '') {
    return null;
  }
  const [hours, minutes, seconds] = matchField(field, TIME_PATTERN, 'hhmmss.s');
  return Math.round(((hours * 60 + minutes) * 60 + seconds) * 1000);
}

/** Returns the Unix time of the date's midnight in UTC. */
export function readDate(field: string): number | null {
  if (field === '') {
    return null;
  }
  const [day, month, shortYear] = matchField(field, DATE_PATTERN, 'ddmmyy');
  const century = 1900 + shortYear < GPS_EPOCH_YEAR ? 2000 : 1900;
  return Date.UTC(century + shortYear, month - 1, day);
}

function readAngleDeg(
  field: string,
  hemisphere: string,
  hemispheres: 'NS' | 'EW',
): number {
  const maxDeg = hemispheres === 'NS' ? 90 : 180;
  const [degrees, minutes] = matchField(field, ANGLE_PATTERN, 'dddmm.m');
  const angleDeg = degrees + minutes / 60;
  if (angleDeg > maxDeg || readLetter(hemisphere, hemispheres) === null) {
    throw new NmeaFieldError(`at most ${maxDeg}° ${hemispheres}`, field);
  }
  return hemisphere === hemispheres[0] ? angleDeg : -angleDeg;
}

/** Reads the four fields from `index`: latitude, N or S, longitude, E or W. */
export function readCoordinates(
  fields: string[],
  index: number,
): {lat: number | null; lon: number | null} {
  if (fields[index] === '' && fields[index + 2] === '') {
    return {lat: null, lon: null};
  }
  return {
    lat: readAngleDeg(fields[index], fields[index + 1], 'NS'),
    lon: readAngleDeg(fields[index + 2], fields[index + 3], 'EW'),
  };
}
