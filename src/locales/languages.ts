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
    code: 'id',
    name: 'Bahasa Indonesia',
    loadCatalogue: () => require('./catalogues/id.json'),
  },
  {
    code: 'cs',
    name: 'Čeština',
    loadCatalogue: () => require('./catalogues/cs.json'),
  },
  {
    code: 'da',
    name: 'Dansk',
    loadCatalogue: () => require('./catalogues/da.json'),
  },
  {
    code: 'de',
    name: 'Deutsch',
    loadCatalogue: () => require('./catalogues/de.json'),
  },
  {
    code: 'es',
    name: 'Español',
    loadCatalogue: () => require('./catalogues/es.json'),
  },
  {
    code: 'fr',
    name: 'Français',
    loadCatalogue: () => require('./catalogues/fr.json'),
  },
  {
    code: 'it',
    name: 'Italiano',
    loadCatalogue: () => require('./catalogues/it.json'),
  },
  {
    code: 'hu',
    name: 'Magyar',
    loadCatalogue: () => require('./catalogues/hu.json'),
  },
  {
    code: 'nl',
    name: 'Nederlands',
    loadCatalogue: () => require('./catalogues/nl.json'),
  },
  {
    code: 'nb',
    name: 'Norsk bokmål',
    loadCatalogue: () => require('./catalogues/nb.json'),
  },
  {
    code: 'pl',
    name: 'Polski',
    loadCatalogue: () => require('./catalogues/pl.json'),
  },
  {
    code: 'pt-BR',
    name: 'Português (Brasil)',
    loadCatalogue: () => require('./catalogues/pt-BR.json'),
  },
  {
    code: 'ro',
    name: 'Română',
    loadCatalogue: () => require('./catalogues/ro.json'),
  },
  {
    code: 'sk',
    name: 'Slovenčina',
    loadCatalogue: () => require('./catalogues/sk.json'),
  },
  {
    code: 'fi',
    name: 'Suomi',
    loadCatalogue: () => require('./catalogues/fi.json'),
  },
  {
    code: 'sv',
    name: 'Svenska',
    loadCatalogue: () => require('./catalogues/sv.json'),
  },
  {
    code: 'vi',
    name: 'Tiếng Việt',
    loadCatalogue: () => require('./catalogues/vi.json'),
  },
  {
    code: 'tr',
    name: 'Türkçe',
    loadCatalogue: () => require('./catalogues/tr.json'),
  },
  {
    code: 'el',
    name: 'Ελληνικά',
    loadCatalogue: () => require('./catalogues/el.json'),
  },
  {
    code: 'bg',
    name: 'Български',
    loadCatalogue: () => require('./catalogues/bg.json'),
  },
  {
    code: 'ru',
    name: 'Русский',
    loadCatalogue: () => require('./catalogues/ru.json'),
  },
  {
    code: 'uk',
    name: 'Українська',
    loadCatalogue: () => require('./catalogues/uk.json'),
  },
  {
    code: 'ar',
    name: 'العربية',
    isRightToLeft: true,
    loadCatalogue: () => require('./catalogues/ar.json'),
  },
  {
    code: 'fa',
    name: 'فارسی',
    isRightToLeft: true,
    loadCatalogue: () => require('./catalogues/fa.json'),
  },
  {
    code: 'hi',
    name: 'हिन्दी',
    loadCatalogue: () => require('./catalogues/hi.json'),
  },
  {
    code: 'th',
    name: 'ไทย',
    loadCatalogue: () => require('./catalogues/th.json'),
  },
  {
    code: 'ko',
    name: '한국어',
    loadCatalogue: () => require('./catalogues/ko.json'),
  },
  {
    code: 'zh-Hans',
    name: '简体中文',
    loadCatalogue: () => require('./catalogues/zh-Hans.json'),
  },
  {
    code: 'ja',
    name: '日本語',
    loadCatalogue: () => require('./catalogues/ja.json'),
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
