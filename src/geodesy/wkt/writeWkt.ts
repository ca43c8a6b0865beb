import {DEGREES_PER_RADIAN} from '@/models/angles';
import type {CoordinateSystem} from '@/models/coordinateSystem';

import {findCatalogueEntry} from '../catalogue';
import type {ProjParameters} from '../projString';
import {
  getMetresPerUnit,
  parseProjString,
  readDefinitionValues,
} from '../projString';
import {isGeographic, WGS84} from '../systemProperties';

const DEGREE_UNIT = 'UNIT["Degree",0.0174532925199433]';
const WGS84_WKT = `GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],${DEGREE_UNIT}]`;

const NATURAL_ORIGIN = {
  latitude_of_origin: 'lat_0',
  central_meridian: 'lon_0',
  scale_factor: 'k',
};
const CENTER = {latitude_of_center: 'lat_0', longitude_of_center: 'lon_0'};
const PARALLELS = {standard_parallel_1: 'lat_1', standard_parallel_2: 'lat_2'};
/** By proj4 projection: the WKT 1 method, and the proj4 parameter behind each WKT parameter. */
const METHODS: Record<string, [string, Record<string, string>] | undefined> = {
  tmerc: ['Transverse_Mercator', NATURAL_ORIGIN],
  sterea: ['Oblique_Stereographic', NATURAL_ORIGIN],
  lcc: [
    'Lambert_Conformal_Conic_2SP',
    {latitude_of_origin: 'lat_0', central_meridian: 'lon_0', ...PARALLELS},
  ],
  aea: ['Albers_Conic_Equal_Area', {...CENTER, ...PARALLELS}],
  laea: ['Lambert_Azimuthal_Equal_Area', CENTER],
  cass: [
    'Cassini_Soldner',
    {latitude_of_origin: 'lat_0', central_meridian: 'lon_0'},
  ],
};

function readProjectionParameters(definition: string): ProjParameters {
  const parameters = parseProjString(definition);
  if (parameters.proj === 'utm') {
    const y0 = parameters.south === undefined ? '0' : '10000000';
    return {
      proj: 'tmerc',
      lon_0: String(Number(parameters.zone) * 6 - 183),
      k: '0.9996',
      x_0: '500000',
      y_0: y0,
    };
  }
  return {k: parameters.k_0 ?? '1', lat_2: parameters.lat_1, ...parameters};
}

function findMethod({
  proj = '',
  k,
  axis,
}: ProjParameters): [string, Record<string, string>] | undefined {
  const method = METHODS[proj];
  const canHoldScale =
    Number(k) === 1 || method?.[1].scale_factor !== undefined;
  return canHoldScale && !axis ? method : undefined;
}

function writeCustomGeographicWkt(definition: string): string {
  const {
    a,
    b,
    from_greenwich: meridianRad = 0,
    datum_params: shift,
  } = readDefinitionValues(definition);
  const towgs84 = shift
    ? `,TOWGS84[${[...shift, 0, 0, 0, 0].slice(0, 7).join(',')}]`
    : '';
  const spheroid = `SPHEROID["unknown",${a},${a === b ? 0 : Number((a / (a - b)).toFixed(9))}]`;
  const meridian = `PRIMEM["${meridianRad === 0 ? 'Greenwich' : 'unknown'}",${meridianRad * DEGREES_PER_RADIAN}]`;
  return `GEOGCS["unknown",DATUM["unknown",${spheroid}${towgs84}],${meridian},${DEGREE_UNIT}]`;
}

function writeCustomWkt(system: CoordinateSystem): string {
  const geographicWkt = writeCustomGeographicWkt(system.definition);
  if (isGeographic(system)) {
    return geographicWkt;
  }
  const parameters = readProjectionParameters(system.definition);
  const method = findMethod(parameters);
  const metresPerUnit = getMetresPerUnit(system.definition);
  const unit = `UNIT["${metresPerUnit === 1 ? 'Meter' : 'unknown'}",${metresPerUnit}]`;
  const head = `PROJCS["${system.name.replace(/["[\]]/g, '')}",${geographicWkt}`;
  if (!method) {
    return `${head},PROJECTION["custom_proj4"],${unit},EXTENSION["PROJ4","${system.definition}"]]`;
  }
  const values = [
    ...Object.entries(method[1]).map(([name, key]) => [
      name,
      parameters[key] ?? 0,
    ]),
    ['false_easting', Number(parameters.x_0 ?? 0) / metresPerUnit],
    ['false_northing', Number(parameters.y_0 ?? 0) / metresPerUnit],
  ];
  const parameterWkt = values
    .map(([name, value]) => `PARAMETER["${name}",${value}]`)
    .join(',');
  return `${head},PROJECTION["${method[0]}"],${parameterWkt},${unit}]`;
}

/** False when `writeWkt` can only embed the proj4 string, which GDAL and QGIS read and ArcGIS does not. */
export function hasStandardWkt(system: CoordinateSystem): boolean {
  return (
    system.code !== null ||
    system.sourceWkt !== undefined ||
    isGeographic(system) ||
    findMethod(readProjectionParameters(system.definition)) !== undefined
  );
}

/** Returns the text of a .prj file. */
export function writeWkt(system: CoordinateSystem): string {
  if (system.code === WGS84.code) {
    return WGS84_WKT;
  }
  const entry = system.code ? findCatalogueEntry(system.code) : null;
  if (!entry) {
    return system.sourceWkt ?? writeCustomWkt(system);
  }
  return entry.projectionWkt
    ? `PROJCS["${entry.esriName}",${entry.datum.wkt},${entry.projectionWkt}]`
    : entry.datum.wkt;
}
