import {clipPolygon, clipPolyline} from 'lineclip';

import {
  convertWorldToGrid,
  GRID_UNITS_PER_WORLD,
  HEADER_WORD_COUNT,
} from '@/models/partRecord';
import type {Box} from '@/models/webMercator';
import {expandBox, intersectsBox} from '@/models/webMercator';

import type {Frame} from './frame';

/** Clipping adds edges, and this keeps their strokes outside the frame. */
const CLIP_MARGIN_PT = 12;

export type Vertex = [x: number, y: number];
export type Ring = Vertex[];

/** Returns the offset after the line or polygon record at `offset`. */
export function skipRecord(words: Int32Array, offset: number): number {
  let end = offset + HEADER_WORD_COUNT + 1;
  for (let ringCount = words[end - 1]; ringCount > 0; ringCount--) {
    end += 1 + words[end] * 2;
  }
  return end;
}

function isClockwise(ring: Ring): boolean {
  let doubleArea = 0;
  let previous = ring[ring.length - 1];
  for (let index = 0; index < ring.length; index++) {
    const vertex = ring[index];
    doubleArea += previous[0] * vertex[1] - vertex[0] * previous[1];
    previous = vertex;
  }
  return doubleArea > 0;
}

/** Converts part records to a frame's coordinates, without the vertices that cannot be seen. */
export class RecordProjector {
  readonly pointsPerUnit: number;
  readonly originX: number;
  readonly originY: number;
  private readonly clipBox: Box;

  /** A vertex within `tolerancePt` of the previous one is dropped. */
  constructor(
    frame: Frame,
    private readonly tolerancePt: number,
  ) {
    this.pointsPerUnit = frame.scale / GRID_UNITS_PER_WORLD;
    this.originX = convertWorldToGrid(frame.box[0]);
    this.originY = convertWorldToGrid(frame.box[1]);
    this.clipBox = expandBox([0, 0, frame.width, frame.height], CLIP_MARGIN_PT);
  }

  private projectCenter(words: Int32Array, offset: number): Vertex {
    return [
      (words[offset + 2] - this.originX) * this.pointsPerUnit,
      (words[offset + 3] - this.originY) * this.pointsPerUnit,
    ];
  }

  /** `box` is in grid units. */
  intersects([minX, minY, maxX, maxY]: Box): boolean {
    const {originX, originY, pointsPerUnit} = this;
    return intersectsBox(this.clipBox, [
      (minX - originX) * pointsPerUnit,
      (minY - originY) * pointsPerUnit,
      (maxX - originX) * pointsPerUnit,
      (maxY - originY) * pointsPerUnit,
    ]);
  }

  /** Returns the pieces of the line that lie in the frame. */
  projectLine(words: Int32Array, offset: number): Ring[] {
    const line = this.projectRing(words, offset + HEADER_WORD_COUNT + 1);
    return this.isInside(words, offset)
      ? [line]
      : clipPolyline(line, this.clipBox);
  }

  /** Returns the clipped outer ring, clockwise, and holes, anticlockwise, as the non-zero fill rule needs. */
  projectPolygon(words: Int32Array, offset: number): Ring[] {
    const rings: Ring[] = [];
    const isInside = this.isInside(words, offset);
    const ringCount = words[offset + HEADER_WORD_COUNT];
    let ringOffset = offset + HEADER_WORD_COUNT + 1;
    for (let ringIndex = 0; ringIndex < ringCount; ringIndex++) {
      const projected = this.projectRing(words, ringOffset);
      const ring =
        isInside || projected.length === 0
          ? projected
          : clipPolygon(projected, this.clipBox);
      if (ring.length > 1) {
        rings.push(
          isClockwise(ring) === (ringIndex === 0) ? ring : ring.reverse(),
        );
      }
      ringOffset += 1 + words[ringOffset] * 2;
    }
    return rings;
  }

  private isInside(words: Int32Array, offset: number): boolean {
    const center = this.projectCenter(words, offset);
    const radius = (words[offset + 4] * this.pointsPerUnit) / 2;
    const {clipBox} = this;
    return (
      center[0] - radius > clipBox[0] &&
      center[1] - radius > clipBox[1] &&
      center[0] + radius < clipBox[2] &&
      center[1] + radius < clipBox[3]
    );
  }

  /** This loop runs for every vertex of a frame, on an interpreter, so it calls nothing. */
  private projectRing(words: Int32Array, ringOffset: number): Ring {
    const {originX, originY, pointsPerUnit, clipBox} = this;
    const squaredTolerance = this.tolerancePt * this.tolerancePt;
    const minX = clipBox[0];
    const minY = clipBox[1];
    const maxX = clipBox[2];
    const maxY = clipBox[3];
    const lastOffset = ringOffset + words[ringOffset] * 2 - 1;
    const ring: Ring = [];
    let lastX = Infinity;
    let lastY = Infinity;
    // Cohen-Sutherland codes of the last two kept vertices: the sides of the frame that they are beyond.
    let lastCode = 0;
    let secondLastCode = 0;
    for (let offset = ringOffset + 1; offset <= lastOffset; offset += 2) {
      const x = (words[offset] - originX) * pointsPerUnit;
      const y = (words[offset + 1] - originY) * pointsPerUnit;
      if (
        (x - lastX) * (x - lastX) + (y - lastY) * (y - lastY) <
          squaredTolerance &&
        offset < lastOffset
      ) {
        continue;
      }
      const code =
        (x < minX ? 1 : x > maxX ? 2 : 0) | (y < minY ? 4 : y > maxY ? 8 : 0);
      if (code & lastCode & secondLastCode) {
        // Of three vertices beyond the same side, the middle one changes nothing inside the frame.
        const middle = ring[ring.length - 1];
        middle[0] = x;
        middle[1] = y;
      } else {
        ring.push([x, y]);
        secondLastCode = lastCode;
      }
      lastCode = code;
      lastX = x;
      lastY = y;
    }
    return ring;
  }
}
