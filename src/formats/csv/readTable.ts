import {runStepsInSlices} from '@/models/steps';
import type {TimeSlicer} from '@/models/task';
import {createTimeSlicer} from '@/models/task';
import type {FileService} from '@/services/FileService';

import type {InputFile} from '../import/InputFiles';
import {checkRecordSize} from '../import/limits';
import {LATIN_1} from '../text/encodings';
import {normalizeLineBreaks} from '../text/normalizeLineBreaks';
import {readFileHead, TextChunkReader} from '../text/TextChunkReader';
import {createCoordinateReader} from './createCoordinateReader';
import {describeCsv} from './describeCsv';
import type {CsvTable} from './detectTable';
import {detectTable} from './detectTable';

const MIN_SAMPLE_LINE_COUNT = 10;

/** Reads enough of the file to find its table. */
export async function readTable(
  chunks: TextChunkReader,
  slicer: TimeSlicer,
  delimiter?: string,
): Promise<CsvTable> {
  let text = '';
  let lineCount = 1;
  // One row of WKT can be longer than a chunk.
  while (!chunks.isAtEnd && lineCount < MIN_SAMPLE_LINE_COUNT) {
    const chunk = await chunks.readChunk();
    text += chunk;
    lineCount += normalizeLineBreaks(chunk).split('\n').length - 1;
    checkRecordSize(text.length);
  }
  return runStepsInSlices(
    detectTable(normalizeLineBreaks(text), chunks.isAtEnd, delimiter),
    slicer,
  );
}

/** Tells a point list from the read-me beside it in an archive. */
export async function hasPositionTable(
  files: FileService,
  file: InputFile,
): Promise<boolean> {
  const encoding = (await readFileHead(files, file)).unicodeEncoding ?? LATIN_1;
  const table = await readTable(
    new TextChunkReader(files, file, encoding),
    createTimeSlicer(),
  );
  const {layout} = describeCsv(table, {});
  const positionCount = table.dataRows.filter(
    createCoordinateReader(layout.columns, layout),
  ).length;
  // One line of prose with two numbers in it also splits into a position.
  const minCount = table.delimiter === ' ' ? 2 : 1;
  return (
    layout.columns.geometry !== null ||
    (positionCount >= minCount && positionCount * 2 > table.dataRows.length)
  );
}
