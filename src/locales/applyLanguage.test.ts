import i18next from 'i18next';

import {applyLanguage} from './applyLanguage';
import {resolveLanguage} from './languages';
import {initializeTranslations} from './translations';

function createLocale(deviceTags: string[]) {
  return {
    getPreferredLanguageTags: () => deviceTags,
    isRightToLeft: () => false,
    setRightToLeft: jest.fn(),
  };
}

beforeEach(initializeTranslations);

it.each([
  [['de-AT'], 'de', 'de-AT'],
  [['pt-PT'], 'pt-BR', 'pt-BR'],
  [['zh-Hans-CN'], 'zh-Hans', 'zh-Hans-CN'],
  [['no-NO'], 'nb', 'nb'],
  [['sw-KE', 'fr-CA'], 'fr', 'fr-CA'],
  [['sw-KE'], 'en', 'en'],
])(
  'resolves the device languages %j to %s with the formats of %s',
  (deviceTags, code, tag) => {
    expect(resolveLanguage(null, deviceTags)).toMatchObject({
      language: {code},
      tag,
    });
  },
);

it('prefers the chosen language to the device’s', async () => {
  await applyLanguage(createLocale(['fr-FR']), 'de');
  expect(i18next.t('actions.cancel')).toBe('Abbrechen');
});

it('finds the catalogue of a language with a script and a region', async () => {
  await applyLanguage(createLocale(['zh-Hans-CN']), null);
  expect(i18next.t('actions.cancel')).toBe('取消');
});

it('uses the plural forms of the language', async () => {
  await applyLanguage(createLocale(['pl-PL']), null);
  expect([1, 2, 5].map(count => i18next.t('featureCount', {count}))).toEqual([
    '1 obiekt',
    '2 obiekty',
    '5 obiektów',
  ]);
});

it('asks for a right-to-left layout in Arabic', async () => {
  const locale = createLocale(['ar-EG']);
  await applyLanguage(locale, null);
  expect(locale.setRightToLeft).toHaveBeenCalledWith(true);
});
