import type {CoordinateDisplay} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';
import {normalizeDigits, parseDecimal} from '@/models/parseDecimal';

import {formatAngle, parseAngle} from './angleText';
import {convertFromGrid, convertToGrid} from './coordinateText';
import {BAND_LETTERS, formatMgrs, parseMgrs} from './mgrs';
import {getAxisLetters, isGeographic} from './systemProperties';
import type {UtmZone} from './utm';
import {convertToUtm, formatUtmZone, getUtmSystem, UPS_ZONE} from './utm';

/** One typed part of a position. A single letter is the grid coordinate that grows in that direction. */
export type EntryField =
  'latitude' | 'longitude' | 'mgrs' | 'zone' | 'E' | 'N' | 'W' | 'S';

export type EntryTexts = Partial<Record<EntryField, string>>;

const MAX_UTM_EASTING_M = 1_000_000;
const MAX_UTM_NORTHING_M = 10_000_000;
const MAX_UPS_COORDINATE_M = 4_000_000;

export function listEntryFields(display: CoordinateDisplay): EntryField[] {
  if (display.format === 'grid' && !isGeographic(display.system)) {
    return getAxisLetters(display.system);
  }
  if (display.format === 'utm') {
    return ['zone', 'E', 'N'];
  }
  return display.format === 'mgrs' ? ['mgrs'] : ['latitude', 'longitude'];
}

/** Returns no texts for a position outside the range of the system. */
export function formatEntryTexts(
  position: Position,
  display: CoordinateDisplay,
): EntryTexts {
  if (display.format === 'mgrs') {
    return {mgrs: formatMgrs(position)};
  }
  if (display.format === 'utm') {
    const utm = convertToUtm(position);
    return {
      zone: formatUtmZone(utm),
      E: utm.eastingM.toFixed(3),
      N: utm.northingM.toFixed(3),
    };
  }
  const coordinates =
    display.format === 'grid'
      ? convertToGrid(position, display.system)
      : position;
  if (!coordinates) {
    return {};
  }
  if (display.format === 'grid' && !isGeographic(display.system)) {
    const [xLetter, yLetter] = getAxisLetters(display.system);
    return {
      [xLetter]: coordinates[0].toFixed(3),
      [yLetter]: coordinates[1].toFixed(3),
    };
  }
  const format = display.format === 'grid' ? 'decimalDegrees' : display.format;
  return {
    latitude: formatAngle(coordinates[1], 'latitude', format),
    longitude: formatAngle(coordinates[0], 'longitude', format),
  };
}

/** N and S name the hemisphere, and alone they name UPS. Any other letter is an MGRS latitude band. */
function parseUtmZone(text: string): UtmZone | null {
  const match = /^(?:UTM|UPS)?\s*(\d{1,2})?\s*([A-Z])$/.exec(
    normalizeDigits(text).trim().toUpperCase(),
  );
  if (!match) {
    return null;
  }
  const [, zoneText, letter] = match;
  const isNorth = letter >= 'N' && letter !== 'S';
  if (zoneText === undefined) {
    return 'NS'.includes(letter) ? {zone: UPS_ZONE, isNorth} : null;
  }
  const zone = Number(zoneText);
  return zone >= 1 && zone <= 60 && BAND_LETTERS.includes(letter)
    ? {zone, isNorth}
    : null;
}

function parseCoordinate(field: EntryField, text = ''): number | null {
  return field === 'latitude' || field === 'longitude'
    ? parseAngle(text, field)
    : parseDecimal(text.replace(/\s/g, ''));
}

export function isEntryTextValid(field: EntryField, text = ''): boolean {
  if (field === 'mgrs') {
    return parseMgrs(normalizeDigits(text)) !== null;
  }
  return (
    (field === 'zone' ? parseUtmZone(text) : parseCoordinate(field, text)) !==
    null
  );
}

function locateUtmEntry(
  zoneText: string,
  coordinates: Position,
): Position | null {
  const zone = parseUtmZone(zoneText);
  const limits =
    zone?.zone === UPS_ZONE
      ? [MAX_UPS_COORDINATE_M, MAX_UPS_COORDINATE_M]
      : [MAX_UTM_EASTING_M, MAX_UTM_NORTHING_M];
  const isInRange = coordinates.every(
    (valueM, index) => valueM >= 0 && valueM <= limits[index],
  );
  return zone && isInRange
    ? convertFromGrid(coordinates, getUtmSystem(zone))
    : null;
}

/** Returns null if a text is invalid or the coordinates are outside the range of the system. */
export function parseEntryTexts(
  texts: EntryTexts,
  display: CoordinateDisplay,
): Position | null {
  if (display.format === 'mgrs') {
    return parseMgrs(normalizeDigits(texts.mgrs ?? ''));
  }
  const fields = listEntryFields(display).slice(-2);
  const [first, second] = fields.map(field =>
    parseCoordinate(field, texts[field]),
  );
  if (first === null || second === null) {
    return null;
  }
  const coordinates =
    fields[0] === 'latitude' ? [second, first] : [first, second];
  if (display.format === 'utm') {
    return locateUtmEntry(texts.zone ?? '', coordinates);
  }
  return display.format === 'grid'
    ? convertFromGrid(coordinates, display.system)
    : coordinates;
}
