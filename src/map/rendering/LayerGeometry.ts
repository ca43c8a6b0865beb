import type {LayerParts} from '@/database/spatialIndex/readLayerParts';
import type {LayerStyle} from '@/models/layerStyle';
import {findRuleColor} from '@/models/layerStyle';
import {HEADER_WORD_COUNT, PART_CLASSES} from '@/models/partRecord';
import type {TimeSlicer} from '@/models/task';

import type {Point} from '../camera';
import type {Frame} from './frame';
import type {Ring} from './RecordProjector';
import {RecordProjector, skipRecord} from './RecordProjector';

const WORDS_PER_SLICE_CHECK = 2000;
/** Specks are the cells of a grid of this size. The first part in a cell gives it its colour. */
export const SPECK_SIZE_PT = 2.5;

export interface Outline {
  rowId: number;
  isPolygon: boolean;
  rings: Ring[];
  sizePt: number;
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface PointPart extends Point {
  rowId: number;
  color: string;
  icon: string | null;
}

export interface DetailLimits {
  /** In grid units. A smaller line or polygon has no body, and is drawn as a speck. */
  minimumBodySize: number;
  tolerancePt: number;
  /** Points become specks too. */
  isCrowded: boolean;
}

/** A layer's parts in the coordinates of one frame, with their styles resolved. */
export class LayerGeometry {
  readonly outlines: Outline[] = [];
  readonly points: PointPart[] = [];
  readonly specksByColor = new Map<string, Point[]>();
  vertexCount = 0;
  speckCount = 0;
  private readonly speckCells: Uint8Array;
  private readonly speckColumnCount: number;

  constructor(
    private readonly frame: Frame,
    private readonly style: LayerStyle,
    private readonly hiddenRowId: number | null,
  ) {
    this.speckColumnCount = Math.ceil(frame.width / SPECK_SIZE_PT);
    this.speckCells = new Uint8Array(
      this.speckColumnCount * Math.ceil(frame.height / SPECK_SIZE_PT),
    );
  }

  /** `worldCopy` is the copy of the frame that `parts` were read for. */
  async addParts(
    parts: LayerParts,
    worldCopy: Frame,
    limits: DetailLimits,
    slicer: TimeSlicer,
  ): Promise<void> {
    const {words, partCount} = parts;
    const projector = new RecordProjector(worldCopy, limits.tolerancePt);
    const {originX, originY, pointsPerUnit} = projector;
    const pointClass = PART_CLASSES.indexOf('point');
    let offset = 0;
    let nextCheckOffset = WORDS_PER_SLICE_CHECK;
    for (let partIndex = 0; partIndex < partCount; partIndex++) {
      const isPoint = words[offset + 1] === pointClass;
      const hasBody = !isPoint && words[offset + 4] >= limits.minimumBodySize;
      if (words[offset] !== this.hiddenRowId) {
        const x = (words[offset + 2] - originX) * pointsPerUnit;
        const y = (words[offset + 3] - originY) * pointsPerUnit;
        if (hasBody) {
          this.addOutline(parts, partIndex, offset, projector);
        } else if (isPoint && !limits.isCrowded) {
          this.addPoint(parts, partIndex, offset, {x, y});
        } else if (this.claimSpeckCell(x, y)) {
          const layerColor = isPoint
            ? this.style.fillColor
            : this.style.strokeColor;
          this.addSpeck(
            this.findOwnColor(parts, partIndex, offset) ?? layerColor,
            {x, y},
          );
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
  }

  private findOwnColor(
    parts: LayerParts,
    partIndex: number,
    offset: number,
  ): string | undefined {
    return (
      parts.overridesByRowId[parts.words[offset]]?.color ??
      findRuleColor(this.style.colorRules, parts.ruleValues[partIndex])
    );
  }

  private addOutline(
    parts: LayerParts,
    partIndex: number,
    offset: number,
    projector: RecordProjector,
  ): void {
    const {words} = parts;
    const isPolygon = PART_CLASSES[words[offset + 1]] === 'polygon';
    const rings = isPolygon
      ? projector.projectPolygon(words, offset)
      : projector.projectLine(words, offset);
    if (rings.length === 0) {
      return;
    }
    const ownColor = this.findOwnColor(parts, partIndex, offset);
    this.vertexCount += rings[0].length;
    this.outlines.push({
      rowId: words[offset],
      isPolygon,
      rings,
      sizePt: words[offset + 4] * projector.pointsPerUnit,
      fillColor: ownColor ?? this.style.fillColor,
      strokeColor: ownColor ?? this.style.strokeColor,
      strokeWidth:
        parts.overridesByRowId[words[offset]]?.strokeWidth ??
        this.style.strokeWidth,
    });
  }

  private addPoint(
    parts: LayerParts,
    partIndex: number,
    offset: number,
    {x, y}: Point,
  ): void {
    const rowId = parts.words[offset];
    const color =
      this.findOwnColor(parts, partIndex, offset) ?? this.style.fillColor;
    this.points.push({
      x,
      y,
      rowId,
      color,
      icon: parts.overridesByRowId[rowId]?.icon ?? this.style.icon,
    });
  }

  private claimSpeckCell(x: number, y: number): boolean {
    if (x < 0 || y < 0 || x >= this.frame.width || y >= this.frame.height) {
      return false;
    }
    const cell =
      ((y / SPECK_SIZE_PT) | 0) * this.speckColumnCount +
      ((x / SPECK_SIZE_PT) | 0);
    const isFree = this.speckCells[cell] === 0;
    this.speckCells[cell] = 1;
    return isFree;
  }

  private addSpeck(color: string, {x, y}: Point): void {
    const point = {
      x: x - (x % SPECK_SIZE_PT) + SPECK_SIZE_PT / 2,
      y: y - (y % SPECK_SIZE_PT) + SPECK_SIZE_PT / 2,
    };
    const specks = this.specksByColor.get(color);
    if (specks) {
      specks.push(point);
    } else {
      this.specksByColor.set(color, [point]);
    }
    this.speckCount++;
  }
}
