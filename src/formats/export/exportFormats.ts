import {CSV_FORMAT} from '../csv/writeCsv';
import {DXF_FORMAT} from '../dxf/writeDxf';
import {GEOJSON_FORMAT} from '../geojson/writeGeoJson';
import {GEOPACKAGE_FORMAT} from '../geopackage/writeGeoPackage';
import {GPX_FORMAT} from '../gpx/writeGpx';
import {KML_FORMAT, KMZ_FORMAT} from '../kml/writeKml';
import {SHAPEFILE_FORMAT} from '../shapefile/writeShapefile';
import type {ExportFormat} from './ExportFormat';

export const EXPORT_FORMAT_NAMES = [
  'shapefile',
  'geopackage',
  'csv',
  'dxf',
  'kml',
  'kmz',
  'gpx',
  'geojson',
] as const;

export type ExportFormatName = (typeof EXPORT_FORMAT_NAMES)[number];

export const EXPORT_FORMATS: Record<ExportFormatName, ExportFormat> = {
  shapefile: SHAPEFILE_FORMAT,
  geopackage: GEOPACKAGE_FORMAT,
  csv: CSV_FORMAT,
  dxf: DXF_FORMAT,
  kml: KML_FORMAT,
  kmz: KMZ_FORMAT,
  gpx: GPX_FORMAT,
  geojson: GEOJSON_FORMAT,
};
