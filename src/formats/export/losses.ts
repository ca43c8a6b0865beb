import type {MessageKey} from '@/locales/MessageKey';

import type {ExportColumn, ExportLayer, ExportLoss} from './ExportFormat';

const MAX_LISTED_NAME_COUNT = 6;

export function reportIf(
  isLost: boolean,
  messageKey: MessageKey,
): ExportLoss[] {
  return isLost ? [{messageKey}] : [];
}

export function reportCount(
  count: number,
  messageKey: MessageKey,
): ExportLoss[] {
  return count > 0 ? [{messageKey, parameters: {count}}] : [];
}

export function reportNames(
  names: string[],
  messageKey: MessageKey,
): ExportLoss[] {
  const listedNames =
    names.length > MAX_LISTED_NAME_COUNT
      ? [...names.slice(0, MAX_LISTED_NAME_COUNT), '…']
      : names;
  return names.length > 0
    ? [{messageKey, parameters: {names: listedNames.join(', ')}}]
    : [];
}

/** `names` are the columns' names in the file, in order. */
export function reportRenamedColumns(
  columns: ExportColumn[],
  names: string[],
): ExportLoss[] {
  const changes = names.flatMap((name, index) =>
    name === columns[index].name ? [] : `${columns[index].name} → ${name}`,
  );
  return reportNames(changes, 'exporting:losses.renamedColumns');
}

/** True if the layer has heights, but not for every vertex. */
export function hasMissingHeights(layer: ExportLayer): boolean {
  const geometryCount = layer.featureCount - layer.nullGeometryCount;
  return (
    layer.heightFeatureCount > 0 &&
    (layer.heightFeatureCount < geometryCount || layer.partialHeightCount > 0)
  );
}
