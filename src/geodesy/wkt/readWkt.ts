import type {ProjectionDefinition} from 'proj4';
import proj4 from 'proj4';

import {DEGREES_PER_RADIAN} from '@/models/angles';

import type {ProjParameters} from '../projString';
import {formatProjString} from '../projString';

// proj4 parses WKT, but computes some ESRI spellings wrongly (polar stereographic, RSO, south-oriented
// grids). Its parsed values are therefore rewritten as a proj4 string, one known method at a time.

const REGISTRY_KEY = 'backsight:wkt';

type ParsedWkt = ProjectionDefinition & {
  /** ESRI's parameters, in degrees. */
  XY_Plane_Rotation?: number;
  xy_plane_rotation?: number;
  /** WKT 2 names from before EPSG version 11, which proj4 does not map. The azimuth is in radians. */
  azimuth_of_initial_line?: number;
  scale_factor_on_initial_line?: number;
};

export interface WktSystem {
  name: string;
  /** The root's EPSG code. */
  code: string | null;
  /** The names of the datum and of the geographic system. */
  datumNames: string[];
  hasGreenwichMeridian: boolean;
  /** A proj4 string without a datum shift; null for a projection method that is not supported. */
  definition: string | null;
  towgs84: string | null;
}

function formatValue(value: number | undefined): string | undefined {
  return value === undefined
    ? undefined
    : String(Number(value.toPrecision(15)));
}

function formatDegrees(angleRad: number | undefined): string | undefined {
  return formatValue(
    angleRad === undefined ? undefined : angleRad * DEGREES_PER_RADIAN,
  );
}

function readObliqueMercator(
  parsed: ParsedWkt,
  method: string,
  origin: ProjParameters,
): ProjParameters {
  const alpha = formatDegrees(parsed.alpha ?? parsed.azimuth_of_initial_line);
  const isNaturalOrigin = !/center|variantb/.test(method);
  if (alpha === '90' && !isNaturalOrigin) {
    return {proj: 'somerc', ...origin};
  }
  const gamma =
    formatDegrees(parsed.rectified_grid_angle) ??
    formatValue(parsed.XY_Plane_Rotation ?? parsed.xy_plane_rotation);
  return {
    proj: 'omerc',
    ...origin,
    lon_0: undefined,
    lonc: origin.lon_0,
    alpha,
    gamma: gamma ?? alpha,
    no_uoff: isNaturalOrigin ? '' : undefined,
  };
}

function readPolarStereographic(
  parsed: ParsedWkt,
  origin: ProjParameters,
): ProjParameters {
  const trueScaleLatitudeRad = parsed.lat_ts ?? parsed.lat1 ?? parsed.lat0 ?? 0;
  return {
    proj: 'stere',
    ...origin,
    lat_0: trueScaleLatitudeRad < 0 ? '-90' : '90',
    lat_ts: formatDegrees(trueScaleLatitudeRad),
  };
}

/** `method` is in lower case without separators. */
function readProjection(
  parsed: ParsedWkt,
  method: string,
): ProjParameters | null {
  const scaleFactor = parsed.k0 ?? parsed.scale_factor_on_initial_line ?? 1;
  const origin = {
    lat_0: formatDegrees(parsed.lat0 ?? 0),
    lon_0: formatDegrees(parsed.long0 ?? 0),
    k: formatValue(Math.abs(scaleFactor)),
    x_0: formatValue(parsed.x0 ?? 0),
    y_0: formatValue(parsed.y0 ?? 0),
  };
  const parallels = {
    lat_1: formatDegrees(parsed.lat1 ?? parsed.lat0),
    lat_2: formatDegrees(parsed.lat2),
  };
  // ESRI writes a south-oriented grid with a negative scale factor.
  const isSouthOriented = scaleFactor < 0 || method.endsWith('southorientated');
  const isKrovakEastNorth =
    (parsed.XY_Plane_Rotation ?? parsed.xy_plane_rotation) === 90 ||
    /^(en|ne)/.test(parsed.axis ?? '');
  const rules: [RegExp, ProjParameters][] = [
    [
      /^(transversemercator(southorientated)?|gausskruger)$/,
      {proj: 'tmerc', ...origin, axis: isSouthOriented ? 'wsu' : undefined},
    ],
    [
      /^lambert(conformalconic|conicconformal)([12]sp)?$/,
      {proj: 'lcc', ...origin, ...parallels},
    ],
    [/^albers/, {proj: 'aea', ...origin, ...parallels}],
    [
      /^mercator([12]sp|variant[ab])?$/,
      {
        proj: 'merc',
        ...origin,
        lat_0: undefined,
        lat_ts: formatDegrees(parsed.lat_ts ?? parsed.lat1),
      },
    ],
    [/^(oblique|double)stereographic$/, {proj: 'sterea', ...origin}],
    [/^stereographic$/, {proj: 'stere', ...origin}],
    [
      /^(polarstereographic(variant[ab])?|stereographic(north|south)pole)$/,
      readPolarStereographic(parsed, origin),
    ],
    [
      /^(hotineobliquemercator(?!twopoint)|rectifiedskeworthomorphic)/,
      readObliqueMercator(parsed, method, origin),
    ],
    [
      /^krovak(northorientated)?$/,
      {proj: 'krovak', ...origin, axis: isKrovakEastNorth ? undefined : 'swu'},
    ],
    [/^lambertazimuthalequalarea$/, {proj: 'laea', ...origin}],
    [/^cassini(soldner)?$/, {proj: 'cass', ...origin}],
    [/^(american)?polyconic$/, {proj: 'poly', ...origin}],
    [/^newzealandmapgrid$/, {proj: 'nzmg', ...origin, lon_0: '173'}],
    [/^equidistantconic$/, {proj: 'eqdc', ...origin, ...parallels}],
    [/^azimuthalequidistant$/, {proj: 'aeqd', ...origin}],
    [/^sinusoidal$/, {proj: 'sinu', ...origin}],
  ];
  const parameters = rules.find(([pattern]) => pattern.test(method))?.[1];
  return parameters
    ? {...parameters, to_meter: formatValue(parsed.to_meter)}
    : null;
}

function readDefinition(parsed: ParsedWkt): string | null {
  const method = normalizeName(parsed.projName ?? '');
  const projection =
    method === 'longlat' ? {proj: 'longlat'} : readProjection(parsed, method);
  if (!projection || !parsed.a) {
    return null;
  }
  return formatProjString({
    ...projection,
    a: formatValue(parsed.a),
    ...(parsed.rf
      ? {rf: formatValue(parsed.rf)}
      : {b: formatValue(parsed.b ?? parsed.a)}),
    pm: parsed.from_greenwich
      ? formatDegrees(parsed.from_greenwich)
      : undefined,
  });
}

/** Reduces a name to the letters and digits that EPSG, ESRI and GDAL spell alike. */
export function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .replace(/^(d|gcs)_/, '')
    .replace(/[^a-z0-9+]/g, '');
}

function parseWkt(wkt: string): ParsedWkt | null {
  try {
    proj4.defs(REGISTRY_KEY, wkt);
    return proj4.defs(REGISTRY_KEY) ?? null;
  } catch {
    // The parser throws strings and TypeErrors for malformed text, and the caller reports it.
    return null;
  }
}

/** Reads WKT 1, ESRI's dialect or WKT 2. Returns null for malformed text. */
export function readWkt(text: string): WktSystem | null {
  // ESRI appends the vertical system as a second root.
  const wkt = text.replace(/\]\s*,\s*VERTCS\[[^]*$/, ']');
  const parsed = /^[A-Z_]+\s*\[/i.test(wkt) ? parseWkt(wkt) : null;
  if (!parsed) {
    return null;
  }
  const readNames = (pattern: RegExp) =>
    [...wkt.matchAll(pattern)].map(match => match[1]);
  const code = /(?:AUTHORITY|ID)\["EPSG",\s*"?(\d+)"?\]\s*\]$/i.exec(wkt)?.[1];
  // An omitted parameter is 0, but proj4 gives a conic projection its first standard parallel instead.
  const isOriginOmitted =
    parsed.lat2 !== undefined &&
    !/"(latitude[ _]of|central_parallel)/i.test(wkt);
  const towgs84 =
    /TOWGS84/i.test(wkt) || /^BOUNDCRS/i.test(wkt)
      ? parsed.datum_params
      : undefined;
  return {
    name:
      readNames(
        /(?:PROJCS|PROJCRS|GEOGCS|GEOGCRS|GEODCRS|LOCAL_CS)\s*\[\s*"([^"]*)"/gi,
      )[0] ?? '',
    code: code ? `EPSG:${code}` : null,
    datumNames: readNames(
      /\b(?:GEOGCS|BASEGEOGCRS|GEOGCRS|DATUM|ENSEMBLE)\s*\[\s*"([^"]*)"/gi,
    ).slice(0, 2),
    hasGreenwichMeridian: !parsed.from_greenwich,
    definition: readDefinition(isOriginOmitted ? {...parsed, lat0: 0} : parsed),
    towgs84: towgs84
      ? String(towgs84).replace(/^([^,]+,[^,]+,[^,]+),0,0,0,0$/, '$1')
      : null,
  };
}
