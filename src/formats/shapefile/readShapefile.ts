import {preloadCatalogue} from '@/geodesy/catalogue';
import {createDataView} from '@/models/createDataView';
import {createId} from '@/models/id';
import type {Steps} from '@/models/steps';
import {runStepsInSlices} from '@/models/steps';
import {UserError} from '@/models/UserError';

import type {FieldValues} from '../import/FieldList';
import {FieldList} from '../import/FieldList';
import {identifyDeclaredSystem} from '../import/identifyDeclaredSystem';
import type {
  ReaderOptions,
  SourceContext,
  SourceFeature,
  SourceReader,
} from '../import/ImportSource';
import {getFileTitle} from '../import/InputFiles';
import {checkFeatureCount} from '../import/limits';
import {reportDamagedGeometry} from '../import/reportDamagedGeometry';
import {parseEncodingName} from '../text/encodings';
import {readFileHead} from '../text/TextChunkReader';
import {chooseDbfEncoding} from './chooseDbfEncoding';
import {openDbfFile} from './DbfFile';
import {DbfRowReader} from './DbfRowReader';
import {SHP_HEADER_BYTE_COUNT} from './fileLayout';
import {getShapeClass, SHAPE_TYPE_OFFSET, ShapeParser} from './parseShape';
import {
  countIndexedRecords,
  readShapeRecords,
  rebuildShapeIndex,
} from './shapeRecords';

const MAX_MEASURE_OFFSET = 92;
const NO_DATA_LIMIT = -1e38;
const MAX_BATCH_RECORD_COUNT = 1000;

async function readSidecarText(
  {storage, file, siblings}: SourceContext,
  extension: string,
): Promise<string> {
  const sidecar = siblings.findSidecar(file, extension);
  return sidecar
    ? (await readFileHead(storage.services.files, sidecar)).text.trim()
    : '';
}

async function openRowReader(
  context: SourceContext,
  options: ReaderOptions,
): Promise<DbfRowReader | null> {
  const {storage, file, siblings} = context;
  const dbfFile = siblings.findSidecar(file, 'dbf');
  if (!dbfFile) {
    options.reportProblem('missingDbf', `${getFileTitle(file)}.dbf`);
    return null;
  }
  const dbf = await openDbfFile(storage.services.files, dbfFile);
  const encoding =
    options.choices.encoding ??
    parseEncodingName(await readSidecarText(context, 'cpg')) ??
    (await chooseDbfEncoding(dbf, file.path, options));
  return new DbfRowReader(dbf, encoding, file.path, options);
}

/** The header's M range is 0 without M values, and below -1e38 when all are "no data". */
function hasMeasures(header: DataView): boolean {
  const maximum = header.getFloat64(MAX_MEASURE_OFFSET, true);
  return maximum !== 0 && maximum > NO_DATA_LIMIT;
}

export async function openShapefileReader(
  context: SourceContext,
  options: ReaderOptions,
): Promise<SourceReader> {
  const {file: shp, siblings, workDirectory} = context;
  const {files} = context.storage.services;
  if (shp.byteCount < SHP_HEADER_BYTE_COUNT) {
    throw new UserError('importing:errors.truncated', {fileName: shp.name});
  }
  const header = createDataView(
    await files.readRange(shp.path, 0, SHP_HEADER_BYTE_COUNT),
  );
  if (hasMeasures(header)) {
    options.reportProblem('unstoredDetail', 'M');
  }
  await preloadCatalogue();
  const shx =
    siblings.findSidecar(shp, 'shx') ??
    (await rebuildShapeIndex(files, shp, `${workDirectory}/${createId()}.shx`));
  const recordCount = countIndexedRecords(shx);
  checkFeatureCount(recordCount);
  const rowReader = await openRowReader(context, options);
  if (rowReader && rowReader.dbf.rowCount !== recordCount) {
    throw new UserError('importing:errors.countMismatch', {
      shapeCount: recordCount,
      rowCount: rowReader.dbf.rowCount,
    });
  }
  const maxBatchCount = Math.min(
    MAX_BATCH_RECORD_COUNT,
    rowReader?.dbf.maxBlockRowCount ?? Infinity,
  );
  const parser = new ShapeParser();
  let nextIndex = 0;

  function* parseFeatures(
    records: Uint8Array[],
    rows: (FieldValues | null)[] | undefined,
  ): Steps<SourceFeature[]> {
    const features: SourceFeature[] = [];
    for (let index = 0; index < records.length; index++) {
      const number = ++nextIndex;
      const values = rows ? rows[index] : [];
      if (!values) {
        options.reportProblem('deletedRow', number);
        continue;
      }
      try {
        const geometry = yield* parser.parse(records[index]);
        features.push({layerIndex: 0, number, geometry, values});
      } catch (error) {
        reportDamagedGeometry(error, options.reportProblem, number);
      }
      yield;
    }
    return features;
  }

  async function readFeatures(): Promise<SourceFeature[]> {
    const maxCount = Math.min(maxBatchCount, recordCount - nextIndex);
    const records = await readShapeRecords(
      files,
      {shp, shx},
      nextIndex,
      maxCount,
    );
    const rows = await rowReader?.readRows(nextIndex, records.length);
    return runStepsInSlices(parseFeatures(records, rows), options.slicer);
  }

  return {
    layers: [
      {
        name: getFileTitle(shp),
        fieldList: rowReader?.fieldList ?? new FieldList(),
        declared: {
          featureCount: recordCount,
          geometryClass: getShapeClass(
            header.getInt32(SHAPE_TYPE_OFFSET, true),
          ),
        },
      },
    ],
    system: identifyDeclaredSystem(await readSidecarText(context, 'prj')),
    encoding: rowReader?.encoding ?? null,
    async readBatch() {
      const features = nextIndex < recordCount ? await readFeatures() : [];
      const isLast = nextIndex === recordCount;
      return {features, isLast, fraction: isLast ? 1 : nextIndex / recordCount};
    },
  };
}
