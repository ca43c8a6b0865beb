import {getAxisLetters, isGeographic} from '@/geodesy/systemProperties';
import type {AttributeValue} from '@/models/attributeSchema';
import type {WkbView} from '@/models/wkbView';
import {readPositions} from '@/models/wkbView';

import type {
  ExportColumn,
  ExportFeature,
  ExportFormat,
  ExportLayer,
  ExportPlan,
} from '../export/ExportFormat';
import {reportCount, reportRenamedColumns} from '../export/losses';
import type {TextFile} from '../export/TextFile';
import {UniqueNames} from '../export/UniqueNames';
import {appendWkt} from './appendWkt';
import {
  AXIS_HEADERS,
  BYTE_ORDER_MARK,
  LINE_END,
  UNIT_SUFFIXES,
} from './conventions';
import {escapeCell} from './escapeCell';

const REFERENCE_NAMES = {
  seaLevel: 'sea_level',
  ellipsoidal: 'ellipsoidal',
  unknown: 'unknown_datum',
};
const LAYER_HEADER = 'layer';
const WKT_HEADER = 'WKT';

type CellReader = (
  feature: ExportFeature,
) => AttributeValue | WkbView | undefined;

function getHeightHeader({layer, heightUnit}: ExportLayer): string {
  return `height_${REFERENCE_NAMES[layer.heightReference]}_${UNIT_SUFFIXES[heightUnit]}`;
}

function listGeometryReaders(
  layer: ExportLayer,
  {layers, system}: ExportPlan,
): [string, CellReader][] {
  const hasOnlyPoints = layers.every(
    ({geometryTypes, nullGeometryCount}) =>
      nullGeometryCount === 0 && geometryTypes.every(type => type === 'Point'),
  );
  if (!hasOnlyPoints) {
    return [[WKT_HEADER, ({geometry}) => geometry ?? undefined]];
  }
  const headers = isGeographic(system)
    ? ['longitude', 'latitude']
    : getAxisLetters(system).map(letter => AXIS_HEADERS[letter]);
  return [
    ...headers,
    ...(layer.heightFeatureCount > 0 ? [getHeightHeader(layer)] : []),
  ].map((header, axisIndex) => [
    header,
    ({geometry}) =>
      geometry?.type === 'Point'
        ? readPositions(geometry.sequences[0])[0][axisIndex]
        : undefined,
  ]);
}

function listColumnHeaders(layer: ExportLayer, plan: ExportPlan): string[] {
  const reservedNames = plan.layers.flatMap(other =>
    listGeometryReaders(other, plan).map(([header]) => header),
  );
  const headers = new UniqueNames({
    reservedNames:
      plan.layers.length > 1 ? [...reservedNames, LAYER_HEADER] : reservedNames,
  });
  return layer.columns.map(column => headers.claim(column.name));
}

function mapCellReaders(
  layer: ExportLayer,
  plan: ExportPlan,
): Map<string, CellReader> {
  const headers = listColumnHeaders(layer, plan);
  const listColumnReaders = (isIncluded: (column: ExportColumn) => boolean) =>
    layer.columns.flatMap((column, index): [string, CellReader][] =>
      isIncluded(column) ? [[headers[index], column.getValue]] : [],
    );
  const layerReaders: [string, CellReader][] =
    plan.layers.length > 1 ? [[LAYER_HEADER, () => layer.layer.name]] : [];
  return new Map([
    ...listColumnReaders(({role}) => role === 'name'),
    ...listGeometryReaders(layer, plan),
    ...layerReaders,
    ...listColumnReaders(({role}) => role !== 'name'),
  ]);
}

function appendRow(
  file: TextFile,
  readers: (CellReader | undefined)[],
  feature: ExportFeature,
): void {
  let text = '';
  for (let index = 0; index < readers.length; index++) {
    const value = readers[index]?.(feature);
    text += index > 0 ? ',' : '';
    if (typeof value === 'object') {
      file.append(`${text}"`);
      appendWkt(file, value);
      text = '"';
    } else {
      text += escapeCell(value);
    }
  }
  file.append(text + LINE_END);
}

/** One table for all layers: columns of the same name are shared. */
export const CSV_FORMAT: ExportFormat = {
  title: 'CSV',
  extension: 'csv',
  mimeType: 'text/csv',
  isWgs84Only: false,
  omitsSystem: true,
  listLosses: (layer, plan) => [
    ...reportRenamedColumns(layer.columns, listColumnHeaders(layer, plan)),
    ...reportCount(layer.partialHeightCount, 'exporting:losses.partialHeights'),
  ],
  async write(job) {
    const file = job.createTextFile(job.outputPath);
    const readersByLayer = job.layers.map(layer => mapCellReaders(layer, job));
    const headers = [
      ...new Set(readersByLayer.flatMap(readers => [...readers.keys()])),
    ];
    file.append(BYTE_ORDER_MARK + headers.map(escapeCell).join(',') + LINE_END);
    for (const [layerIndex, layer] of job.layers.entries()) {
      const readers = headers.map(header =>
        readersByLayer[layerIndex].get(header),
      );
      await job.readFeatures(layer, features => {
        features.forEach(feature => appendRow(file, readers, feature));
        return file.writePending();
      });
    }
    await file.flush();
  },
};
