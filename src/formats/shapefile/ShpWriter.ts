import type {Position} from '@/models/geometry';
import {UserError} from '@/models/UserError';

import type {OutputFile} from '../export/OutputFile';
import {
  INDEX_ENTRY_BYTE_COUNT,
  RECORD_HEADER_BYTE_COUNT,
  SHP_HEADER_BYTE_COUNT,
} from './fileLayout';

// ESRI Shapefile Technical Description (1998). Lengths and offsets count 16-bit words and are big-endian.

const SHAPE_TYPE_CODES = {point: 1, line: 3, polygon: 5, multipoint: 8};

export type ShapeType = keyof typeof SHAPE_TYPE_CODES;

/** The runs of positions of one record: lines, wound rings, or one run of points. None makes a null shape. */
export type ShapeParts = Position[][];

export const MAX_FILE_BYTE_COUNT = 2 ** 31 - 1;
const Z_CODE_OFFSET = 10;
const FILE_CODE = 9994;
const VERSION = 1000;
/** The format's "no data" for a measure. */
const NO_MEASURE = -1e39;

function countVertices(parts: ShapeParts): number {
  let vertexCount = 0;
  for (let index = 0; index < parts.length; index++) {
    vertexCount += parts[index].length;
  }
  return vertexCount;
}

/** Writes the .shp and .shx files of one shape type. */
export class ShpWriter {
  private readonly typeCode: number;
  /** x and y minimum, x and y maximum, z minimum and maximum: the order of the file header. */
  private readonly extent = [
    Infinity,
    Infinity,
    -Infinity,
    -Infinity,
    Infinity,
    -Infinity,
  ];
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
    const records = new DataView(new ArrayBuffer(batchByteCount));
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
      records.setInt32(offset, ++this.recordCount);
      records.setInt32(offset + 4, wordCount);
      offset += RECORD_HEADER_BYTE_COUNT;
      if (parts.length > 0) {
        records.setInt32(offset, this.typeCode, true);
        if (this.type === 'point') {
          this.encodePoint(records, offset + 4, parts[0][0]);
        } else {
          this.encodeParts(records, offset + 4, parts);
        }
      }
      offset += wordCount * 2;
    });
    this.byteCount += batchByteCount;
    await this.shp.write(new Uint8Array(records.buffer));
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
    const vertexCount = countVertices(parts);
    const partByteCount = this.type === 'multipoint' ? 0 : 4 + 4 * parts.length;
    return (
      40 +
      partByteCount +
      16 * vertexCount +
      (this.hasZ ? 16 + 8 * vertexCount : 0)
    );
  }

  private extendExtent(
    minX: number,
    minY: number,
    maxX: number,
    maxY: number,
  ): void {
    const {extent} = this;
    extent[0] = Math.min(extent[0], minX);
    extent[1] = Math.min(extent[1], minY);
    extent[2] = Math.max(extent[2], maxX);
    extent[3] = Math.max(extent[3], maxY);
  }

  private extendHeightRange(minZ: number, maxZ: number): void {
    this.extent[4] = Math.min(this.extent[4], minZ);
    this.extent[5] = Math.max(this.extent[5], maxZ);
  }

  private encodePoint(
    view: DataView,
    offset: number,
    position: Position,
  ): void {
    view.setFloat64(offset, position[0], true);
    view.setFloat64(offset + 8, position[1], true);
    this.extendExtent(position[0], position[1], position[0], position[1]);
    if (this.hasZ) {
      view.setFloat64(offset + 16, position[2], true);
      view.setFloat64(offset + 24, NO_MEASURE, true);
      this.extendHeightRange(position[2], position[2]);
    }
  }

  private encodeParts(
    view: DataView,
    boxOffset: number,
    parts: ShapeParts,
  ): void {
    let offset = boxOffset + 32;
    if (this.type !== 'multipoint') {
      view.setInt32(offset, parts.length, true);
      offset += 4;
    }
    view.setInt32(offset, countVertices(parts), true);
    offset += 4;
    let firstVertexIndex = 0;
    for (const part of this.type === 'multipoint' ? [] : parts) {
      view.setInt32(offset, firstVertexIndex, true);
      firstVertexIndex += part.length;
      offset += 4;
    }
    let minX = Infinity;
    let minY = Infinity;
    let maxX = -Infinity;
    let maxY = -Infinity;
    for (const part of parts) {
      for (let index = 0; index < part.length; index++, offset += 16) {
        const x = part[index][0];
        const y = part[index][1];
        view.setFloat64(offset, x, true);
        view.setFloat64(offset + 8, y, true);
        minX = x < minX ? x : minX;
        minY = y < minY ? y : minY;
        maxX = x > maxX ? x : maxX;
        maxY = y > maxY ? y : maxY;
      }
    }
    view.setFloat64(boxOffset, minX, true);
    view.setFloat64(boxOffset + 8, minY, true);
    view.setFloat64(boxOffset + 16, maxX, true);
    view.setFloat64(boxOffset + 24, maxY, true);
    this.extendExtent(minX, minY, maxX, maxY);
    if (this.hasZ) {
      this.encodeHeights(view, offset, parts);
    }
  }

  private encodeHeights(
    view: DataView,
    rangeOffset: number,
    parts: ShapeParts,
  ): void {
    let offset = rangeOffset + 16;
    let minZ = Infinity;
    let maxZ = -Infinity;
    for (const part of parts) {
      for (let index = 0; index < part.length; index++, offset += 8) {
        const z = part[index][2];
        view.setFloat64(offset, z, true);
        minZ = z < minZ ? z : minZ;
        maxZ = z > maxZ ? z : maxZ;
      }
    }
    view.setFloat64(rangeOffset, minZ, true);
    view.setFloat64(rangeOffset + 8, maxZ, true);
    this.extendHeightRange(minZ, maxZ);
  }

  private encodeHeader(fileByteCount: number): Uint8Array {
    const view = new DataView(new ArrayBuffer(SHP_HEADER_BYTE_COUNT));
    view.setInt32(0, FILE_CODE);
    view.setInt32(24, fileByteCount / 2);
    view.setInt32(28, VERSION, true);
    view.setInt32(32, this.typeCode, true);
    this.extent.forEach((value, index) =>
      view.setFloat64(36 + index * 8, Number.isFinite(value) ? value : 0, true),
    );
    return new Uint8Array(view.buffer);
  }
}
