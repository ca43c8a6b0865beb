import i18next from 'i18next';

import type {AttributeField, AttributeValue} from '@/models/attributeSchema';
import {isIsoDate} from '@/models/isIsoDate';

import {toLocalNoon} from './attributeText';

interface ValueFormat {
  formatNumber(value: number): string;
  formatDate(time: number): string;
}

/** Returns the empty string for an unanswered field. Pass `useLocaleFormat()` as `format`. */
export function formatAttributeValue(
  {type}: Pick<AttributeField, 'type'>,
  value: AttributeValue | undefined,
  format: ValueFormat,
): string {
  if (typeof value === 'boolean') {
    return i18next.t(value ? 'yes' : 'no');
  }
  // Whole-number fields hold years and identifiers, which take no group separators.
  if (typeof value === 'number' && type === 'decimal') {
    return format.formatNumber(value);
  }
  if (typeof value === 'string' && type === 'date' && isIsoDate(value)) {
    return format.formatDate(toLocalNoon(value));
  }
  return String(value ?? '');
}
