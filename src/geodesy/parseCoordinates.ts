import type {CoordinateDisplay} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';
import {normalizeDigits} from '@/models/parseDecimal';

import type {EntryTexts} from './coordinateEntry';
import {listEntryFields, parseEntryTexts} from './coordinateEntry';

const PAIR_SEPARATORS = [/\s*;\s*/, /\s*,\s+/, /\s+/, /,/];
const UTM_PATTERN = /^((?:UTM\s*)?\d{1,2}\s*[A-Z]|UPS\s*[NS])[\s,;]+(.+)$/;
const LEADING_LETTER_PATTERN = /^([NSEW])([^NSEW]+?)[\s,;]*([NSEW])([^NSEW]+)$/;
const TRAILING_LETTER_PATTERN = /^([^NSEW]+)([NSEW])[\s,;]*([^NSEW]+)([NSEW])$/;

/** Splits "N 52 27 E 15 01" or "482310 E 5604118 N" into `[letter, value]` pairs. */
function splitLabelledPair(text: string): [string, string][] | null {
  const leading = LEADING_LETTER_PATTERN.exec(text);
  const trailing = TRAILING_LETTER_PATTERN.exec(text);
  if (leading) {
    return [
      [leading[1], leading[2]],
      [leading[3], leading[4]],
    ];
  }
  return (
    trailing && [
      [trailing[2], trailing[1]],
      [trailing[4], trailing[3]],
    ]
  );
}

function splitPair(text: string, display: CoordinateDisplay): EntryTexts {
  const fields = listEntryFields(display).slice(-2);
  const labelledValues = splitLabelledPair(text);
  if (labelledValues && fields[0] === 'latitude') {
    return Object.fromEntries(
      labelledValues.map(([letter, value]) => [
        'NS'.includes(letter) ? 'latitude' : 'longitude',
        value + letter,
      ]),
    );
  }
  if (labelledValues) {
    return Object.fromEntries(labelledValues);
  }
  const values = PAIR_SEPARATORS.map(separator => text.split(separator)).find(
    parts => parts.length === 2,
  );
  return values ? {[fields[0]]: values[0], [fields[1]]: values[1]} : {};
}

function parseInDisplay(
  text: string,
  display: CoordinateDisplay,
): Position | null {
  if (display.format === 'mgrs') {
    return parseEntryTexts({mgrs: text}, display);
  }
  if (display.format === 'utm') {
    const match = UTM_PATTERN.exec(text);
    return (
      match &&
      parseEntryTexts(
        {zone: match[1], ...splitPair(match[2], display)},
        display,
      )
    );
  }
  return parseEntryTexts(splitPair(text, display), display);
}

/**
 * Parses a position written on one line: in `display`, or else as WGS84 degrees, UTM with its zone, or MGRS.
 * Without letters, latitude or easting comes first. Returns null for other text.
 */
export function parseCoordinates(
  text: string,
  display: CoordinateDisplay,
): Position | null {
  const normalizedText = normalizeDigits(text).trim().toUpperCase();
  const displays: CoordinateDisplay[] = [
    display,
    {format: 'decimalDegrees'},
    {format: 'utm'},
    {format: 'mgrs'},
  ];
  return (
    displays
      .map(candidate => parseInDisplay(normalizedText, candidate))
      .find(Boolean) ?? null
  );
}
