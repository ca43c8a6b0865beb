export interface LocaleService {
  /** BCP 47 tags, most preferred first. */
  getPreferredLanguageTags(): string[];
}
