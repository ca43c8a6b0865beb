import i18next from 'i18next';

import {readLabelValues} from '@/database/spatialIndex/readLayerParts';
import type {AttributeValue} from '@/models/attributeSchema';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Frame} from './frame';
import {convertFrameToWorld} from './frame';
import {findLabelAnchor} from './labelAnchors';
import type {Outline, PointPart} from './LayerGeometry';
import {getPointMarker} from './markers';
import type {MapSymbol} from './SymbolPlacer';

const MAX_LABEL_LENGTH = 60;

function formatLabel(value: AttributeValue | undefined): string | undefined {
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
  labelField: string | null,
  points: PointPart[],
  outlines: Outline[],
): Promise<MapSymbol[]> {
  const rowIds = [...points, ...outlines].map(part => part.rowId);
  const values =
    labelField === null || rowIds.length === 0
      ? new Map<number, AttributeValue>()
      : await readLabelValues(sql, rowIds, labelField);
  const takeLabel = (rowId: number) => {
    const label = formatLabel(values.get(rowId));
    values.delete(rowId);
    return label;
  };
  const pointSymbols = [...points]
    .sort((first, second) => second.rowId - first.rowId)
    .map(({x, y, rowId, color, icon}) => ({
      ...convertFrameToWorld(frame, [x, y]),
      marker: getPointMarker(color, icon),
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
