import type {FixQuality, Satellite} from '@/models/fix';

import {
  NmeaFieldError,
  readCoordinates,
  readDate,
  readInteger,
  readLetter,
  readNumber,
  readTimeOfDayMs,
} from './fields';
import {getSentenceBody} from './framing';
import {
  findDeclaredConstellation,
  getSatelliteKey,
  identifySatellite,
} from './satelliteNumbers';

const METRES_PER_SECOND_PER_KNOT = 1852 / 3600;
const MAX_DOP = 10_000;
const MAX_SPEED_KNOTS = 2000;
const MAX_SATELLITE_NUMBER = 999;

/** By GGA quality code. 3 is PPS and 9 is SBAS; 6 (dead reckoning), 7 (manual) and 8 (simulated) are not measured. */
const GGA_QUALITIES: FixQuality[] = [
  'none',
  'single',
  'dgps',
  'single',
  'fixed',
  'float',
  'none',
  'none',
  'none',
  'dgps',
];

const RMC_QUALITIES: Partial<Record<string, FixQuality>> = {
  A: 'single',
  P: 'single',
  D: 'dgps',
  F: 'float',
  R: 'fixed',
};
/** Estimated (dead reckoning), manual and simulated. */
const UNMEASURED_MODES = 'EMS';

export type Gga = ReturnType<typeof parseGga>;
export type Rmc = ReturnType<typeof parseRmc>;
export type Vtg = ReturnType<typeof parseVtg>;
export type Gst = ReturnType<typeof parseGst>;
export type Gsa = ReturnType<typeof parseGsa>;
export type Gsv = ReturnType<typeof parseGsv>;
export type NmeaMessage = Gga | Rmc | Vtg | Gst | Gsa | Gsv;

function readSpeedMps(field: string): number | null {
  const speedKnots = readNumber(field, 0, MAX_SPEED_KNOTS);
  return speedKnots && speedKnots * METRES_PER_SECOND_PER_KNOT;
}

function parseGga(fields: string[]) {
  const {lat, lon} = readCoordinates(fields, 2);
  const qualityCode = readInteger(fields[6], 0, GGA_QUALITIES.length - 1) ?? 0;
  readLetter(fields[10], 'M');
  readLetter(fields[12], 'M');
  return {
    type: 'GGA' as const,
    fields,
    timeOfDayMs: readTimeOfDayMs(fields[1]),
    lat,
    lon,
    quality: lat === null ? ('none' as const) : GGA_QUALITIES[qualityCode],
    satsUsed: readInteger(fields[7], 0, 255),
    hdop: readNumber(fields[8], 0, MAX_DOP),
    alt: readNumber(fields[9], -12_000, 100_000),
    geoidSeparationM: readNumber(fields[11], -200, 200),
    correctionAgeS: readNumber(fields[13], 0, Infinity),
  };
}

function parseRmc(fields: string[]) {
  const {lat, lon} = readCoordinates(fields, 3);
  const isValid = readLetter(fields[2], 'ADV') !== 'V' && lat !== null;
  // The mode field arrived with NMEA 2.3.
  const mode = readLetter(fields[12] ?? '', 'ADEFMNPRSV') ?? 'A';
  return {
    type: 'RMC' as const,
    timeOfDayMs: readTimeOfDayMs(fields[1]),
    lat,
    lon,
    quality: (isValid && RMC_QUALITIES[mode]) || ('none' as const),
    isUnmeasured: UNMEASURED_MODES.includes(mode),
    speedMps: readSpeedMps(fields[7]),
    courseDeg: readNumber(fields[8], 0, 360),
    midnightTimestamp: readDate(fields[9]),
  };
}

function parseVtg(fields: string[]) {
  readLetter(fields[2], 'T');
  readLetter(fields[6], 'N');
  return {
    type: 'VTG' as const,
    courseDeg: readNumber(fields[1], 0, 360),
    speedMps: readSpeedMps(fields[5]),
  };
}

/** Accuracies are one standard deviation. Receivers write zero for an unknown one. */
function parseGst(fields: string[]) {
  const northM = readNumber(fields[6], 0, Infinity);
  const eastM = readNumber(fields[7], 0, Infinity);
  return {
    type: 'GST' as const,
    timeOfDayMs: readTimeOfDayMs(fields[1]),
    horizontalAccuracyM:
      northM === null || eastM === null
        ? null
        : Math.hypot(northM, eastM) || null,
    verticalAccuracyM: readNumber(fields[8], 0, Infinity) || null,
  };
}

function parseGsa(fields: string[], talker: string) {
  readLetter(fields[1], 'AM');
  readInteger(fields[2], 0, 3);
  const constellation = findDeclaredConstellation(talker, fields[18]);
  const satelliteKeys: string[] = [];
  for (let index = 3; index < 15; index++) {
    const nmeaNumber = readInteger(fields[index], 0, MAX_SATELLITE_NUMBER);
    if (nmeaNumber) {
      const id = identifySatellite(nmeaNumber, constellation);
      satelliteKeys.push(id ? getSatelliteKey(id) : String(nmeaNumber));
    }
  }
  return {
    type: 'GSA' as const,
    satelliteKeys,
    hdop: readNumber(fields[16], 0, MAX_DOP),
  };
}

function parseGsv(fields: string[], talker: string) {
  // Blocks of four fields are followed by a signal ID (NMEA 4.10) and, from Quectel, a system ID.
  const blocksEndIndex = fields.length - (fields.length % 4);
  const suffix = fields.slice(blocksEndIndex);
  if (suffix.length > 2 || suffix.some(field => field.length > 2)) {
    throw new NmeaFieldError('a signal ID', suffix.join());
  }
  const constellation = findDeclaredConstellation(talker, suffix[1]);
  const satellites: Satellite[] = [];
  for (let index = 4; index < blocksEndIndex; index += 4) {
    const nmeaNumber = readInteger(fields[index], 0, MAX_SATELLITE_NUMBER);
    const id = nmeaNumber && identifySatellite(nmeaNumber, constellation);
    if (id) {
      satellites.push({
        constellation: id.constellation,
        prn: id.prn,
        elevationDeg: readNumber(fields[index + 1], -90, 90),
        azimuthDeg: readNumber(fields[index + 2], 0, 360),
        snr: readNumber(fields[index + 3], 0, 99) || null,
        used: false,
      });
    }
  }
  const pageCount = readInteger(fields[1], 0, 99) ?? 1;
  return {
    type: 'GSV' as const,
    /** Sentences of one talker and signal form a group of numbered pages. */
    groupKey: talker + suffix.join(),
    pageNumber: readInteger(fields[2], 0, Math.max(pageCount, 1)) ?? 1,
    satellites,
  };
}

interface SentenceFormat {
  /** Field counts include the address. */
  minFieldCount: number;
  maxFieldCount: number;
  parse(fields: string[], talker: string): NmeaMessage;
}

const FORMATS = new Map<string, SentenceFormat>([
  ['GGA', {minFieldCount: 15, maxFieldCount: 16, parse: parseGga}],
  ['RMC', {minFieldCount: 12, maxFieldCount: 14, parse: parseRmc}],
  ['VTG', {minFieldCount: 9, maxFieldCount: 10, parse: parseVtg}],
  ['GST', {minFieldCount: 9, maxFieldCount: 9, parse: parseGst}],
  ['GSA', {minFieldCount: 18, maxFieldCount: 19, parse: parseGsa}],
  ['GSV', {minFieldCount: 4, maxFieldCount: 22, parse: parseGsv}],
]);

/**
 * Parses a sentence whose checksum is verified. Returns null for an unsupported type, and for a wrong
 * field count or range: two spliced sentences pass the 8-bit checksum once in 256 times.
 */
export function parseNmeaSentence(sentence: string): NmeaMessage | null {
  const fields = getSentenceBody(sentence).split(',');
  const format = FORMATS.get(fields[0].slice(2));
  if (
    !format ||
    fields.length < format.minFieldCount ||
    fields.length > format.maxFieldCount
  ) {
    return null;
  }
  try {
    return format.parse(fields, fields[0].slice(0, 2));
  } catch (error) {
    if (error instanceof NmeaFieldError) {
      return null;
    }
    throw error;
  }
}
