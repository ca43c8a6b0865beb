import type {Position} from '@/models/geometry';
import type {Steps} from '@/models/steps';

import type {XmlElement} from '../xml/XmlElement';
import {getChildText} from '../xml/XmlElement';

const CHARACTERS_PER_STEP = 16_384;
const TUPLE_END = /[^\s,]\s+[^\s,]/;

/** Throws `RangeError` unless `numbers` are a longitude, a latitude and optionally a height. */
export function parsePosition(numbers: string[]): Position {
  const lon = Number(numbers[0] || NaN);
  const lat = Number(numbers[1] || NaN);
  if (Number.isNaN(lon) || Number.isNaN(lat) || numbers[3]) {
    throw new RangeError(`Invalid KML tuple "${numbers.join(',')}"`);
  }
  return numbers[2] ? [lon, lat, Number(numbers[2])] : [lon, lat];
}

function splitTuples(text: string): string[] {
  // Google Earth accepts spaces around the commas, so files have them.
  const compactText =
    text.includes(', ') || text.includes(' ,')
      ? text.replace(/ *, */g, ',')
      : text;
  const hasOnlySpaces = !text.includes('\n') && !text.includes('\t');
  return hasOnlySpaces ? compactText.split(' ') : compactText.split(/\s+/);
}

/** Returns the length of the whole tuples at the start of `text` that one step parses. */
function measureStepLength(text: string): number {
  const offset =
    text.length > CHARACTERS_PER_STEP
      ? text.slice(CHARACTERS_PER_STEP).search(TUPLE_END)
      : -1;
  return offset < 0 ? text.length : CHARACTERS_PER_STEP + offset + 1;
}

/** Throws `RangeError` for a tuple that is not `lon,lat[,height]`. */
export function* readCoordinates(
  element: XmlElement | undefined,
): Steps<Position[]> {
  const positions: Position[] = [];
  let restText = getChildText(element, 'coordinates');
  while (restText !== '') {
    const length = measureStepLength(restText);
    for (const tuple of splitTuples(restText.slice(0, length))) {
      if (tuple !== '') {
        positions.push(parsePosition(tuple.split(',')));
      }
    }
    restText = restText.slice(length);
    yield;
  }
  return positions;
}
