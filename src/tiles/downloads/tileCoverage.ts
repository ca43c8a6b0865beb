import type {RegionGeometry} from '@/models/offlineRegion';

import type {WorldPoint} from '../tileGrid';
import {projectToWorld, wrapColumn} from '../tileGrid';

export const MAX_DOWNLOAD_TILE_COUNT = 200_000;
export const MAX_DETAIL_LEVEL = 19;

/** In tiles. An outline that only touches a tile's edge does not include the tile. */
const EDGE_TOLERANCE = 1e-6;

/** Neighbouring tiles of one row, from `minX` to `maxX` inclusive. */
export interface TileSpan {
  z: number;
  y: number;
  minX: number;
  maxX: number;
}

type Interval = [number, number];

interface Row {
  /** The parts of the row that the outline passes through or encloses. */
  intervals: Interval[];
  /** Where the current polygon's outline crosses the row's centre line. */
  crossings: number[];
}

/** Polygons of rings, in world units. */
type WorldArea = WorldPoint[][][];

export function projectArea({coordinates}: RegionGeometry): WorldArea {
  return coordinates.map(rings => rings.map(ring => ring.map(projectToWorld)));
}

function scanEdge(
  rows: Map<number, Row>,
  start: WorldPoint,
  end: WorldPoint,
  tileCount: number,
): void {
  const [upper, lower] = start.y <= end.y ? [start, end] : [end, start];
  const topX = upper.x * tileCount;
  const topY = upper.y * tileCount;
  const bottomX = lower.x * tileCount;
  const bottomY = lower.y * tileCount;
  const slope = (bottomX - topX) / (bottomY - topY);
  const firstY = Math.max(0, Math.floor(topY + EDGE_TOLERANCE));
  const lastY = Math.min(tileCount, Math.ceil(bottomY - EDGE_TOLERANCE)) - 1;
  for (let y = firstY; y <= lastY; y++) {
    const row = rows.get(y) ?? {intervals: [], crossings: []};
    rows.set(y, row);
    const entryX = y > topY ? topX + (y - topY) * slope : topX;
    const exitX = y + 1 < bottomY ? topX + (y + 1 - topY) * slope : bottomX;
    row.intervals.push(entryX < exitX ? [entryX, exitX] : [exitX, entryX]);
    if (topY <= y + 0.5 && y + 0.5 < bottomY) {
      row.crossings.push(topX + (y + 0.5 - topY) * slope);
    }
  }
}

function scanArea(area: WorldArea, tileCount: number): Map<number, Row> {
  const rows = new Map<number, Row>();
  for (const rings of area) {
    for (const ring of rings) {
      for (let index = 1; index < ring.length; index++) {
        scanEdge(rows, ring[index - 1], ring[index], tileCount);
      }
    }
    for (const {intervals, crossings} of rows.values()) {
      crossings.sort((first, second) => first - second);
      for (let index = 1; index < crossings.length; index += 2) {
        intervals.push([crossings[index - 1], crossings[index]]);
      }
      crossings.length = 0;
    }
  }
  return rows;
}

/** Converts to whole columns, and splits the ranges that cross the antimeridian. */
function listColumnRanges(intervals: Interval[], z: number): Interval[] {
  const tileCount = 2 ** z;
  const ranges: Interval[] = [];
  for (const [left, right] of intervals) {
    const firstColumn = Math.floor(left + EDGE_TOLERANCE);
    const columnCount = Math.ceil(right - EDGE_TOLERANCE) - firstColumn;
    if (columnCount > 0) {
      const minX = wrapColumn(firstColumn, z);
      const maxX = minX + Math.min(columnCount, tileCount) - 1;
      ranges.push([minX, Math.min(maxX, tileCount - 1)]);
      if (maxX >= tileCount) {
        ranges.push([0, maxX - tileCount]);
      }
    }
  }
  return ranges.sort((first, second) => first[0] - second[0]);
}

/** Returns the tiles of zoom `z` that intersect `area`, each once. The work grows with rows, not with tiles. */
export function listTileSpans(area: WorldArea, z: number): TileSpan[] {
  const spans: TileSpan[] = [];
  for (const [y, {intervals}] of scanArea(area, 2 ** z)) {
    let span: TileSpan | undefined;
    for (const [minX, maxX] of listColumnRanges(intervals, z)) {
      if (span && minX <= span.maxX + 1) {
        span.maxX = Math.max(span.maxX, maxX);
      } else {
        span = {z, y, minX, maxX};
        spans.push(span);
      }
    }
  }
  return spans;
}

/**
 * Element `n` is the number of tiles from `minZoom` to zoom `n`.
 * The array ends at the highest detail level that is within `MAX_DOWNLOAD_TILE_COUNT`.
 */
export function countTilesByLevel(
  geometry: RegionGeometry,
  minZoom: number,
): number[] {
  const area = projectArea(geometry);
  const tileCounts: number[] = [];
  let tileCount = 0;
  for (let z = 0; z <= MAX_DETAIL_LEVEL; z++) {
    for (const {minX, maxX} of z < minZoom ? [] : listTileSpans(area, z)) {
      tileCount += maxX - minX + 1;
    }
    if (tileCount > MAX_DOWNLOAD_TILE_COUNT) {
      break;
    }
    tileCounts.push(tileCount);
  }
  return tileCounts;
}
