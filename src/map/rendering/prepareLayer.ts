import {readLayerParts} from '@/database/spatialIndex/readLayerParts';
import type {Layer} from '@/models/layer';
import type {LayerStyle} from '@/models/layerStyle';
import {GRID_UNITS_PER_WORLD} from '@/models/partRecord';
import type {TimeSlicer} from '@/models/task';
import {expandBox} from '@/models/webMercator';
import type {SqlExecutor} from '@/services/SqliteService';

import {applyColorRules} from './applyColorRules';
import type {Frame} from './frame';
import {listWorldCopies} from './frame';
import {LayerGeometry} from './LayerGeometry';
import {listLayerSymbols} from './listLayerSymbols';
import type {MapSymbol} from './SymbolPlacer';

const MIN_OUTLINE_SIZE_PT = 3;
const MIN_LABELLED_SIZE_PT = 36;
const STORED_TOLERANCE_PT = 0.5;
const FINE_TOLERANCE = {distancePt: 1, areaPt2: 0.15};
const CROWDED_TOLERANCE = {distancePt: 1.5, areaPt2: 1};
/** A feature just outside the frame can reach into it with its stroke or marker. */
const READ_MARGIN_PT = 6;

// The counts below are for the area of one phone screen.
const SCREEN_AREA_PT2 = 360 * 780;
const MAX_MARKER_COUNT = 200;
const MAX_LABEL_COUNT = 120;
/** Of all layers together, since every scene places them without yielding. */
const MAX_SCENE_SYMBOL_COUNT = 250;
const CROWDED_PART_COUNT = 1000;
const DENSE_VERTEX_COUNT = 8000;

export interface LayerRequest {
  layer: Pick<Layer, 'id' | 'style'>;
  hiddenFolderIds: string[];
  hiddenRowId: number | null;
}

export interface PreparedLayer {
  geometry: LayerGeometry;
  style: LayerStyle;
  symbols: MapSymbol[];
  /** Whether the points are among the symbols. */
  hasMarkers: boolean;
  /** The layers above have left no room for this one's symbols. */
  exceedsSymbolLimit: boolean;
  /** Too heavy for the GPU to replay at each frame of a gesture. */
  isDense: boolean;
}

/** Reads what the layer has in the frame, and chooses its level of detail from how crowded that is. */
export async function prepareLayer(
  sql: SqlExecutor,
  {layer, hiddenFolderIds, hiddenRowId}: LayerRequest,
  frame: Frame,
  slicer: TimeSlicer,
  symbolCountAbove: number,
): Promise<PreparedLayer> {
  const {style} = layer;
  const screenCount = Math.max(
    0.5,
    (frame.width * frame.height) / SCREEN_AREA_PT2,
  );
  const unitsPerPoint = GRID_UNITS_PER_WORLD / frame.scale;
  const minimumBodySize = Math.ceil(MIN_OUTLINE_SIZE_PT * unitsPerPoint);
  const geometry = new LayerGeometry(frame, hiddenRowId);
  for (const worldCopy of listWorldCopies(frame)) {
    const parts = await readLayerParts(sql, {
      layerId: layer.id,
      box: expandBox(worldCopy.box, READ_MARGIN_PT / frame.scale),
      hiddenFolderIds,
      minimumBodySize,
      tolerance: STORED_TOLERANCE_PT * unitsPerPoint,
    });
    const isCrowded = parts.partCount > CROWDED_PART_COUNT * screenCount;
    const tolerance = isCrowded ? CROWDED_TOLERANCE : FINE_TOLERANCE;
    await geometry.addParts(
      parts,
      worldCopy,
      {minimumBodySize, tolerance, isCrowded},
      slicer,
    );
  }
  if (style.colorRules) {
    await applyColorRules(sql, geometry, style.colorRules, slicer);
  }
  const {points, outlines, specks, vertexCount} = geometry;
  const isDense =
    vertexCount + specks.length > DENSE_VERTEX_COUNT * screenCount;
  const hasFewPoints = points.length <= MAX_MARKER_COUNT * screenCount;
  const markedPoints = hasFewPoints ? points : [];
  const largeOutlines = outlines.filter(
    outline => outline.sizePt >= MIN_LABELLED_SIZE_PT,
  );
  const hasLabels =
    outlines.length <= CROWDED_PART_COUNT * screenCount &&
    markedPoints.length + largeOutlines.length <= MAX_LABEL_COUNT * screenCount;
  const symbols = await listLayerSymbols(
    sql,
    frame,
    hasLabels ? style : {...style, labelField: null},
    markedPoints,
    largeOutlines,
  );
  const exceedsSymbolLimit =
    symbolCountAbove + symbols.length > MAX_SCENE_SYMBOL_COUNT * screenCount;
  return {
    geometry,
    style,
    symbols: exceedsSymbolLimit ? [] : symbols,
    hasMarkers: hasFewPoints && !exceedsSymbolLimit,
    exceedsSymbolLimit,
    isDense,
  };
}
