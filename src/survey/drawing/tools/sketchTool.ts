import simplify from 'simplify-js';

import {
  computeDegreeLengths,
  expandBounds,
  findNearestPoint,
} from '@/geodesy/measurement';
import type {Geometry, Position} from '@/models/geometry';
import {computeBounds} from '@/models/geometry';

import type {DrawingTool} from '../DrawingTool';
import type {Path, Pen, Shape} from '../shape';
import {EMPTY_SHAPE, listDrawnPaths, listPathPositions} from '../shape';
import {buildLineFields} from './routeTool';

/** Drops the touch samples that lie within `toleranceM` of the line through the others. */
export function simplifyStroke(
  positions: Position[],
  toleranceM: number,
): Position[] {
  const {eastM, northM} = computeDegreeLengths(positions[0]?.[1] ?? 0);
  const points = positions.map(position => ({
    x: position[0] * eastM,
    y: position[1] * northM,
    position,
  }));
  const keptPoints = new Set(simplify(points, toleranceM, true));
  return points
    .filter(point => keptPoints.has(point))
    .map(point => point.position);
}

export function addStroke(
  shape: Shape,
  positions: Position[],
  pen: Pen,
): Shape {
  const stroke = {vertices: positions.map(position => ({position})), pen};
  return positions.length >= 2
    ? {paths: [...listDrawnPaths(shape), stroke]}
    : shape;
}

function touchesPositions(
  line: Position[],
  positions: Position[],
  toleranceM: number,
): boolean {
  const geometry: Geometry = {type: 'LineString', coordinates: line};
  const bounds = computeBounds(geometry);
  if (!bounds) {
    return false;
  }
  const [west, south, east, north] = expandBounds(bounds, toleranceM);
  return positions
    .filter(
      ([lon, lat]) =>
        lon >= west && lon <= east && lat >= south && lat <= north,
    )
    .some(
      position => findNearestPoint(geometry, position).distanceM <= toleranceM,
    );
}

/** Removes each stroke that comes within `toleranceM` of the eraser's path. */
export function eraseStrokes(
  shape: Shape,
  eraserPositions: Position[],
  toleranceM: number,
): Shape {
  const strokes = listDrawnPaths(shape);
  const paths = strokes.filter(stroke => {
    const positions = listPathPositions(stroke);
    return (
      !touchesPositions(positions, eraserPositions, toleranceM) &&
      !touchesPositions(eraserPositions, positions, toleranceM)
    );
  });
  if (paths.length === strokes.length) {
    return shape;
  }
  return paths.length > 0 ? {paths} : EMPTY_SHAPE;
}

/** A feature has one colour and width, so a sketch becomes one feature for each pen. */
export const sketchTool: DrawingTool = {
  target: 'sketch',
  addVertex: shape => shape,
  buildFeatures(shape) {
    const strokesByPen = new Map<string, Path[]>();
    for (const stroke of listDrawnPaths(shape)) {
      const penKey = `${stroke.pen?.color}/${stroke.pen?.width}`;
      strokesByPen.set(penKey, [...(strokesByPen.get(penKey) ?? []), stroke]);
    }
    return [...strokesByPen.values()].map(strokes => ({
      ...buildLineFields(strokes),
      color: strokes[0].pen?.color ?? null,
      strokeWidth: strokes[0].pen?.width ?? null,
    }));
  },
};
