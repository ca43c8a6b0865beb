import type {Geometry} from '@/models/geometry';

import type {
  ExportColumn,
  ExportFormat,
  ExportLayer,
} from '../export/ExportFormat';
import {createNameColumn} from '../export/listColumns';
import {reportRenamedColumns} from '../export/losses';
import {orientRings} from '../export/orientRings';
import {OutputFile} from '../export/OutputFile';
import {UniqueNames} from '../export/UniqueNames';

/** RFC 7946 winds outer rings counter-clockwise. */
function orientGeometry(geometry: Geometry): Geometry {
  switch (geometry.type) {
    case 'Polygon':
      return {
        type: geometry.type,
        coordinates: orientRings(geometry.coordinates, 'counterClockwise'),
      };
    case 'MultiPolygon':
      return {
        type: geometry.type,
        coordinates: geometry.coordinates.map(rings =>
          orientRings(rings, 'counterClockwise'),
        ),
      };
    case 'GeometryCollection':
      return {
        type: geometry.type,
        geometries: geometry.geometries.map(orientGeometry),
      };
    default:
      return geometry;
  }
}

/** JSON keys are case-sensitive, so `name` is written also beside a field called `NAME`. */
function listProperties({
  columns,
  maxNameByteCount,
}: ExportLayer): ExportColumn[] {
  const hasName = columns.some(column => column.name === 'name');
  return hasName || maxNameByteCount === 0
    ? columns
    : [...columns, createNameColumn(maxNameByteCount)];
}

function listKeys(columns: ExportColumn[]): string[] {
  const keys = new UniqueNames({isCaseSensitive: true});
  return columns.map(column => keys.claim(column.name));
}

export const GEOJSON_FORMAT: ExportFormat = {
  title: 'GeoJSON',
  extension: 'geojson',
  mimeType: 'application/geo+json',
  isWgs84Only: true,
  listLosses: ({columns}) => reportRenamedColumns(columns, listKeys(columns)),
  async write(job) {
    const file = new OutputFile(job.services.files, job.outputPath);
    let separator = '\n';
    await file.write(
      `{"type":"FeatureCollection","name":${JSON.stringify(job.name)},"features":[`,
    );
    for (const layer of job.layers) {
      const columns = listProperties(layer);
      const keys = listKeys(columns).map(key => JSON.stringify(key));
      await job.readFeatures(layer, async features => {
        const lines = features.map(feature => {
          const properties = columns.map(
            (column, index) =>
              `${keys[index]}:${JSON.stringify(column.getValue(feature) ?? null)}`,
          );
          const geometry = JSON.stringify(
            feature.geometry && orientGeometry(feature.geometry),
          );
          return `{"type":"Feature","properties":{${properties.join(',')}},"geometry":${geometry}}`;
        });
        await file.write(separator + lines.join(',\n'));
        separator = ',\n';
      });
    }
    await file.write('\n]}\n');
    await file.flush();
  },
};
