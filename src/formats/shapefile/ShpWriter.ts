import {UserError} from '@/models/UserError';
import type {VertexSequence} from '@/models/wkbView';
import {
  countVertices,
  createEmptyBounds,
  extendBounds,
  getViewedBytes,
  XY_BYTE_COUNT,
} from '@/models/wkbView';

import type {OutputFile} from '../export/OutputFile';
import {
  INDEX_ENTRY_BYTE_COUNT,
  RECORD_HEADER_BYTE_COUNT,
  SHP_HEADER_BYTE_COUNT,
} from './fileLayout';

// ESRI Shapefile Technical Description (1998). Lengths and offsets count 16-bit words and are big-endian.

const SHAPE_TYPE_CODES = {point: 1, line: 3, polygon: 5, multipoint: 8};

export type ShapeType = keyof typeof SHAPE_TYPE_CODES;

/** The points, lines or wound rings of one record. None makes a null shape. */
export type ShapeParts = VertexSequence[];

export const MAX_FILE_BYTE_COUNT = 2 ** 31 - 1;
const Z_CODE_OFFSET = 10;
const FILE_CODE = 9994;
const VERSION = 1000;
/** The format's "no data" for a measure. */
const NO_MEASURE = -1e39;

/** Two views of the same bytes. */
interface RecordBuffer {
  bytes: Uint8Array;
  view: DataView;
}

function countShapeVertices(parts: ShapeParts): number {
  let vertexCount = 0;
  for (let index = 0; index < parts.length; index++) {
    vertexCount += countVertices(parts[index]);
  }
  return vertexCount;
}

/** Returns the offset that follows the pairs. WKB without heights has the layout of a shapefile's points. */
function copyXyPairs(
  part: VertexSequence,
  records: RecordBuffer,
  startOffset: number,
): number {
  const {view, start, end, stride} = part;
  if (stride === XY_BYTE_COUNT) {
    records.bytes.set(getViewedBytes(part), startOffset);
    return startOffset + end - start;
  }
  let offset = startOffset;
  for (let source = start; source < end; source += stride) {
    records.view.setFloat64(offset, view.getFloat64(source, true), true);
    records.view.setFloat64(
      offset + 8,
      view.getFloat64(source + 8, true),
      true,
    );
    offset += XY_BYTE_COUNT;
  }
  return offset;
}

/** Writes the .shp and .shx files of one shape type. */
export class ShpWriter {
  private readonly typeCode: number;
  private readonly bounds = createEmptyBounds();
  private readonly heightRange = [Infinity, -Infinity];
  private byteCount = SHP_HEADER_BYTE_COUNT;
  private recordCount = 0;

  constructor(
    private readonly shp: OutputFile,
    private readonly shx: OutputFile,
    private readonly type: ShapeType,
    private readonly hasZ: boolean,
  ) {
    this.typeCode = SHAPE_TYPE_CODES[type] + (hasZ ? Z_CODE_OFFSET : 0);
  }

  async begin(): Promise<void> {
    await this.shp.write(new Uint8Array(SHP_HEADER_BYTE_COUNT));
    await this.shx.write(new Uint8Array(SHP_HEADER_BYTE_COUNT));
  }

  async writeShapes(shapes: ShapeParts[]): Promise<void> {
    const contentByteCounts = shapes.map(parts =>
      this.countContentBytes(parts),
    );
    const batchByteCount = contentByteCounts.reduce(
      (total, count) => total + RECORD_HEADER_BYTE_COUNT + count,
      0,
    );
    if (this.byteCount + batchByteCount > MAX_FILE_BYTE_COUNT) {
      throw new UserError('exporting:errors.shapefileTooLarge');
    }
    const bytes = new Uint8Array(batchByteCount);
    const view = new DataView(bytes.buffer);
    const records = {bytes, view};
    const index = new DataView(
      new ArrayBuffer(shapes.length * INDEX_ENTRY_BYTE_COUNT),
    );
    let offset = 0;
    shapes.forEach((parts, shapeIndex) => {
      const wordCount = contentByteCounts[shapeIndex] / 2;
      index.setInt32(
        shapeIndex * INDEX_ENTRY_BYTE_COUNT,
        (this.byteCount + offset) / 2,
      );
      index.setInt32(shapeIndex * INDEX_ENTRY_BYTE_COUNT + 4, wordCount);
      view.setInt32(offset, ++this.recordCount);
      view.setInt32(offset + 4, wordCount);
      offset += RECORD_HEADER_BYTE_COUNT;
      if (parts.length > 0) {
        view.setInt32(offset, this.typeCode, true);
        if (this.type === 'point') {
          this.encodePoint(records, offset + 4, parts[0]);
        } else {
          this.encodeParts(records, offset + 4, parts);
        }
      }
      offset += wordCount * 2;
    });
    this.byteCount += batchByteCount;
    await this.shp.write(bytes);
    await this.shx.write(new Uint8Array(index.buffer));
  }

  async finish(): Promise<void> {
    await this.shp.overwriteHeader(this.encodeHeader(this.byteCount));
    await this.shx.overwriteHeader(
      this.encodeHeader(
        SHP_HEADER_BYTE_COUNT + this.recordCount * INDEX_ENTRY_BYTE_COUNT,
      ),
    );
  }

  private countContentBytes(parts: ShapeParts): number {
    if (parts.length === 0) {
      return 4;
    }
    if (this.type === 'point') {
      return this.hasZ ? 36 : 20;
    }
    const vertexCount = countShapeVertices(parts);
    const partByteCount = this.type === 'multipoint' ? 0 : 4 + 4 * parts.length;
    return (
      40 +
      partByteCount +
      16 * vertexCount +
      (this.hasZ ? 16 + 8 * vertexCount : 0)
    );
  }

  private extendHeightRange(minZ: number, maxZ: number): void {
    const {heightRange} = this;
    heightRange[0] = Math.min(heightRange[0], minZ);
    heightRange[1] = Math.max(heightRange[1], maxZ);
  }

  private encodePoint(
    records: RecordBuffer,
    offset: number,
    point: VertexSequence,
  ): void {
    copyXyPairs(point, records, offset);
    extendBounds(this.bounds, point);
    if (this.hasZ) {
      const z = point.view.getFloat64(point.start + XY_BYTE_COUNT, true);
      records.view.setFloat64(offset + 16, z, true);
      records.view.setFloat64(offset + 24, NO_MEASURE, true);
      this.extendHeightRange(z, z);
    }
  }

  private encodeParts(
    records: RecordBuffer,
    boxOffset: number,
    parts: ShapeParts,
  ): void {
    const {view} = records;
    const partCount = this.type === 'multipoint' ? 0 : parts.length;
    let offset = boxOffset + 32;
    if (partCount > 0) {
      view.setInt32(offset, partCount, true);
      offset += 4;
    }
    view.setInt32(offset, countShapeVertices(parts), true);
    offset += 4;
    for (let index = 0, firstVertexIndex = 0; index < partCount; index++) {
      view.setInt32(offset, firstVertexIndex, true);
      firstVertexIndex += countVertices(parts[index]);
      offset += 4;
    }
    const box = createEmptyBounds();
    for (let index = 0; index < parts.length; index++) {
      offset = copyXyPairs(parts[index], records, offset);
      extendBounds(box, parts[index]);
    }
    view.setFloat64(boxOffset, box[0], true);
    view.setFloat64(boxOffset + 8, box[1], true);
    view.setFloat64(boxOffset + 16, box[2], true);
    view.setFloat64(boxOffset + 24, box[3], true);
    // The box is two vertices: its minimum and its maximum corner.
    extendBounds(this.bounds, {
      view,
      start: boxOffset,
      end: boxOffset + 32,
      stride: XY_BYTE_COUNT,
    });
    if (this.hasZ) {
      this.encodeHeights(view, offset, parts);
    }
  }

  private encodeHeights(
    target: DataView,
    rangeOffset: number,
    parts: ShapeParts,
  ): void {
    let offset = rangeOffset + 16;
    let minZ = Infinity;
    let maxZ = -Infinity;
    for (const {view, start, end, stride} of parts) {
      for (let source = start + XY_BYTE_COUNT; source < end; source += stride) {
        const z = view.getFloat64(source, true);
        target.setFloat64(offset, z, true);
        offset += 8;
        minZ = z < minZ ? z : minZ;
        maxZ = z > maxZ ? z : maxZ;
      }
    }
    target.setFloat64(rangeOffset, minZ, true);
    target.setFloat64(rangeOffset + 8, maxZ, true);
    this.extendHeightRange(minZ, maxZ);
  }

  private encodeHeader(fileByteCount: number): Uint8Array {
    const view = new DataView(new ArrayBuffer(SHP_HEADER_BYTE_COUNT));
    view.setInt32(0, FILE_CODE);
    view.setInt32(24, fileByteCount / 2);
    view.setInt32(28, VERSION, true);
    view.setInt32(32, this.typeCode, true);
    [...this.bounds, ...this.heightRange].forEach((value, index) =>
      view.setFloat64(36 + index * 8, Number.isFinite(value) ? value : 0, true),
    );
    return new Uint8Array(view.buffer);
  }
}
