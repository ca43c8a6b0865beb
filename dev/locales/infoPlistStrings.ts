import type {Language} from '@/locales/languages';

/** Returns the iOS file that translates the permission prompts, from the `permissions` namespace. */
export function createInfoPlistStrings(language: Language): {
  path: string;
  text: string;
} {
  const lines = Object.entries(language.loadCatalogue().permissions).map(
    ([key, message]) => `${key} = ${JSON.stringify(message)};\n`,
  );
  return {
    path: `ios/Backsight/${language.code}.lproj/InfoPlist.strings`,
    text: lines.join(''),
  };
}
