import {I18nManager} from 'react-native';
import {getLocales} from 'react-native-localize';

import type {LocaleService} from '@/services/LocaleService';

export function createLocaleService(): LocaleService {
  return {
    getPreferredLanguageTags: () =>
      getLocales().map(locale => locale.languageTag),
    isRightToLeft: () => I18nManager.getConstants().isRTL,
    setRightToLeft(isRightToLeft) {
      I18nManager.allowRTL(isRightToLeft);
      I18nManager.forceRTL(isRightToLeft);
    },
  };
}
