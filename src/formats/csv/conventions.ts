/** Without it Excel reads UTF-8 as the Windows code page. */
export const BYTE_ORDER_MARK = '\ufeff';
export const LINE_END = '\r\n';

export const AXIS_HEADERS = {
  E: 'easting',
  N: 'northing',
  W: 'westing',
  S: 'southing',
};

/** Ends the header of a column of lengths. */
export const UNIT_SUFFIXES = {metre: 'm', foot: 'ft', usSurveyFoot: 'ftus'};
