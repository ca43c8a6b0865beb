import {solveDirect, solveInverse} from '@/geodesy/measurement';
import type {Position} from '@/models/geometry';
import {isSameLocation} from '@/models/geometry';

import type {Shape, Vertex, VertexAddress} from './shape';
import {EMPTY_SHAPE, getLastPath, getVertex, listDrawnPaths} from './shape';

function spliceVertices(
  shape: Shape,
  {pathIndex, vertexIndex}: VertexAddress,
  deleteCount: number,
  insertedVertices: Vertex[],
): Shape {
  const vertices = [...shape.paths[pathIndex].vertices];
  vertices.splice(vertexIndex, deleteCount, ...insertedVertices);
  return {
    ...shape,
    paths: shape.paths.map((path, index) =>
      index === pathIndex ? {...path, vertices} : path,
    ),
  };
}

/** A vertex at the location of the previous one is ignored, so a double press adds no zero-length segment. */
export function appendVertex(shape: Shape, vertex: Vertex): Shape {
  const {vertices} = getLastPath(shape);
  const previous = vertices.at(-1);
  if (previous && isSameLocation(previous.position, vertex.position)) {
    return shape;
  }
  const end = {pathIndex: shape.paths.length - 1, vertexIndex: vertices.length};
  return spliceVertices(shape, end, 0, [vertex]);
}

/** A typed or imported height stays with the vertex. A measured height belongs to the old location and is dropped. */
export function moveVertex(
  shape: Shape,
  address: VertexAddress,
  target: Vertex,
): Shape {
  const {position, observation, time} = getVertex(shape, address);
  const keepsHeight =
    !observation && !target.observation && target.position.length === 2;
  return spliceVertices(shape, address, 1, [
    {
      ...target,
      time,
      position: keepsHeight
        ? [...target.position, ...position.slice(2)]
        : target.position,
    },
  ]);
}

/** The observation is dropped, because it no longer describes the stored coordinates. */
export function setVertexHeight(
  shape: Shape,
  address: VertexAddress,
  heightM: number | null,
): Shape {
  const {position, time} = getVertex(shape, address);
  const [lon, lat] = position;
  return spliceVertices(shape, address, 1, [
    {position: heightM === null ? [lon, lat] : [lon, lat, heightM], time},
  ]);
}

export function computeMidpoint(start: Position, end: Position): Position {
  const {distanceM, bearingDeg} = solveInverse(start, end);
  return solveDirect(start, bearingDeg, distanceM / 2).slice(0, 2);
}

/** Splits the segment that starts at `address`. The segment after a ring's last vertex ends at its first. */
export function insertMidpoint(shape: Shape, address: VertexAddress): Shape {
  const {vertices} = shape.paths[address.pathIndex];
  const vertexIndex = address.vertexIndex + 1;
  const position = computeMidpoint(
    vertices[address.vertexIndex].position,
    vertices[vertexIndex % vertices.length].position,
  );
  return spliceVertices(shape, {...address, vertexIndex}, 0, [{position}]);
}

/** A path is removed with its last vertex. */
export function deleteVertex(shape: Shape, address: VertexAddress): Shape {
  const paths = listDrawnPaths(spliceVertices(shape, address, 1, []));
  return paths.length > 0 ? {...shape, paths} : EMPTY_SHAPE;
}

export function deletePath(shape: Shape, pathIndex: number): Shape {
  const paths = shape.paths.filter((_path, index) => index !== pathIndex);
  return paths.length > 0 ? {...shape, paths} : EMPTY_SHAPE;
}

export function startPath(shape: Shape, role: 'part' | 'hole'): Shape {
  const path = {vertices: [], isHole: role === 'hole'};
  return {...shape, paths: [...listDrawnPaths(shape), path]};
}
