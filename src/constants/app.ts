export const APP_VERSION = '1.0.0';

/** Shown in place of a value that is unknown. */
export const NO_VALUE = '–';
