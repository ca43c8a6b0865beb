import type {HeightReference, HeightUnit} from '@/models/coordinateSystem';

import {listHeadingWords} from '../import/columnNames';

const UNIT_PATTERNS: [RegExp, HeightUnit][] = [
  [/\b(us ?(survey )?(ft|feet|foot)|ft ?us|sft)\b/, 'usSurveyFoot'],
  [/\b(i?ft|feet|foot)\b/, 'foot'],
  [/\b(m|met(re|er)s?)\b/, 'metre'],
];

/** Reads headings such as `Elevation (ft)` and `height_ellipsoidal_m`. */
export function parseHeightHeading(heading: string): {
  heightReference: HeightReference;
  heightUnit?: HeightUnit;
} {
  const text = listHeadingWords(heading).join(' ');
  const otherReference = text.includes('unknown') ? 'unknown' : 'seaLevel';
  return {
    heightReference: /ellip|\b(hae|ell)\b/.test(text)
      ? 'ellipsoidal'
      : otherReference,
    heightUnit: UNIT_PATTERNS.find(([pattern]) => pattern.test(text))?.[1],
  };
}
