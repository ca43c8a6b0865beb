import type {Geometry, GeometryClass, Position} from '@/models/geometry';
import {listPositionArrays} from '@/models/geometry';

import {RECORD_HEADER_BYTE_COUNT, SHP_HEADER_BYTE_COUNT} from './fileLayout';
import {groupRings} from './groupRings';
import {createDataView} from './shapeRecords';

export const SHAPE_TYPE_OFFSET = 32;

const NULL_SHAPE = 0;
const MULTI_PATCH = 31;
// The last digit of a shape type; 10 is added for Z and 20 for M.
const CLASSES_BY_BASE_TYPE: Record<number, GeometryClass | undefined> = {
  1: 'point',
  3: 'line',
  5: 'polygon',
  8: 'point',
};
const POLYGON_TO_POLYLINE = -2;
const TRIANGLE_STRIP = 0;
const TRIANGLE_FAN = 1;
const INNER_RING = 3;
const RING = 5;
const PART_COUNT_OFFSET = 36;
const POINT_COUNT_OFFSET = 40;
const PARTS_OFFSET = 44;

interface ShapeLibrary {
  parseShp(shp: DataView): (Geometry | null)[];
}

export function getShapeClass(shapeType: number): GeometryClass | null {
  return shapeType === MULTI_PATCH
    ? 'polygon'
    : (CLASSES_BY_BASE_TYPE[shapeType % 10] ?? null);
}

/** Reads the parts of a record with heights that shpjs cannot: a MultiPatch, or one with an empty part. */
function readPartsWithHeights(
  view: DataView,
  bytesPerPart: number,
): Position[][] {
  const partCount = view.getInt32(PART_COUNT_OFFSET, true);
  const pointCount = view.getInt32(POINT_COUNT_OFFSET, true);
  const pointsOffset = PARTS_OFFSET + partCount * bytesPerPart;
  const heightsOffset = pointsOffset + pointCount * 16 + 16;
  const getPartStart = (part: number) =>
    part < partCount
      ? view.getInt32(PARTS_OFFSET + part * 4, true)
      : pointCount;
  const parts: Position[][] = [];
  for (let part = 0; part < partCount; part++) {
    const positions: Position[] = [];
    for (
      let point = getPartStart(part);
      point < getPartStart(part + 1);
      point++
    ) {
      positions.push([
        view.getFloat64(pointsOffset + point * 16, true),
        view.getFloat64(pointsOffset + point * 16 + 8, true),
        view.getFloat64(heightsOffset + point * 8, true),
      ]);
    }
    parts.push(positions);
  }
  return parts;
}

function readMultiPatch(view: DataView): Geometry {
  const parts = readPartsWithHeights(view, 8);
  const polygons: Position[][][] = [];
  parts.forEach((part, partIndex) => {
    const partType = view.getInt32(
      PARTS_OFFSET + (parts.length + partIndex) * 4,
      true,
    );
    if (partType === TRIANGLE_STRIP || partType === TRIANGLE_FAN) {
      for (let index = 2; index < part.length; index++) {
        const first = part[partType === TRIANGLE_FAN ? 0 : index - 2];
        polygons.push([[first, part[index - 1], part[index], first]]);
      }
    } else if (
      (partType === INNER_RING || partType === RING) &&
      polygons.length > 0
    ) {
      polygons[polygons.length - 1].push(part);
    } else {
      polygons.push([part]);
    }
  });
  return {type: 'MultiPolygon', coordinates: polygons};
}

/** Parses records one at a time. shpjs reads only whole files, so each is wrapped as a file of one record. */
export class ShapeParser {
  // Loaded on first use: shpjs brings its own copy of proj4.
  private readonly library: ShapeLibrary = require('shpjs');
  private fileBytes = new Uint8Array(0);

  /** `record` starts at the shape type. Throws `RangeError` if it is damaged. */
  parse(record: Uint8Array): Geometry | null {
    const view = createDataView(record);
    const shapeType = view.getInt32(0, true);
    const shapeClass = getShapeClass(shapeType);
    if (shapeType === NULL_SHAPE) {
      return null;
    }
    if (shapeType === MULTI_PATCH) {
      return readMultiPatch(view);
    }
    if (!shapeClass || shapeType > MULTI_PATCH) {
      throw new RangeError(`Unknown shapeType ${shapeType}`);
    }
    if (shapeClass === 'point') {
      return this.parseWithLibrary(record, shapeType);
    }
    // Rings are read as lines: shpjs assigns holes by bounding box and drops those it cannot place.
    const lineType =
      shapeClass === 'polygon' ? shapeType + POLYGON_TO_POLYLINE : shapeType;
    const lines = this.parseWithLibrary(record, lineType);
    let parts = lines ? listPositionArrays(lines) : [];
    if (
      parts[0]?.[0]?.length === 3 &&
      parts.length < view.getInt32(PART_COUNT_OFFSET, true)
    ) {
      parts = readPartsWithHeights(view, 4).filter(part => part.length > 0);
    }
    if (shapeClass === 'polygon') {
      return groupRings(parts);
    }
    return parts.length === 1
      ? {type: 'LineString', coordinates: parts[0]}
      : {type: 'MultiLineString', coordinates: parts};
  }

  private parseWithLibrary(
    record: Uint8Array,
    shapeType: number,
  ): Geometry | null {
    const contentOffset = SHP_HEADER_BYTE_COUNT + RECORD_HEADER_BYTE_COUNT;
    const byteCount = contentOffset + record.length;
    if (this.fileBytes.length < byteCount) {
      this.fileBytes = new Uint8Array(byteCount);
    }
    this.fileBytes.set(record, contentOffset);
    const file = new DataView(this.fileBytes.buffer, 0, byteCount);
    file.setInt32(SHAPE_TYPE_OFFSET, shapeType, true);
    file.setInt32(SHP_HEADER_BYTE_COUNT + 4, record.length / 2);
    return this.library.parseShp(file)[0];
  }
}
