import type {VertexSequence, WkbView} from '@/models/wkbView';

import type {
  ExportColumn,
  ExportFormat,
  ExportLayer,
} from '../export/ExportFormat';
import {formatVertices} from '../export/formatVertices';
import {createNameColumn} from '../export/listColumns';
import {reportRenamedColumns} from '../export/losses';
import {orientRings} from '../export/orientRings';
import type {TextFile} from '../export/TextFile';
import {UniqueNames} from '../export/UniqueNames';

function formatRun(run: VertexSequence): string {
  return `[${formatVertices(run, '],[')}]`;
}

function appendList<Item>(
  file: TextFile,
  items: Item[],
  appendItem: (file: TextFile, item: Item) => void,
): void {
  file.append('[');
  items.forEach((item, index) => {
    file.append(index > 0 ? ',' : '');
    appendItem(file, item);
  });
  file.append(']');
}

function appendPositions(file: TextFile, sequence: VertexSequence): void {
  file.append('[');
  file.appendVertices(sequence, formatRun, ',');
  file.append(']');
}

function appendCoordinates(
  file: TextFile,
  {type, sequences, members}: WkbView,
): void {
  switch (type) {
    case 'Point':
      file.appendVertices(sequences[0], formatRun);
      break;
    case 'LineString':
      appendPositions(file, sequences[0]);
      break;
    case 'Polygon':
      // RFC 7946 winds outer rings counter-clockwise.
      orientRings(sequences, 'counterClockwise');
      appendList(file, sequences, appendPositions);
      break;
    default:
      appendList(file, members, appendCoordinates);
  }
}

function appendGeometry(file: TextFile, geometry: WkbView | null): void {
  if (!geometry) {
    file.append('null');
  } else if (geometry.type === 'GeometryCollection') {
    file.append('{"type":"GeometryCollection","geometries":');
    appendList(file, geometry.members, appendGeometry);
    file.append('}');
  } else {
    file.append(`{"type":"${geometry.type}","coordinates":`);
    appendCoordinates(file, geometry);
    file.append('}');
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
    const file = job.createTextFile(job.outputPath);
    let separator = '\n';
    file.append(
      `{"type":"FeatureCollection","name":${JSON.stringify(job.name)},"features":[`,
    );
    for (const layer of job.layers) {
      const columns = listProperties(layer);
      const keys = listKeys(columns).map(key => JSON.stringify(key));
      await job.readFeatures(layer, features => {
        features.forEach(feature => {
          const properties = columns.map(
            (column, index) =>
              `${keys[index]}:${JSON.stringify(column.getValue(feature) ?? null)}`,
          );
          file.append(
            `${separator}{"type":"Feature","properties":{${properties.join(',')}},"geometry":`,
          );
          appendGeometry(file, feature.geometry);
          file.append('}');
          separator = ',\n';
        });
        return file.writePending();
      });
    }
    file.append('\n]}\n');
    await file.flush();
  },
};
