import {readFileSync} from 'node:fs';

import {createInfoPlistStrings} from '../../dev/locales/infoPlistStrings';
import {
  createKeyUsageTest,
  flattenCatalogue,
  PLURAL_SUFFIX,
} from '../../dev/locales/messageKeys';
import {ENGLISH, LANGUAGES} from './languages';

const MAX_UNTRANSLATED_FRACTION = 0.15;
// A form that stands for one exact number may spell it out.
const EXACT_COUNT_SUFFIX = /_(zero|one|two)$/;

const englishMessages = flattenCatalogue(ENGLISH.loadCatalogue());
const englishKeys = [
  ...new Set(
    [...englishMessages.keys()].map(key => key.replace(PLURAL_SUFFIX, '')),
  ),
];

function listPlaceholders(key: string, message = ''): string[] {
  return [...new Set(message.match(/\{\{.*?\}\}/g))]
    .filter(
      placeholder =>
        !(EXACT_COUNT_SUFFIX.test(key) && placeholder.startsWith('{{count')),
    )
    .sort();
}

function getEnglishMessage(key: string): string | undefined {
  return (
    englishMessages.get(key) ??
    englishMessages.get(key.replace(PLURAL_SUFFIX, '_other'))
  );
}

it('has no English key that the app does not use', () => {
  const isUsed = createKeyUsageTest();
  expect(
    englishKeys.filter(key => !key.startsWith('permissions:') && !isUsed(key)),
  ).toEqual([]);
});

describe.each(LANGUAGES)('$code', language => {
  const messages = flattenCatalogue(language.loadCatalogue());

  it('has exactly the English keys, each with the plural forms of the language', () => {
    const {pluralCategories} = new Intl.PluralRules(
      language.code,
    ).resolvedOptions();
    const expectedKeys = englishKeys.flatMap(key =>
      englishMessages.has(key)
        ? [key]
        : pluralCategories.map(category => `${key}_${category}`),
    );
    expect([...messages.keys()].sort()).toEqual(expectedKeys.sort());
  });

  it('has the placeholders of the English messages', () => {
    const mismatches = [...messages].filter(
      ([key, message]) =>
        listPlaceholders(key, message).join() !==
        listPlaceholders(key, getEnglishMessage(key)).join(),
    );
    expect(mismatches).toEqual([]);
  });

  it('has current iOS permission texts', () => {
    const {path, text} = createInfoPlistStrings(language);
    expect(readFileSync(path, 'utf8')).toBe(text);
  });
});

it('has no catalogue that is mostly English', () => {
  const untranslatedLanguages = LANGUAGES.filter(language => {
    const messages = [...flattenCatalogue(language.loadCatalogue())];
    const englishCount = messages.filter(
      ([key, message]) => message === getEnglishMessage(key),
    ).length;
    return englishCount / messages.length > MAX_UNTRANSLATED_FRACTION;
  });
  expect(untranslatedLanguages).toEqual([ENGLISH]);
});
