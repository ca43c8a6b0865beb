import type * as GeoJson from 'geojson';

/**
 * `[longitudeDeg, latitudeDeg]` or `[longitudeDeg, latitudeDeg, heightM]` in WGS84.
 * A position without a height has two elements, also beside positions that have three.
 */
export type Position = GeoJson.Position;

export type Geometry =
  | GeoJson.Point
  | GeoJson.MultiPoint
  | GeoJson.LineString
  | GeoJson.MultiLineString
  | GeoJson.Polygon
  | GeoJson.MultiPolygon
  | GeoJson.GeometryCollection<Geometry>;

/** `[west, south, east, north]`. */
export type Bounds = [number, number, number, number];

export type GeometryClass = 'point' | 'line' | 'polygon';

export interface GeometryParts {
  points: Position[];
  lines: Position[][];
  /** Each polygon is its outer ring followed by its holes. Rings are closed. */
  polygons: Position[][][];
}

export function listGeometryParts(geometry: Geometry): GeometryParts {
  switch (geometry.type) {
    case 'Point':
      return {points: [geometry.coordinates], lines: [], polygons: []};
    case 'MultiPoint':
      return {points: geometry.coordinates, lines: [], polygons: []};
    case 'LineString':
      return {points: [], lines: [geometry.coordinates], polygons: []};
    case 'MultiLineString':
      return {points: [], lines: geometry.coordinates, polygons: []};
    case 'Polygon':
      return {points: [], lines: [], polygons: [geometry.coordinates]};
    case 'MultiPolygon':
      return {points: [], lines: [], polygons: geometry.coordinates};
    case 'GeometryCollection': {
      const members = geometry.geometries.map(listGeometryParts);
      return {
        points: members.flatMap(member => member.points),
        lines: members.flatMap(member => member.lines),
        polygons: members.flatMap(member => member.polygons),
      };
    }
  }
}

/** Returns every run of positions (a point set, a line or a ring) in storage order. */
export function listPositionArrays(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listPositionArrays);
  }
}

/** The index of a position in this array is its `vertexIndex`. Closing vertices of rings count. */
export function listPositions(geometry: Geometry): Position[] {
  return listPositionArrays(geometry).flat();
}

/** Returns a geometry of the same structure; `mapPosition` is called in storage order. */
export function mapPositions(
  geometry: Geometry,
  mapPosition: (position: Position) => Position,
): Geometry {
  const mapArray = (positions: Position[]) => positions.map(mapPosition);
  switch (geometry.type) {
    case 'Point':
      return {type: 'Point', coordinates: mapPosition(geometry.coordinates)};
    case 'MultiPoint':
    case 'LineString':
      return {type: geometry.type, coordinates: mapArray(geometry.coordinates)};
    case 'MultiLineString':
    case 'Polygon':
      return {
        type: geometry.type,
        coordinates: geometry.coordinates.map(mapArray),
      };
    case 'MultiPolygon':
      return {
        type: 'MultiPolygon',
        coordinates: geometry.coordinates.map(rings => rings.map(mapArray)),
      };
    case 'GeometryCollection':
      return {
        type: 'GeometryCollection',
        geometries: geometry.geometries.map(member =>
          mapPositions(member, mapPosition),
        ),
      };
  }
}

/** Returns null for a geometry without positions. */
export function computeBounds(geometry: Geometry): Bounds | null {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (const positions of listPositionArrays(geometry)) {
    // An indexed loop with comparisons: this runs for every imported vertex, on an interpreter.
    for (let index = 0; index < positions.length; index++) {
      const x = positions[index][0];
      const y = positions[index][1];
      west = x < west ? x : west;
      east = x > east ? x : east;
      south = y < south ? y : south;
      north = y > north ? y : north;
    }
  }
  return west <= east ? [west, south, east, north] : null;
}

export function mergeBounds(
  first: Bounds | null,
  second: Bounds | null,
): Bounds | null {
  if (!first || !second) {
    return first ?? second;
  }
  return [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ];
}

/** Ignores heights. */
export function isSameLocation(first: Position, second: Position): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

export function hasHeights(geometry: Geometry): boolean {
  if (geometry.type === 'Point') {
    return geometry.coordinates.length > 2;
  }
  return listPositionArrays(geometry).some(positions =>
    positions.some(position => position.length > 2),
  );
}

/** A collection takes the class of its highest-dimensional member. */
export function getGeometryClass(geometry: Geometry): GeometryClass {
  switch (geometry.type) {
    case 'Point':
    case 'MultiPoint':
      return 'point';
    case 'LineString':
    case 'MultiLineString':
      return 'line';
    case 'Polygon':
    case 'MultiPolygon':
      return 'polygon';
    case 'GeometryCollection': {
      const classes = geometry.geometries.map(getGeometryClass);
      if (classes.includes('polygon')) {
        return 'polygon';
      }
      return classes.includes('line') ? 'line' : 'point';
    }
  }
}
