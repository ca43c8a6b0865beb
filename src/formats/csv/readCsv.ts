import {parseProjString} from '@/geodesy/projString';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Geometry, Position} from '@/models/geometry';

import {findHeading} from '../import/columnNames';
import type {
  ReaderOptions,
  SourceContext,
  SourceFeature,
  SourceReader,
} from '../import/ImportSource';
import {getFileTitle} from '../import/InputFiles';
import type {ReportProblem} from '../import/ProblemLog';
import {reportDamagedGeometry} from '../import/reportDamagedGeometry';
import {UTF_8} from '../text/encodings';
import {readFileHead, TextChunkReader} from '../text/TextChunkReader';
import {parseCellNumber} from './cellText';
import {isOwnExport} from './conventions';
import {createCoordinateReader} from './createCoordinateReader';
import {CsvAttributes, readCellText} from './CsvAttributes';
import type {CsvLayout} from './CsvLayout';
import {CsvRowReader, isBlankRow} from './CsvRowReader';
import {describeCsv} from './describeCsv';
import {parseGeometryText} from './geometryText';
import {splitPairCell} from './pairColumn';
import {parseHeightHeading} from './parseHeightHeading';
import {readTable} from './readTable';

const SAMPLE_CHUNK_COUNT = 4;
const TOTAL_LABEL = /^((grand |sub)?totals?|sum|summe|suma|average|mean):?$/i;

/** Returns null for a row with more cells than columns, whose values may have shifted. */
function fitRowToColumns(
  cells: string[],
  {headings, delimiter, pairIndex}: CsvLayout,
): string[] | null {
  const row = splitPairCell(cells, pairIndex);
  if (row.length <= headings.length || isBlankRow(row.slice(headings.length))) {
    return row;
  }
  const lastIndex = headings.length - 1;
  return delimiter === ' '
    ? [...row.slice(0, lastIndex), row.slice(lastIndex).join(' ')]
    : null;
}

function readPoint(
  coordinates: Position | null,
  row: string[],
  number: number,
  layout: CsvLayout,
  reportProblem: ReportProblem,
): Geometry | null {
  const {z} = layout.columns;
  if (coordinates && z !== null && row[z]) {
    const height = parseCellNumber(row[z], layout.numberFormat);
    if (height === null) {
      reportProblem('unreadableHeight', number);
    } else {
      coordinates.push(height);
    }
  }
  return coordinates && {type: 'Point', coordinates};
}

/** A column's type depends on all its cells: one `0012` at the end makes the numbers before it text. */
async function inspectRows(
  rowReader: CsvRowReader,
  layout: CsvLayout,
  attributes: CsvAttributes,
  {isSample, slicer}: ReaderOptions,
): Promise<void> {
  const readCoordinates = createCoordinateReader(layout.columns, layout);
  const maxChunkCount = isSample ? SAMPLE_CHUNK_COUNT : Infinity;
  for (
    let count = 0;
    count < maxChunkCount && !rowReader.chunks.isAtEnd;
    count++
  ) {
    const skippedCount = Math.max(
      0,
      layout.firstDataIndex - rowReader.rowIndex,
    );
    for (const cells of (await rowReader.readRows()).slice(skippedCount)) {
      const row = fitRowToColumns(cells, layout);
      // A row of units or totals is not imported, so it must not turn a column of numbers into text.
      if (row && (layout.columns.geometry !== null || readCoordinates(row))) {
        attributes.inspectRow(row);
      }
    }
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
}

/** Returns a test for a row whose zone column, such as `34N` or `34U`, contradicts the chosen UTM system. */
function createOtherZoneTest(
  {headings}: CsvLayout,
  system?: CoordinateSystem,
): (row: string[]) => boolean {
  const zone = system && parseProjString(system.definition).zone;
  const index = findHeading(headings, 'zone');
  if (!zone || index === null) {
    return () => false;
  }
  // Without a letter, a number is a UTM zone only if the heading says so.
  const pattern = /utm/i.test(headings[index])
    ? /^(\d\d?) ?[C-X]?$/i
    : /^(\d\d?) ?[C-X]$/i;
  return row =>
    Number(pattern.exec(row[index] ?? '')?.[1] ?? zone) !== Number(zone);
}

/** Includes the cell below the heading, where a row of units has `ft`. */
function getHeightHeading({
  columns: {z},
  headings,
  firstRow,
}: CsvLayout): string {
  if (z === null) {
    return '';
  }
  const unit = /\d/.test(firstRow[z]) ? '' : firstRow[z];
  return [headings[z], unit].join(' ');
}

export async function openCsvReader(
  {storage, file}: SourceContext,
  options: ReaderOptions,
): Promise<SourceReader> {
  const {files} = storage.services;
  const {choices, reportProblem} = options;
  const head = await readFileHead(files, file);
  const encoding = choices.encoding ?? head.unicodeEncoding ?? UTF_8;
  const openChunks = () => new TextChunkReader(files, file, encoding);
  const {layout, system, isSystemFixed} = describeCsv(
    await readTable(openChunks(), options.slicer, choices.delimiter),
    choices,
  );
  const {columns} = layout;
  const readCoordinates = createCoordinateReader(columns, layout);
  const isInOtherZone = createOtherZoneTest(layout, choices.system);
  const attributes = new CsvAttributes(layout, isOwnExport(head.bytes));
  await inspectRows(
    new CsvRowReader(openChunks(), layout.delimiter),
    layout,
    attributes,
    options,
  );
  const rowReader = new CsvRowReader(openChunks(), layout.delimiter);

  function readRow(
    cells: string[],
    number: number,
    features: SourceFeature[],
  ): void {
    const row = fitRowToColumns(cells, layout);
    if (!row) {
      reportProblem('extraCells', number);
      return;
    }
    if (isInOtherZone(row)) {
      reportProblem('otherZone', number);
      return;
    }
    const addFeature = (geometry: Geometry | null) => {
      const name = columns.name === null ? '' : readCellText(row[columns.name]);
      features.push({
        layerIndex: 0,
        number,
        geometry,
        name,
        values: attributes.readValues(row),
      });
    };
    if (columns.geometry !== null) {
      try {
        addFeature(parseGeometryText(row[columns.geometry] ?? '', system));
      } catch (error) {
        reportDamagedGeometry(error, reportProblem, number);
      }
      return;
    }
    const isTotal = TOTAL_LABEL.test(row[0]);
    const point = isTotal
      ? null
      : readPoint(readCoordinates(row), row, number, layout, reportProblem);
    if (point) {
      addFeature(point);
    } else {
      reportProblem('badRow', number);
    }
  }

  return {
    layers: [
      {name: getFileTitle(file), fieldList: attributes.createFieldList()},
    ],
    system,
    isSystemFixed,
    encoding,
    csvLayout: layout,
    ...parseHeightHeading(getHeightHeading(layout)),
    async readBatch() {
      const features: SourceFeature[] = [];
      const firstIndex = rowReader.rowIndex;
      (await rowReader.readRows()).forEach((row, offset) => {
        const index = firstIndex + offset;
        if (isBlankRow(row) || index === layout.headerIndex) {
          return;
        }
        if (index < layout.firstDataIndex) {
          reportProblem('titleRow', index + 1);
        } else {
          readRow(row, index + 1, features);
        }
      });
      return {
        features,
        fraction: rowReader.chunks.fraction,
        isLast: rowReader.chunks.isAtEnd,
      };
    },
  };
}
