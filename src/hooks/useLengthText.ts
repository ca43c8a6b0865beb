import {useMemo} from 'react';

import {parseDecimal} from '@/models/parseDecimal';

import {useUnits} from './useUnits';

const EDITED_DIGIT_COUNT = 3;

interface LengthText {
  /** Returns the text for an input, without a unit or thousands separators. */
  formatLengthText(lengthM: number): string;
  /** Returns metres, or null for text that is not a number. */
  parseLengthText(text: string): number | null;
}

/** Converts between metres and the text of a `LengthField`. */
export function useLengthText(): LengthText {
  const {fromMetres, toMetres} = useUnits();
  return useMemo(
    () => ({
      formatLengthText: lengthM =>
        String(Number(fromMetres(lengthM).toFixed(EDITED_DIGIT_COUNT))),
      parseLengthText(text) {
        const length = parseDecimal(text);
        return length === null ? null : toMetres(length);
      },
    }),
    [fromMetres, toMetres],
  );
}
