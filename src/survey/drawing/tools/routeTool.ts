import {computeLengthM, solveInverse} from '@/geodesy/measurement';

import {buildVertexFields} from '../buildVertexFields';
import type {DrawingTool, DrawnFields} from '../DrawingTool';
import {appendVertex} from '../editShape';
import type {Path, Shape} from '../shape';
import {getLastPath, listDrawnPaths, listPathPositions} from '../shape';

export function isCompleteLine(path: Path): boolean {
  return path.vertices.length >= 2;
}

export function buildLineFields(paths: Path[]): DrawnFields {
  const lines = paths.map(listPathPositions);
  return {
    geometry:
      lines.length === 1
        ? {type: 'LineString', coordinates: lines[0]}
        : {type: 'MultiLineString', coordinates: lines},
    ...buildVertexFields(paths.flatMap(path => path.vertices)),
  };
}

export function measureRoute(shape: Shape): {
  lengthM: number;
  lastSegment: {distanceM: number; bearingDeg: number} | null;
} {
  const [start, end] = listPathPositions(getLastPath(shape)).slice(-2);
  return {
    lengthM: shape.paths.reduce(
      (totalM, path) => totalM + computeLengthM(listPathPositions(path)),
      0,
    ),
    lastSegment: end ? solveInverse(start, end) : null,
  };
}

/** Also draws slope routes and rulers, which differ only in what they measure. */
export const routeTool: DrawingTool = {
  target: 'line',
  addVertex: appendVertex,
  buildFeatures(shape) {
    const paths = listDrawnPaths(shape);
    return paths.length > 0 && paths.every(isCompleteLine)
      ? [buildLineFields(paths)]
      : [];
  },
};
