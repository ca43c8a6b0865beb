import {createCircle} from '@/geodesy/measurement';
import type {Geometry} from '@/models/geometry';
import {listGeometryParts} from '@/models/geometry';
import {bufferLines} from '@/tiles/downloads/regionGeometry';

/** The area within `radiusM` of the geometry, for drawing. Around an area it is the outer boundary only. */
export function createAlertZone(geometry: Geometry, radiusM: number): Geometry {
  const {points, lines, polygons} = listGeometryParts(geometry);
  const bufferPaths = (paths: typeof lines) =>
    paths.length > 0 ? bufferLines(paths, radiusM).coordinates : [];
  return {
    type: 'MultiPolygon',
    coordinates: [
      ...points.map(point => createCircle(point, radiusM).coordinates),
      ...bufferPaths(lines),
      ...bufferPaths(polygons.map(([outerRing]) => outerRing)).map(rings =>
        rings.slice(0, 1),
      ),
    ],
  };
}
