import {Buffer} from 'buffer';

/** Without it Excel reads UTF-8 as the Windows code page. */
export const BYTE_ORDER_MARK = '\ufeff';
export const LINE_END = '\r\n';

export const AXIS_HEADERS = {
  E: 'easting',
  N: 'northing',
  W: 'westing',
  S: 'southing',
};

const EXPORT_START =
  /^\ufeff(name,)?(WKT|longitude,latitude|((east|north|west|south)ing,?){2})[,\r]/;

/** True if a file starts as this app's exports do. */
export function isOwnExport(headBytes: Uint8Array): boolean {
  return EXPORT_START.test(Buffer.from(headBytes).toString());
}

/** Ends the header of a column of lengths. */
export const UNIT_SUFFIXES = {metre: 'm', foot: 'ft', usSurveyFoot: 'ftus'};
