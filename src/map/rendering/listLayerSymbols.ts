import i18next from 'i18next';

import {readFieldValues} from '@/database/spatialIndex/readLayerParts';
import type {AttributeValue} from '@/models/attributeSchema';
import type {LayerStyle} from '@/models/layerStyle';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Frame} from './frame';
import {convertFrameToWorld} from './frame';
import {findLabelAnchor} from './labelAnchors';
import type {Outline, PointPart} from './LayerGeometry';
import {getPointMarker} from './markers';
import type {MapSymbol} from './SymbolPlacer';

const MAX_LABEL_LENGTH = 60;

function formatLabel(
  value: AttributeValue | null | undefined,
): string | undefined {
  if (typeof value === 'boolean') {
    return i18next.t(value ? 'yes' : 'no');
  }
  return value
    ?.toString()
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a marker for each point and a label for each feature, in a stable order so that labels stay put. */
export async function listLayerSymbols(
  sql: SqlExecutor,
  frame: Frame,
  {labelField, fillColor, icon: layerIcon}: LayerStyle,
  points: PointPart[],
  outlines: Outline[],
): Promise<MapSymbol[]> {
  const rowIds = [...points, ...outlines].map(part => part.rowId);
  const values =
    labelField === null || rowIds.length === 0
      ? []
      : await readFieldValues(sql, rowIds, labelField);
  const valuesByRowId = new Map(
    values.map((value, index) => [rowIds[index], value]),
  );
  const takeLabel = (rowId: number) => {
    const label = formatLabel(valuesByRowId.get(rowId));
    valuesByRowId.delete(rowId);
    return label;
  };
  const pointSymbols = [...points]
    .sort((first, second) => second.rowId - first.rowId)
    .map(({x, y, rowId, color, icon}) => ({
      ...convertFrameToWorld(frame, [x, y]),
      marker: getPointMarker(color ?? fillColor, icon ?? layerIcon),
      label: takeLabel(rowId),
    }));
  // The largest part of a multi-part feature takes its label.
  const outlineSymbols = [...outlines]
    .sort((first, second) => second.sizePt - first.sizePt)
    .flatMap(({rowId, rings, isPolygon}) => {
      const label = takeLabel(rowId);
      return label
        ? {
            ...convertFrameToWorld(frame, findLabelAnchor(rings, isPolygon)),
            label,
          }
        : [];
    });
  return [...pointSymbols, ...outlineSymbols];
}
