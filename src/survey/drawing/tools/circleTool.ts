import {computeDistanceM, createCircle} from '@/geodesy/measurement';
import type {Position} from '@/models/geometry';

import type {DrawingTool} from '../DrawingTool';
import type {Shape} from '../shape';

export const RADIUS_RANGE_M = {minimum: 0.01, maximum: 1_000_000};

export function getCircleCenter(shape: Shape): Position | null {
  return shape.paths[0].vertices[0]?.position ?? null;
}

/** The first vertex is the centre. Each later one lies on the rim and sets the radius. */
export const circleTool: DrawingTool = {
  target: 'polygon',
  addVertex(shape, vertex) {
    const center = getCircleCenter(shape);
    if (!center) {
      return {...shape, paths: [{vertices: [vertex]}]};
    }
    const radiusM = computeDistanceM(center, vertex.position);
    return radiusM >= RADIUS_RANGE_M.minimum
      ? {...shape, radiusM: Math.min(radiusM, RADIUS_RANGE_M.maximum)}
      : shape;
  },
  buildFeatures(shape) {
    const center = getCircleCenter(shape);
    const {radiusM} = shape;
    if (!center || radiusM === undefined) {
      return [];
    }
    const geometry = createCircle(center.slice(0, 2), radiusM);
    return [{geometry, radiusM, observations: null, vertexTimes: null}];
  },
};
