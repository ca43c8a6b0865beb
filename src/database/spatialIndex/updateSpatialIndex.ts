import {mergeBounds} from '@/models/geometry';
import type {PartRecord} from '@/models/partRecord';
import {
  convertGridToWorld,
  encodePartRecords,
  simplifyPartRecord,
} from '@/models/partRecord';
import type {Box} from '@/models/webMercator';
import {unprojectBox} from '@/models/webMercator';
import type {SqlValue} from '@/services/SqliteService';

import type {Transaction} from '../AppDatabase';
import type {StoredFeature} from '../features/readFeatures';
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

function listParts({geometry, deletedAt, rowId}: StoredFeature): PartRecord[] {
  return geometry && deletedAt === null
    ? encodePartRecords(geometry, rowId)
    : [];
}

function getBytes(words: Int32Array): Uint8Array {
  return new Uint8Array(words.buffer, words.byteOffset, words.byteLength);
}

function encodeStyleOverride({
  color,
  icon,
  strokeWidth,
}: StoredFeature): string | null {
  return color === null && icon === null && strokeWidth === null
    ? null
    : JSON.stringify({color, icon, strokeWidth});
}

/** Collects the changed area of each layer. */
class ChangedAreas {
  private readonly boxesByLayerId = new Map<string, Box | null>();

  add(layerId: string, parts: PartRecord[]): void {
    const previousBox = this.boxesByLayerId.get(layerId) ?? null;
    this.boxesByLayerId.set(
      layerId,
      parts.reduce((box, part) => mergeBounds(box, part.box), previousBox),
    );
  }

  report(transaction: Transaction): void {
    this.boxesByLayerId.forEach((box, layerId) =>
      transaction.reportChange({
        table: 'features',
        layerId,
        bounds: box
          ? unprojectBox(box.map(convertGridToWorld) as Box)
          : undefined,
      }),
    );
  }
}

/** Indexes the features that have a geometry and are not deleted, and reports the change. */
export async function addToSpatialIndex(
  transaction: Transaction,
  features: StoredFeature[],
): Promise<void> {
  const partRows: SqlValue[][] = [];
  const detailRows: SqlValue[][] = [];
  const changedAreas = new ChangedAreas();
  for (const feature of features) {
    const {layerId, rowId, folderId} = feature;
    const parts = listParts(feature);
    const styleOverride = encodeStyleOverride(feature);
    changedAreas.add(layerId, parts);
    parts.forEach(({box, words}, partIndex) => {
      let tolerance = null;
      let inlineWords = words;
      if (words.length > MAX_INLINE_WORD_COUNT) {
        tolerance =
          Math.max(box[2] - box[0], box[3] - box[1]) * RELATIVE_TOLERANCE;
        inlineWords = simplifyPartRecord(words, tolerance);
        detailRows.push([rowId, partIndex, getBytes(words)]);
      }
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
    });
  }
  await insertRows(transaction, 'featureParts', PART_COLUMNS, partRows);
  await insertRows(
    transaction,
    'featurePartDetails',
    ['rowId', 'partIndex', 'record'],
    detailRows,
  );
  changedAreas.report(transaction);
}

/** `features` must be as they were indexed: their geometries give the cells of their rows. */
export async function removeFromSpatialIndex(
  transaction: Transaction,
  features: StoredFeature[],
): Promise<void> {
  const changedAreas = new ChangedAreas();
  const keys = features.flatMap(feature => {
    const parts = listParts(feature);
    changedAreas.add(feature.layerId, parts);
    return parts.map(part => [
      feature.layerId,
      computeCellKey(part.box),
      feature.rowId,
    ]);
  });
  // Without the casts, SQLite uses only the first column of the primary key.
  await transaction.execute(
    `DELETE FROM featureParts WHERE (layerId, cell, rowId) IN (
       SELECT CAST(value ->> 0 AS TEXT), CAST(value ->> 1 AS INTEGER), CAST(value ->> 2 AS INTEGER)
       FROM json_each(?)
     )`,
    [JSON.stringify(keys)],
  );
  await transaction.execute(
    'DELETE FROM featurePartDetails WHERE rowId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(features.map(feature => feature.rowId))],
  );
  changedAreas.report(transaction);
}
