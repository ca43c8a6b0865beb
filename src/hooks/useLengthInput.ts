import {useTranslation} from 'react-i18next';

import {parseDecimal} from '@/models/parseDecimal';

import {useUnits} from './useUnits';

interface LengthInput {
  unit: string;
  formatText(lengthM: number): string;
  /** Returns metres, or null for text that is not a length from 0 to the maximum. */
  parseText(text: string): number | null;
  /** A react-hook-form rule. */
  validate(text: string): true | string;
}

/** For a field that takes a length from 0 to `maxLengthM`, to the millimetre, in the user's unit. */
export function useLengthInput(maxLengthM: number): LengthInput {
  const {t} = useTranslation('gnss');
  const {lengthUnitLabel, toMetres, fromMetres, formatLength} = useUnits();
  const parseText = (text: string) => {
    const length = parseDecimal(text);
    return length !== null && length >= 0 && toMetres(length) <= maxLengthM
      ? toMetres(length)
      : null;
  };
  return {
    unit: lengthUnitLabel,
    formatText: lengthM => fromMetres(lengthM).toFixed(3),
    parseText,
    validate: text =>
      parseText(text) !== null ||
      t('errors.length', {max: formatLength(maxLengthM, 0)}),
  };
}
