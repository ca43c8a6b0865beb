import type {Box} from '@/models/webMercator';

// A hierarchy of square grids over the 32-bit coordinate range. A part belongs to the finest level
// whose cells are at least its size, in the cell that holds the minimum corner of its box.

const COORDINATE_RANGE = 2 ** 32;
/** Cells per side, finest first. The finest cell is 611 m wide at the equator. */
const LEVEL_CELL_COUNTS = [2 ** 17, 2 ** 14, 2 ** 11, 2 ** 8, 2 ** 5, 1];
const KEYS_PER_LEVEL = LEVEL_CELL_COUNTS[0] ** 2;
/** A box that spans more rows is read as one range of keys. */
const MAX_ROW_RANGE_COUNT = 48;

function getCellIndex(coordinate: number, cellCount: number): number {
  const index = Math.floor((coordinate / COORDINATE_RANGE + 0.5) * cellCount);
  return Math.max(0, Math.min(cellCount - 1, index));
}

/** `box` is in grid units. */
export function computeCellKey(box: Box): number {
  const size = Math.max(box[2] - box[0], box[3] - box[1]);
  let level = 0;
  while (
    level < LEVEL_CELL_COUNTS.length - 1 &&
    size > COORDINATE_RANGE / LEVEL_CELL_COUNTS[level]
  ) {
    level++;
  }
  const cellCount = LEVEL_CELL_COUNTS[level];
  return (
    level * KEYS_PER_LEVEL +
    getCellIndex(box[1], cellCount) * cellCount +
    getCellIndex(box[0], cellCount)
  );
}

/** Returns inclusive key ranges that hold every part that intersects `box`, largest parts first. */
export function listCellRanges(box: Box): [first: number, last: number][] {
  return LEVEL_CELL_COUNTS.flatMap((cellCount, level) => {
    // A part reaches at most one cell beyond its own.
    const cellSize = COORDINATE_RANGE / cellCount;
    const firstColumn = getCellIndex(box[0] - cellSize, cellCount);
    const lastColumn = getCellIndex(box[2], cellCount);
    const firstRow = getCellIndex(box[1] - cellSize, cellCount);
    const lastRow = getCellIndex(box[3], cellCount);
    const createRange = (fromRow: number, toRow: number): [number, number] => [
      level * KEYS_PER_LEVEL + fromRow * cellCount + firstColumn,
      level * KEYS_PER_LEVEL + toRow * cellCount + lastColumn,
    ];
    const rowCount = lastRow - firstRow + 1;
    return rowCount > MAX_ROW_RANGE_COUNT
      ? [createRange(firstRow, lastRow)]
      : Array.from({length: rowCount}, (_, index) =>
          createRange(firstRow + index, firstRow + index),
        );
  }).reverse();
}
