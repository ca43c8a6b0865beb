import findIntersections from 'sweepline-intersections';

import {findNearestPoint} from '@/geodesy/measurement';
import type {Geometry, Position} from '@/models/geometry';
import {isSameLocation} from '@/models/geometry';
import {UserError} from '@/models/UserError';

import {buildVertexFields} from '../buildVertexFields';
import type {DrawingTool, DrawnFields} from '../DrawingTool';
import {appendVertex} from '../editShape';
import type {Path, Shape} from '../shape';
import {listDrawnPaths, listPathPositions} from '../shape';

export function isCompleteRing(path: Path): boolean {
  return path.vertices.length >= 3;
}

function closeRing(path: Path): Path {
  const [first] = path.vertices;
  const last = path.vertices[path.vertices.length - 1];
  const isClosed = isSameLocation(first.position, last.position);
  const openVertices = isClosed ? path.vertices.slice(0, -1) : path.vertices;
  return {...path, vertices: [...openVertices, first]};
}

function containsRing(outerRing: Path, ring: Path): boolean {
  const polygon: Geometry = {
    type: 'Polygon',
    coordinates: [listPathPositions(outerRing)],
  };
  return ring.vertices.some(
    ({position}) => findNearestPoint(polygon, position).distanceM === 0,
  );
}

/** Returns each outer ring followed by its holes, and the holes that lie in no outer ring. */
function groupRings(paths: Path[]): {polygons: Path[][]; strayHoles: Path[]} {
  const polygons: Path[][] = [];
  const strayHoles: Path[] = [];
  for (const ring of paths.map(closeRing)) {
    if (ring.isHole) {
      // The latest part comes first, because an island can lie inside an earlier part's hole.
      const polygon = [...polygons]
        .reverse()
        .find(([outerRing]) => containsRing(outerRing, ring));
      (polygon ?? strayHoles).push(ring);
    } else {
      polygons.push([ring]);
    }
  }
  return {polygons, strayHoles};
}

function buildPolygonFields(polygons: Path[][]): DrawnFields {
  const coordinates = polygons.map(rings => rings.map(listPathPositions));
  return {
    geometry:
      coordinates.length === 1
        ? {type: 'Polygon', coordinates: coordinates[0]}
        : {type: 'MultiPolygon', coordinates},
    ...buildVertexFields(polygons.flat().flatMap(ring => ring.vertices)),
  };
}

/** The part of `shape` that already encloses an area, for live measurements. */
export function buildPartialArea(shape: Shape): Geometry | null {
  const {polygons} = groupRings(shape.paths.filter(isCompleteRing));
  return polygons.length > 0 ? buildPolygonFields(polygons).geometry : null;
}

/** Returns the positions where the boundary crosses itself, a hole or another part. */
export function findSelfIntersections(shape: Shape): Position[] {
  const coordinates = shape.paths
    .filter(isCompleteRing)
    .map(path => listPathPositions(closeRing(path)));
  return findIntersections(
    {
      type: 'Feature',
      properties: null,
      geometry: {type: 'MultiLineString', coordinates},
    },
    false,
  );
}

export const areaTool: DrawingTool = {
  target: 'polygon',
  addVertex: appendVertex,
  buildFeatures(shape) {
    const paths = listDrawnPaths(shape);
    if (paths.length === 0 || !paths.every(isCompleteRing)) {
      return [];
    }
    const {polygons, strayHoles} = groupRings(paths);
    if (strayHoles.length > 0) {
      throw new UserError('tools:errors.holeOutside');
    }
    return [buildPolygonFields(polygons)];
  },
};
