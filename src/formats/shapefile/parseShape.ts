import {createDataView} from '@/models/createDataView';
import type {Geometry, GeometryClass, Position} from '@/models/geometry';
import {listPositionArrays} from '@/models/geometry';
import type {Steps} from '@/models/steps';
import {VERTICES_PER_STEP} from '@/models/steps';

import {RECORD_HEADER_BYTE_COUNT, SHP_HEADER_BYTE_COUNT} from './fileLayout';
import {groupRings} from './groupRings';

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
// shpjs reads a record in one go, and these 16,000 vertices take it a few milliseconds.
const MAX_LIBRARY_RECORD_BYTE_COUNT = 262_144;

interface ShapeLibrary {
  parseShp(shp: DataView): (Geometry | null)[];
}

export function getShapeClass(shapeType: number): GeometryClass | null {
  return shapeType === MULTI_PATCH
    ? 'polygon'
    : (CLASSES_BY_BASE_TYPE[shapeType % 10] ?? null);
}

function hasHeightValues(shapeType: number): boolean {
  return shapeType === MULTI_PATCH || (shapeType > 10 && shapeType < 20);
}

/** Reads the parts of a record that shpjs cannot, or not without blocking. */
function* readParts(view: DataView, shapeType: number): Steps<Position[][]> {
  const partCount = view.getInt32(PART_COUNT_OFFSET, true);
  const pointCount = view.getInt32(POINT_COUNT_OFFSET, true);
  // A MultiPatch lists the types of its parts after their starts.
  const pointsOffset =
    PARTS_OFFSET + partCount * (shapeType === MULTI_PATCH ? 8 : 4);
  const heightsOffset = pointsOffset + pointCount * 16 + 16;
  const hasZ = hasHeightValues(shapeType);
  const getPartStart = (part: number) =>
    part < partCount
      ? view.getInt32(PARTS_OFFSET + part * 4, true)
      : pointCount;
  const parts: Position[][] = [];
  for (let part = 0; part < partCount; part++) {
    const positions: Position[] = [];
    const partEnd = getPartStart(part + 1);
    for (let point = getPartStart(part); point < partEnd; point++) {
      const x = view.getFloat64(pointsOffset + point * 16, true);
      const y = view.getFloat64(pointsOffset + point * 16 + 8, true);
      positions.push(
        hasZ
          ? [x, y, view.getFloat64(heightsOffset + point * 8, true)]
          : [x, y],
      );
      if (point % VERTICES_PER_STEP === 0) {
        yield;
      }
    }
    parts.push(positions);
  }
  return parts;
}

function* readMultiPatch(view: DataView): Steps<Geometry> {
  const parts = yield* readParts(view, MULTI_PATCH);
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
  *parse(record: Uint8Array): Steps<Geometry | null> {
    const view = createDataView(record);
    const shapeType = view.getInt32(0, true);
    const shapeClass = getShapeClass(shapeType);
    if (shapeType === NULL_SHAPE) {
      return null;
    }
    if (shapeType === MULTI_PATCH) {
      return yield* readMultiPatch(view);
    }
    if (!shapeClass || shapeType > MULTI_PATCH) {
      throw new RangeError(`Unknown shapeType ${shapeType}`);
    }
    if (shapeClass === 'point') {
      return this.parseWithLibrary(record, shapeType);
    }
    const isLong = record.length > MAX_LIBRARY_RECORD_BYTE_COUNT;
    // shpjs misplaces the heights that follow an empty part.
    const mayHaveEmptyPart =
      hasHeightValues(shapeType) && view.getInt32(PART_COUNT_OFFSET, true) > 1;
    const parts =
      isLong || mayHaveEmptyPart
        ? (yield* readParts(view, shapeType)).filter(part => part.length > 0)
        : this.parsePartsWithLibrary(record, shapeType);
    if (shapeClass === 'polygon') {
      return yield* groupRings(parts);
    }
    return parts.length === 1
      ? {type: 'LineString', coordinates: parts[0]}
      : {type: 'MultiLineString', coordinates: parts};
  }

  /** Rings are read as lines: shpjs assigns holes by bounding box and drops those it cannot place. */
  private parsePartsWithLibrary(
    record: Uint8Array,
    shapeType: number,
  ): Position[][] {
    const lines = this.parseWithLibrary(
      record,
      getShapeClass(shapeType) === 'polygon'
        ? shapeType + POLYGON_TO_POLYLINE
        : shapeType,
    );
    return lines ? listPositionArrays(lines) : [];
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
