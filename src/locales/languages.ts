import type {ResourceLanguage} from 'i18next';

import {english} from './en';

export interface Language {
  code: string;
  /** In the language itself. */
  name: string;
  isRightToLeft?: boolean;
  /** An inline `require`, so only the catalogue in use is evaluated. */
  loadCatalogue: () => ResourceLanguage;
}

export const ENGLISH: Language = {
  code: 'en',
  name: 'English',
  loadCatalogue: () => english,
};

export const LANGUAGES: Language[] = [
  ENGLISH,
  {
    code: 'de',
    name: 'Deutsch',
    loadCatalogue: () => require('./catalogues/de.json'),
  },
];

// Codes that Android or iOS report for a language that has another code here.
const BASE_CODE_ALIASES: Record<string, string> = {
  in: 'id',
  no: 'nb',
  nn: 'nb',
};

function getBaseCode(tag: string): string {
  const [baseCode] = tag.split('-');
  return BASE_CODE_ALIASES[baseCode] ?? baseCode;
}

/**
 * Returns the language for `chosenCode`, or else the first of the device's that the app has. `tag`
 * keeps the device's region where the language is the same, since it decides number and date formats.
 */
export function resolveLanguage(
  chosenCode: string | null,
  deviceTags: string[],
): {language: Language; tag: string} {
  const findLanguage = (tag: string) =>
    LANGUAGES.find(({code}) => getBaseCode(code) === getBaseCode(tag));
  const language =
    [chosenCode ?? [], deviceTags].flat().map(findLanguage).find(Boolean) ??
    ENGLISH;
  const tag =
    deviceTags.find(deviceTag => deviceTag.startsWith(`${language.code}-`)) ??
    language.code;
  return {language, tag};
}
