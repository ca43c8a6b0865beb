import {z} from 'zod';

import type {Position} from '@/models/geometry';
import {colorSchema} from '@/models/layerStyle';
import {observationSchema} from '@/models/observation';

/** Every edit stores and redraws the whole shape, which bounds its size. */
export const MAX_VERTEX_COUNT = 5000;

const vertexSchema = z.object({
  position: z.array(z.number()),
  /** Present when the vertex was measured by GNSS. */
  observation: observationSchema.optional(),
  /** Unix milliseconds, for a vertex of a track. */
  time: z.number().optional(),
});

export type Vertex = z.infer<typeof vertexSchema>;

const penSchema = z.object({color: colorSchema, width: z.number()});

export type Pen = z.infer<typeof penSchema>;

/** A point, a line, a sketch stroke, or a ring without its closing vertex. */
const pathSchema = z.object({
  vertices: z.array(vertexSchema),
  isHole: z.boolean().optional(),
  pen: penSchema.optional(),
});

export type Path = z.infer<typeof pathSchema>;

/** Geometry while it is drawn. New vertices extend the last path. */
export const shapeSchema = z.object({
  paths: z.array(pathSchema).min(1),
  radiusM: z.number().positive().optional(),
});

export type Shape = z.infer<typeof shapeSchema>;

export interface VertexAddress {
  pathIndex: number;
  vertexIndex: number;
}

export const EMPTY_SHAPE: Shape = {paths: [{vertices: []}]};

export function listPathPositions(path: Path): Position[] {
  return path.vertices.map(vertex => vertex.position);
}

export function listDrawnPaths(shape: Shape): Path[] {
  return shape.paths.filter(path => path.vertices.length > 0);
}

export function getLastPath(shape: Shape): Path {
  return shape.paths[shape.paths.length - 1];
}

export function getVertex(shape: Shape, address: VertexAddress): Vertex {
  return shape.paths[address.pathIndex].vertices[address.vertexIndex];
}

export function listVertexAddresses(shape: Shape): VertexAddress[] {
  return shape.paths.flatMap((path, pathIndex) =>
    path.vertices.map((_vertex, vertexIndex) => ({pathIndex, vertexIndex})),
  );
}

export function countVertices(shape: Shape): number {
  return shape.paths.reduce((total, path) => total + path.vertices.length, 0);
}
