import {
  encodePartRecords,
  simplifyPartRecord,
} from '@/models/encodePartRecords';
import {mergeBounds} from '@/models/geometry';
import {convertGridToWorld} from '@/models/partRecord';
import type {Steps} from '@/models/steps';
import {runStepsInSlices} from '@/models/steps';
import {createTimeSlicer} from '@/models/task';
import type {Box} from '@/models/webMercator';
import {unprojectBox} from '@/models/webMercator';
import type {SqlValue} from '@/services/SqliteService';

import type {Transaction} from '../AppDatabase';
import type {FeatureShape} from '../features/readFeatures';
import {insertRows} from '../insertRows';
import {computeCellKey} from './gridCells';

const PART_COLUMNS = [
  'layerId',
  'cell',
  'rowId',
  'partIndex',
  'minX',
  'minY',
  'maxX',
  'maxY',
  'folderId',
  'styleOverride',
  'tolerance',
  'record',
];

/** A longer record (about 60 vertices) also gets a simplified copy. */
const MAX_INLINE_WORD_COUNT = 128;
/** The simplified copy's tolerance, as a fraction of the part's size. */
const RELATIVE_TOLERANCE = 1 / 128;

interface IndexRows {
  partRows: SqlValue[][];
  detailRows: SqlValue[][];
  /** In grid units, and null for a layer whose features have no parts. */
  boxesByLayerId: Map<string, Box | null>;
}

function getBytes(words: Int32Array): Uint8Array {
  return new Uint8Array(words.buffer, words.byteOffset, words.byteLength);
}

function encodeStyleOverride({
  color,
  icon,
  strokeWidth,
}: FeatureShape): string | null {
  return color === null && icon === null && strokeWidth === null
    ? null
    : JSON.stringify({color, icon, strokeWidth});
}

/** `box` is in grid units, and null for features without geometry. */
function reportChangedBox(
  transaction: Transaction,
  layerId: string,
  box: Box | null,
): void {
  transaction.reportChange({
    table: 'features',
    layerId,
    bounds: box ? unprojectBox(box.map(convertGridToWorld) as Box) : undefined,
  });
}

/** Reports the layer and the area in which each of the features is now. */
export async function reportFeatureChanges(
  transaction: Transaction,
  rowIds: number[],
): Promise<void> {
  const rows = await transaction.execute<{layerId: string; box: string | null}>(
    `SELECT features.layerId,
       iif(count(minX) > 0, json_array(min(minX), min(minY), max(maxX), max(maxY)), NULL) AS box
     FROM json_each(?) AS selected CROSS JOIN features ON features.rowId = selected.value
     LEFT JOIN featureParts ON featureParts.rowId = features.rowId GROUP BY features.layerId`,
    [JSON.stringify(rowIds)],
  );
  for (const {layerId, box} of rows) {
    reportChangedBox(transaction, layerId, box ? JSON.parse(box) : null);
  }
}

function* encodeIndexRows(features: FeatureShape[]): Steps<IndexRows> {
  const partRows: SqlValue[][] = [];
  const detailRows: SqlValue[][] = [];
  const boxesByLayerId = new Map<string, Box | null>();
  for (const feature of features) {
    const {layerId, rowId, folderId, geometry, deletedAt} = feature;
    const parts =
      geometry && deletedAt === null
        ? yield* encodePartRecords(geometry, rowId)
        : [];
    const styleOverride = encodeStyleOverride(feature);
    let layerBox = boxesByLayerId.get(layerId) ?? null;
    for (let partIndex = 0; partIndex < parts.length; partIndex++) {
      const {box, words} = parts[partIndex];
      let tolerance = null;
      let inlineWords = words;
      if (words.length > MAX_INLINE_WORD_COUNT) {
        const size = Math.max(box[2] - box[0], box[3] - box[1]);
        tolerance = Math.floor(size * RELATIVE_TOLERANCE);
        inlineWords = yield* simplifyPartRecord(words, tolerance);
        detailRows.push([rowId, partIndex, getBytes(words)]);
      }
      layerBox = mergeBounds(layerBox, box);
      partRows.push([
        layerId,
        computeCellKey(box),
        rowId,
        partIndex,
        box[0],
        box[1],
        box[2],
        box[3],
        folderId,
        styleOverride,
        tolerance,
        getBytes(inlineWords),
      ]);
      yield;
    }
    boxesByLayerId.set(layerId, layerBox);
  }
  return {partRows, detailRows, boxesByLayerId};
}

/** Indexes the features that have a geometry and are not deleted, and reports the change. */
export async function addToSpatialIndex(
  transaction: Transaction,
  features: FeatureShape[],
  slicer = createTimeSlicer(),
): Promise<void> {
  const {partRows, detailRows, boxesByLayerId} = await runStepsInSlices(
    encodeIndexRows(features),
    slicer,
  );
  await insertRows(transaction, 'featureParts', PART_COLUMNS, partRows);
  await insertRows(
    transaction,
    'featurePartDetails',
    ['rowId', 'partIndex', 'record'],
    detailRows,
  );
  boxesByLayerId.forEach((box, layerId) =>
    reportChangedBox(transaction, layerId, box),
  );
}

/** Reports nothing, so call `reportFeatureChanges` first. */
export async function removeFromSpatialIndex(
  transaction: Transaction,
  rowIds: number[],
): Promise<void> {
  for (const table of ['featureParts', 'featurePartDetails']) {
    await transaction.execute(
      `DELETE FROM ${table} WHERE rowId IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(rowIds)],
    );
  }
}

/** Copies the features' stored layer and folder to their parts, and reports the change. */
export async function moveInSpatialIndex(
  transaction: Transaction,
  rowIds: number[],
): Promise<void> {
  await transaction.execute(
    `UPDATE featureParts
     SET (layerId, folderId) = (SELECT layerId, folderId FROM features WHERE features.rowId = featureParts.rowId)
     WHERE rowId IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rowIds)],
  );
  await reportFeatureChanges(transaction, rowIds);
}
