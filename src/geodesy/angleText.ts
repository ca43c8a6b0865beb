import {normalizeDigits} from '@/models/parseDecimal';

export type AngleAxis = 'latitude' | 'longitude';

export type AngleFormat = 'decimalDegrees' | 'degreesMinutes' | 'dms';

const HEMISPHERE_LETTERS = {latitude: 'NS', longitude: 'EW'};
const MAXIMUM_DEG = {latitude: 90, longitude: 180};
/** The last digit of each format is 1 to 3 mm on the ground. */
const ANGLE_FORMATS = {
  decimalDegrees: {symbols: ['°'], fractionDigitCount: 8},
  degreesMinutes: {symbols: ['°', '′'], fractionDigitCount: 6},
  dms: {symbols: ['°', '′', '″'], fractionDigitCount: 4},
};
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  String.raw`^([NSEW+-]?) ?${NUMBER}(?:(?: ?[°d:-] ?| )${NUMBER}(?:(?: ?['m:-] ?| )${NUMBER} ?"?| ?'?)| ?[°d]?) ?([NSEW]?)$`,
  'i',
);

/** Returns for example `52° 27′ 40.3200″ N`. */
export function formatAngle(
  angleDeg: number,
  axis: AngleAxis,
  format: AngleFormat,
): string {
  const {symbols, fractionDigitCount} = ANGLE_FORMATS[format];
  const stepsPerUnit = 10 ** fractionDigitCount;
  // Rounding once, in steps of the last digit, keeps 59.99999″ from becoming 60″.
  const stepCount = Math.round(
    Math.abs(angleDeg) * 60 ** (symbols.length - 1) * stepsPerUnit,
  );
  const wholeUnitCount = Math.floor(stepCount / stepsPerUnit);
  const fraction = String(stepCount % stepsPerUnit).padStart(
    fractionDigitCount,
    '0',
  );
  const parts = symbols.map((symbol, index) => {
    const remainingPartCount = symbols.length - 1 - index;
    const value = Math.floor(wholeUnitCount / 60 ** remainingPartCount);
    const digits =
      index === 0 ? String(value) : String(value % 60).padStart(2, '0');
    return `${digits}${remainingPartCount === 0 ? `.${fraction}` : ''}${symbol}`;
  });
  const hemisphere =
    HEMISPHERE_LETTERS[axis][angleDeg < 0 && stepCount > 0 ? 1 : 0];
  return [...parts, hemisphere].join('\u00a0');
}

function normalizeAngleText(text: string): string {
  return normalizeDigits(text)
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/(\dm\s*[\d.,]+)s/, '$1"')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Parses decimal degrees, degrees and minutes, or DMS, with a sign or a hemisphere letter on either side.
 * With `axis`, the other axis's letters and angles beyond its range are refused. Returns null for other text.
 */
export function parseAngle(text: string, axis?: AngleAxis): number | null {
  const match = ANGLE_PATTERN.exec(normalizeAngleText(text));
  if (!match) {
    return null;
  }
  const [, prefix, degrees, minutes, seconds, suffix] = match;
  const parts = [degrees, minutes, seconds]
    .filter(Boolean)
    .map(part => Number(part.replace(',', '.')));
  const marker = (prefix + suffix).toUpperCase();
  const magnitudeDeg = parts.reduce(
    (total, part, index) => total + part / 60 ** index,
    0,
  );
  const isWellFormed =
    marker.length <= 1 &&
    parts.slice(0, -1).every(Number.isInteger) &&
    parts.slice(1).every(part => part < 60);
  const fitsAxis =
    !axis ||
    (`${HEMISPHERE_LETTERS[axis]}+-`.includes(marker) &&
      magnitudeDeg <= MAXIMUM_DEG[axis]);
  if (!isWellFormed || !fitsAxis) {
    return null;
  }
  return /[SW-]/.test(marker) ? -magnitudeDeg : magnitudeDeg;
}
