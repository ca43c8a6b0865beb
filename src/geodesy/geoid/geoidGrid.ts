const FULL_CIRCLE_DEG = 360;

/** A regular grid of geoid undulations. Row 0 is the southernmost and column 0 the westernmost. */
export interface GeoidGrid {
  southDeg: number;
  westDeg: number;
  latitudeStepDeg: number;
  longitudeStepDeg: number;
  rowCount: number;
  columnCount: number;
  /** NaN for a node without data. */
  getNodeM(rowIndex: number, columnIndex: number): number;
}

/**
 * Returns the height of the geoid above the ellipsoid by bilinear interpolation.
 * Returns null outside the grid and in a cell that has a node without data.
 */
export function interpolateUndulationM(
  grid: GeoidGrid,
  lon: number,
  lat: number,
): number | null {
  const {rowCount, columnCount, longitudeStepDeg} = grid;
  const eastwardDeg =
    (lon - grid.westDeg + 2 * FULL_CIRCLE_DEG) % FULL_CIRCLE_DEG;
  const x = eastwardDeg / longitudeStepDeg;
  const y = (lat - grid.southDeg) / grid.latitudeStepDeg;
  const isGlobal = (columnCount + 0.5) * longitudeStepDeg > FULL_CIRCLE_DEG;
  const maxX = isGlobal ? columnCount : columnCount - 1;
  if (x > maxX || y < 0 || y > rowCount - 1) {
    return null;
  }
  const columnIndex = Math.min(Math.floor(x), maxX - 1);
  const rowIndex = Math.min(Math.floor(y), rowCount - 2);
  const interpolateRow = (index: number) => {
    const westM = grid.getNodeM(index, columnIndex);
    const eastM = grid.getNodeM(index, (columnIndex + 1) % columnCount);
    return westM + (eastM - westM) * (x - columnIndex);
  };
  const southM = interpolateRow(rowIndex);
  const northM = interpolateRow(rowIndex + 1);
  const undulationM = southM + (northM - southM) * (y - rowIndex);
  return Number.isFinite(undulationM) ? undulationM : null;
}
