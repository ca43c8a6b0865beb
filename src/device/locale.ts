import {getLocales} from 'react-native-localize';

import type {LocaleService} from '@/services/LocaleService';

export function createLocaleService(): LocaleService {
  return {
    getPreferredLanguageTags: () =>
      getLocales().map(locale => locale.languageTag),
  };
}
