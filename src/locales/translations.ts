import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import {english} from './en';

/** `languageTags` are the device's preferences, most preferred first. */
export async function initializeTranslations(
  languageTags: string[],
): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: languageTags.find(tag => tag.startsWith('en')) ?? 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: {en: english},
    // React Native renders text, not HTML.
    interpolation: {escapeValue: false},
  });
}
