import {findNearestPoint} from '@/geodesy/measurement';
import type {Geometry, Position} from '@/models/geometry';
import {listGeometryParts, listPositions} from '@/models/geometry';

/** Returns the nearest vertex within `toleranceM` unchanged, or else the nearest point of an edge, without a height. */
export function findSnapTarget(
  geometries: Geometry[],
  position: Position,
  toleranceM: number,
): Position | null {
  const vertex = findNearestPoint(
    {type: 'MultiPoint', coordinates: geometries.flatMap(listPositions)},
    position,
  );
  if (vertex.distanceM <= toleranceM) {
    return vertex.position;
  }
  const edges = geometries
    .map(listGeometryParts)
    .flatMap(({lines, polygons}) => [...lines, ...polygons.flat()]);
  const edge = findNearestPoint(
    {type: 'MultiLineString', coordinates: edges},
    position,
  );
  return edge.distanceM <= toleranceM ? edge.position.slice(0, 2) : null;
}
