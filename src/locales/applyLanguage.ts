import i18next from 'i18next';
import {z} from 'zod';

import type {Setting} from '@/database/settings';
import type {LocaleService} from '@/services/LocaleService';

import {resolveLanguage} from './languages';

/** A `Language.code`; null follows the device. */
export const LANGUAGE_SETTING: Setting<string | null> = {
  name: 'language',
  schema: z.string().nullable(),
  defaultValue: null,
};

export async function applyLanguage(
  locale: LocaleService,
  chosenCode: string | null,
): Promise<void> {
  const {language, tag} = resolveLanguage(
    chosenCode,
    locale.getPreferredLanguageTags(),
  );
  for (const [namespace, messages] of Object.entries(
    language.loadCatalogue(),
  )) {
    if (!i18next.hasResourceBundle(language.code, namespace)) {
      i18next.addResourceBundle(language.code, namespace, messages);
    }
  }
  locale.setRightToLeft(language.isRightToLeft ?? false);
  await i18next.changeLanguage(tag);
}
