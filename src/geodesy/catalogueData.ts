import type {Bounds} from '@/models/geometry';

/** An EPSG operation from a datum to WGS84 that needs no grid. */
export interface DatumShift {
  name: string;
  accuracyM: number;
  towgs84: string;
  areaName: string;
  bounds: Bounds;
}

export interface Datum {
  /** The EPSG code of its geographic system. */
  code: number;
  /** The geographic system's name first, then the datum's EPSG and ESRI names. */
  names: string[];
  /** ESRI's GEOGCS. */
  wkt: string;
  shifts: DatumShift[];
}

/** Indexes refer to the arrays of `CatalogueData`, which hold each repeated text once. */
export type SystemRecord = [
  code: number,
  name: string,
  esriName: string,
  datumIndex: number,
  areaIndex: number,
  definitionIndex: number,
  projectionIndex: number,
  isDeprecated: 0 | 1,
];

/** Built by `npm run build-catalogue`. */
export interface CatalogueData {
  version: string;
  datums: Datum[];
  areas: [name: string, bounds: Bounds][];
  /** proj4 strings without a datum shift. */
  definitions: string[];
  /** What follows the GEOGCS in ESRI's PROJCS; empty for a geographic system. */
  projections: string[];
  systems: SystemRecord[];
}
