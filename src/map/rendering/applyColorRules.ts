import {readFieldValues} from '@/database/spatialIndex/readLayerParts';
import type {ColorRules} from '@/models/layerStyle';
import {findRuleColor} from '@/models/layerStyle';
import type {TimeSlicer} from '@/models/task';
import type {SqlExecutor} from '@/services/SqliteService';

import type {LayerGeometry} from './LayerGeometry';

const PARTS_PER_QUERY = 4000;

/** Gives each part without a colour of its own that of its rule. Only the parts that are drawn have their attribute read. */
export async function applyColorRules(
  sql: SqlExecutor,
  {outlines, points, specks}: LayerGeometry,
  colorRules: ColorRules,
  slicer: TimeSlicer,
): Promise<void> {
  for (const parts of [outlines, points, specks]) {
    for (let start = 0; start < parts.length; start += PARTS_PER_QUERY) {
      const batch = parts.slice(start, start + PARTS_PER_QUERY);
      const values = await readFieldValues(
        sql,
        batch.map(part => part.rowId),
        colorRules.fieldKey,
      );
      batch.forEach((part, index) => {
        part.color ??= findRuleColor(colorRules, values[index]);
      });
      if (slicer.isSliceOver()) {
        await slicer.yieldToEventLoop();
      }
    }
  }
}
