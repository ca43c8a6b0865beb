import {convertToGridBox} from '@/models/partRecord';
import type {Box} from '@/models/webMercator';
import type {SqlValue} from '@/services/SqliteService';

import {listCellRanges} from './gridCells';

/**
 * The `FROM` and `WHERE` clauses that select, as `parts`, what intersects a box in some layers and is
 * in no hidden folder. It takes parameters 1 to 7 from `listPartsInBoxParameters`.
 * CROSS JOIN fixes the loop order, so that each range is one seek in the primary key.
 */
export const PARTS_IN_BOX = `
  FROM json_each(?1) AS layerIds
  CROSS JOIN json_each(?2) AS ranges
  CROSS JOIN featureParts AS parts
  WHERE parts.layerId = layerIds.value
    AND cell BETWEEN ranges.value ->> 0 AND ranges.value ->> 1
    AND maxX >= ?3 AND maxY >= ?4 AND minX <= ?5 AND minY <= ?6
    AND (parts.folderId IS NULL OR parts.folderId NOT IN (SELECT value FROM json_each(?7)))`;

/** The complete record of a row of `parts` that has a tolerance. */
export const DETAILED_RECORD =
  '(SELECT record FROM featurePartDetails WHERE rowId = parts.rowId AND partIndex = parts.partIndex)';

/** `box` is in world coordinates. */
export function listPartsInBoxParameters(
  layerIds: string[],
  box: Box,
  hiddenFolderIds: string[],
): SqlValue[] {
  const gridBox = convertToGridBox(box);
  return [
    JSON.stringify(layerIds),
    JSON.stringify(listCellRanges(gridBox)),
    ...gridBox,
    JSON.stringify(hiddenFolderIds),
  ];
}
