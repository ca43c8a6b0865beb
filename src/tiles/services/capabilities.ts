import type {Bounds} from '@/models/geometry';
import type {Projection, TileMatrix} from '@/models/tileSource';

interface ListedLayer {
  name: string;
  title: string;
  /** East exceeds 180 across the antimeridian. */
  bounds: Bounds | null;
}

export interface WmsLayer extends ListedLayer {
  attribution: string;
  /** The layer's own codes, then those of each ancestor. Servers list thousands, so they are shared. */
  crsGroups: Set<string>[];
}

export interface WmsCapabilities {
  service: 'WMS';
  version: string;
  title: string;
  getMapUrl: string;
  formats: string[];
  layers: WmsLayer[];
}

export type MatrixLimits = Pick<
  TileMatrix,
  'minColumn' | 'maxColumn' | 'minRow' | 'maxRow'
>;

export interface MatrixSet {
  crs: string;
  matrices: {
    id: string;
    scaleDenominator: number;
    /** In the axis order of the document. */
    topLeftCorner: number[];
    tileSize: [number, number];
    matrixSize: [number, number];
  }[];
}

export interface WmtsLayer extends ListedLayer {
  formats: string[];
  style: string;
  dimensionDefaults: Record<string, string>;
  /** `limits` is by matrix ID, and empty when the layer fills the whole set. */
  matrixSetLinks: {id: string; limits: Map<string, MatrixLimits>}[];
  templates: {format: string; urlTemplate: string}[];
}

export interface WmtsCapabilities {
  service: 'WMTS';
  version: string;
  title: string;
  attribution: string;
  /** Null when the server takes no key-value requests. */
  getTileUrl: string | null;
  matrixSets: Map<string, MatrixSet>;
  layers: WmtsLayer[];
}

export type Capabilities = WmsCapabilities | WmtsCapabilities;

/** The codes that can be drawn, best first. */
export const PROJECTIONS_BY_CRS = new Map<string, Projection>([
  ['EPSG:3857', 'mercator'],
  ['EPSG:900913', 'mercator'],
  ['EPSG:102100', 'mercator'],
  ['EPSG:102113', 'mercator'],
  ['EPSG:3785', 'mercator'],
  ['EPSG:4326', 'geographic'],
  ['CRS:84', 'geographic'],
]);

/** Reduces the URN and URL spellings of a code to `EPSG:n` or `CRS:84`. */
export function normalizeCrs(code: string): string {
  if (/CRS:?84$/i.test(code)) {
    return 'CRS:84';
  }
  const epsgNumber = /EPSG\b.*?(\d+)$/i.exec(code)?.[1];
  return epsgNumber ? `EPSG:${epsgNumber}` : code.toUpperCase();
}

/** Returns null unless the texts are west, south, east and north of an area on Earth. */
export function parseBounds(texts: (string | undefined)[]): Bounds | null {
  const [west, south, east, north] = texts.map(text => parseFloat(text ?? ''));
  const isValid =
    Math.abs(west) <= 360 &&
    Math.abs(east) <= 360 &&
    south <= north &&
    south < 90 &&
    north > -90;
  return isValid ? [west, south, east < west ? east + 360 : east, north] : null;
}
