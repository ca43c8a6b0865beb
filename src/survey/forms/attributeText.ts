import dayjs from 'dayjs';

import type {MessageKey} from '@/locales/MessageKey';
import type {
  AttributeField,
  AttributeValue,
  FieldType,
} from '@/models/attributeSchema';
import {isIsoDate} from '@/models/isIsoDate';
import {normalizeDigits, parseDecimal} from '@/models/parseDecimal';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the local calendar date of a time as `YYYY-MM-DD`. */
export function toDateText(time: number): string {
  return dayjs(time).format(DATE_FORMAT);
}

/** Returns local noon of a `YYYY-MM-DD` date, which no daylight saving change moves to another day. */
export function toLocalNoon(dateText: string): number {
  return dayjs(`${dateText}T12:00`).valueOf();
}

/** Every input of a form holds text. An unanswered field holds the empty string. */
export function toInputText(value: AttributeValue | null | undefined): string {
  return String(value ?? '');
}

// A decimal mark is refused even before zeros: "1,000" must not become 1.
function parseInteger(text: string): number | null {
  const digits = normalizeDigits(text);
  return /^[+-]?\d+$/.test(digits) && Number.isSafeInteger(Number(digits))
    ? Number(digits)
    : null;
}

/** Returns null for text that is blank or is not a value of `type`. */
export function parseInputText(
  type: FieldType,
  text: string,
): AttributeValue | null {
  const trimmedText = text.trim();
  switch (type) {
    case 'integer':
      return parseInteger(trimmedText);
    case 'decimal': {
      const value = parseDecimal(trimmedText);
      return Number.isFinite(value) ? value : null;
    }
    case 'date':
      return isIsoDate(trimmedText) ? trimmedText : null;
    case 'boolean':
      return text === 'true' || text === 'false' ? text === 'true' : null;
    case 'text':
    case 'list':
      return trimmedText === '' ? null : text;
  }
}

/** Returns why `text` cannot be saved. Text equal to `storedText` is not parsed, since it will not be written. */
export function findInputError(
  {type, isRequired}: Pick<AttributeField, 'type' | 'isRequired'>,
  text: string,
  storedText = '',
): MessageKey | null {
  if (text.trim() === '') {
    return isRequired ? 'editor:errors.required' : null;
  }
  if (text === storedText || parseInputText(type, text) !== null) {
    return null;
  }
  return type === 'integer' || type === 'decimal'
    ? `editor:errors.${type}`
    : 'editor:errors.chooseAgain';
}
