import type {LayerParts} from '@/database/spatialIndex/readLayerParts';
import type {StyleOverride} from '@/models/layerStyle';
import {HEADER_WORD_COUNT, PART_CLASSES} from '@/models/partRecord';
import type {TimeSlicer} from '@/models/task';

import type {Point} from '../camera';
import type {Frame} from './frame';
import type {Ring, Tolerance} from './RecordProjector';
import {RecordProjector, skipRecord} from './RecordProjector';

export const SPECK_SIZE_PT = 2.5;
const WORDS_PER_SLICE_CHECK = 2000;
const POINT_CLASS = PART_CLASSES.indexOf('point');
const POLYGON_CLASS = PART_CLASSES.indexOf('polygon');

/** Where a part has no style of its own, its layer's applies. */
interface DrawnPart extends Partial<StyleOverride> {
  rowId: number;
}

export interface Outline extends DrawnPart {
  isPolygon: boolean;
  rings: Ring[];
  sizePt: number;
}

export interface PointPart extends DrawnPart, Point {}

/** A cell of a grid over the frame. It stands for all the small parts in it, with the colour of the first. */
export interface Speck extends DrawnPart, Point {
  isPoint: boolean;
}

export interface DetailLimits {
  /** In grid units. A smaller line or polygon has no body, and is drawn as a speck. */
  minimumBodySize: number;
  tolerance: Tolerance;
  /** Points become specks too. */
  isCrowded: boolean;
}

/** A layer's parts in the coordinates of one frame. */
export class LayerGeometry {
  readonly outlines: Outline[] = [];
  readonly points: PointPart[] = [];
  readonly specks: Speck[] = [];
  vertexCount = 0;
  private readonly speckCells: Uint8Array;
  private readonly columnCount: number;

  constructor(
    frame: Frame,
    private readonly hiddenRowId: number | null,
  ) {
    this.columnCount = Math.ceil(frame.width / SPECK_SIZE_PT);
    this.speckCells = new Uint8Array(
      this.columnCount * Math.ceil(frame.height / SPECK_SIZE_PT),
    );
  }

  /** `worldCopy` is the copy of the frame that `parts` were read for. */
  async addParts(
    {words, overridesByRowId}: LayerParts,
    worldCopy: Frame,
    {minimumBodySize, tolerance, isCrowded}: DetailLimits,
    slicer: TimeSlicer,
  ): Promise<void> {
    const {hiddenRowId, speckCells, columnCount} = this;
    const projector = new RecordProjector(worldCopy, tolerance);
    const {originX, originY, pointsPerUnit} = projector;
    const cellsPerUnit = pointsPerUnit / SPECK_SIZE_PT;
    let offset = 0;
    let nextCheckOffset = WORDS_PER_SLICE_CHECK;
    while (offset < words.length) {
      const rowId = words[offset];
      const isPoint = words[offset + 1] === POINT_CLASS;
      const hasBody = !isPoint && words[offset + 4] >= minimumBodySize;
      if (rowId !== hiddenRowId) {
        const x = words[offset + 2] - originX;
        const y = words[offset + 3] - originY;
        if (hasBody) {
          this.addOutline(words, offset, projector, overridesByRowId[rowId]);
        } else if (isPoint && !isCrowded) {
          this.points.push({
            rowId,
            x: x * pointsPerUnit,
            y: y * pointsPerUnit,
            ...overridesByRowId[rowId],
          });
        } else if (x >= 0 && y >= 0) {
          const column = (x * cellsPerUnit) | 0;
          const row = (y * cellsPerUnit) | 0;
          // Below the frame, the index is beyond the array.
          const cellIndex = row * columnCount + column;
          if (speckCells[cellIndex] === 0 && column < columnCount) {
            speckCells[cellIndex] = 1;
            this.specks.push({
              rowId,
              isPoint,
              x: (column + 0.5) * SPECK_SIZE_PT,
              y: (row + 0.5) * SPECK_SIZE_PT,
              color: overridesByRowId[rowId]?.color,
            });
          }
        }
      }
      offset = hasBody ? skipRecord(words, offset) : offset + HEADER_WORD_COUNT;
      if (offset > nextCheckOffset) {
        nextCheckOffset = offset + WORDS_PER_SLICE_CHECK;
        if (slicer.isSliceOver()) {
          await slicer.yieldToEventLoop();
        }
      }
    }
    this.vertexCount += projector.visibleVertexCount;
  }

  private addOutline(
    words: Int32Array,
    offset: number,
    projector: RecordProjector,
    override: StyleOverride | undefined,
  ): void {
    const isPolygon = words[offset + 1] === POLYGON_CLASS;
    const rings = isPolygon
      ? projector.projectPolygon(words, offset)
      : projector.projectLine(words, offset);
    if (rings.length === 0) {
      return;
    }
    this.outlines.push({
      rowId: words[offset],
      isPolygon,
      rings,
      sizePt: words[offset + 4] * projector.pointsPerUnit,
      color: override?.color,
      strokeWidth: override?.strokeWidth,
    });
  }
}
