import {LANGUAGES} from '../../../src/locales/languages';

export interface Variant {
  viewport: {width: number; height: number};
  insets: {top: number; bottom: number; left: number; right: number};
  languageCode: string;
  fontScale: number;
}

export const PORTRAIT: Variant = {
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 34, left: 0, right: 0},
  languageCode: 'en',
  fontScale: 1,
};

const SYSTEM_BAR_INSETS = {top: 24, bottom: 16, left: 0, right: 0};

const NARROW: Variant = {
  ...PORTRAIT,
  viewport: {width: 320, height: 640},
  insets: SYSTEM_BAR_INSETS,
};

const VARIANTS: Record<string, Variant> = {
  portrait: PORTRAIT,
  'large-text': {...PORTRAIT, fontScale: 2},
  arabic: {...PORTRAIT, languageCode: 'ar'},
  'german-320': {...NARROW, languageCode: 'de'},
  landscape: {
    ...PORTRAIT,
    viewport: {width: 844, height: 390},
    insets: {top: 0, bottom: 21, left: 47, right: 47},
  },
  tablet: {
    ...PORTRAIT,
    viewport: {width: 1180, height: 820},
    insets: SYSTEM_BAR_INSETS,
  },
};

function getVariant(name: string): Variant {
  const language = LANGUAGES.find(({code}) => name === `${code}-320`);
  if (language) {
    return {...NARROW, languageCode: language.code};
  }
  if (!(name in VARIANTS)) {
    throw new Error(
      `VARIANTS names "${name}"; expected <language code>-320 or one of ${Object.keys(VARIANTS).join(', ')}`,
    );
  }
  return VARIANTS[name];
}

/** Returns the variants that the comma-separated `VARIANTS` environment variable names, or the standard six. */
export function listVariants(): [name: string, variant: Variant][] {
  const names = process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS);
  return names.map(name => [name, getVariant(name)]);
}
