export interface LocaleService {
  /** BCP 47 tags, most preferred first. */
  getPreferredLanguageTags(): string[];
  /** The direction of the layout that is on screen. */
  isRightToLeft(): boolean;
  /** On a phone this takes effect when the app is next opened. */
  setRightToLeft(isRightToLeft: boolean): void;
}
