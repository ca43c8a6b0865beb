import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import {english} from './en';

/** Starts in English; `applyLanguage` then loads the user's language. */
export async function initializeTranslations(): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: {en: english},
    // React Native renders text, not HTML.
    interpolation: {escapeValue: false},
  });
}
