import i18next from 'i18next';

import type {AttributeValue, FieldType} from '@/models/attributeSchema';

import {parseInputText} from './attributeText';

type ValueConverter = (value: AttributeValue) => AttributeValue | null;

/** The function returns null for a value that `type` cannot hold exactly. Nothing is rounded. */
export function createValueConverter(type: FieldType): ValueConverter {
  const yesText = i18next.t('yes');
  const noText = i18next.t('no');
  const trueWords = ['true', 't', 'yes', 'y', '1', yesText.toLowerCase()];
  const falseWords = ['false', 'f', 'no', 'n', '0', noText.toLowerCase()];
  const formatBoolean = (value: boolean) => (value ? yesText : noText);
  return value => {
    switch (type) {
      case 'text':
      case 'list':
        return typeof value === 'boolean'
          ? formatBoolean(value)
          : String(value);
      case 'boolean': {
        const word = String(value).trim().toLowerCase();
        return trueWords.includes(word) || falseWords.includes(word)
          ? trueWords.includes(word)
          : null;
      }
      case 'date':
        return parseInputText(type, String(value));
      case 'integer':
      case 'decimal': {
        const number =
          typeof value === 'string'
            ? parseInputText(type, value)
            : Number(value);
        return type === 'decimal' || Number.isSafeInteger(number)
          ? number
          : null;
      }
    }
  };
}
