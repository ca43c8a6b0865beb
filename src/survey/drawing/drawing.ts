import {z} from 'zod';

import type {Setting} from '@/database/settings';
import type {HeightReference} from '@/models/coordinateSystem';
import {heightReferenceSchema} from '@/models/coordinateSystem';
import type {Feature} from '@/models/feature';
import type {Geometry, Position} from '@/models/geometry';
import {
  getGeometryClass,
  listGeometryParts,
  listPositions,
} from '@/models/geometry';
import {createId} from '@/models/id';
import {UserError} from '@/models/UserError';

import {computeMidpoint} from './editShape';
import type {Path, Shape, Vertex} from './shape';
import {EMPTY_SHAPE, MAX_VERTEX_COUNT, shapeSchema} from './shape';
import type {ToolName} from './tools';
import {toolNameSchema} from './tools';

const drawingSchema = z.object({
  toolName: toolNameSchema,
  /** The feature that is edited, or the ID that the new feature will get. */
  featureId: z.string(),
  isNewFeature: z.boolean(),
  isEdited: z.boolean(),
  /** Of the shape's heights. */
  heightReference: heightReferenceSchema,
  shape: shapeSchema,
});

export type Drawing = z.infer<typeof drawingSchema>;

export function getDrawingSetting(projectId: string): Setting<Drawing | null> {
  return {
    name: 'drawing',
    projectId,
    schema: drawingSchema.nullable(),
    defaultValue: null,
  };
}

export function createDrawing(toolName: ToolName): Drawing {
  return {
    toolName,
    featureId: createId(),
    isNewFeature: true,
    isEdited: false,
    heightReference: 'seaLevel',
    shape: EMPTY_SHAPE,
  };
}

export function createWaypointDrawing(vertex: Vertex): Drawing {
  return {...createDrawing('waypoint'), shape: {paths: [{vertices: [vertex]}]}};
}

function selectToolName(feature: Feature, geometry: Geometry): ToolName {
  const {kind, radiusM} = feature;
  switch (getGeometryClass(geometry)) {
    case 'point':
      return 'waypoint';
    case 'line':
      return kind === 'slopeRoute' || kind === 'ruler' || kind === 'sketch'
        ? kind
        : 'route';
    case 'polygon':
      return kind === 'circle' && radiusM !== null ? 'circle' : 'area';
  }
}

function readPaths(feature: Feature, geometry: Geometry): Path[] {
  const {observations, vertexTimes, color, strokeWidth} = feature;
  let vertexIndex = -1;
  const readVertex = (position: Position): Vertex => {
    vertexIndex++;
    return {
      position,
      observation: observations?.[vertexIndex],
      time: vertexTimes?.[vertexIndex] ?? undefined,
    };
  };
  const pen = color && strokeWidth ? {color, width: strokeWidth} : undefined;
  const {points, lines, polygons} = listGeometryParts(geometry);
  return [
    ...points.map(position => ({vertices: [readVertex(position)]})),
    ...lines.map(line => ({vertices: line.map(readVertex), pen})),
    ...polygons.flatMap(rings =>
      rings.map((ring, ringIndex) => ({
        vertices: ring.map(readVertex).slice(0, -1),
        isHole: ringIndex > 0,
      })),
    ),
  ];
}

/** The centre lies halfway between two opposite vertices of the rim. */
function readCircle(geometry: Geometry, radiusM: number): Shape {
  const rim = listPositions(geometry);
  const position = computeMidpoint(rim[0], rim[Math.floor(rim.length / 2)]);
  return {paths: [{vertices: [{position}]}], radiusM};
}

/** Opens a stored feature's geometry for editing. */
export function createDrawingFromFeature(
  feature: Feature,
  heightReference: HeightReference,
): Drawing {
  const {geometry, kind, radiusM} = feature;
  const stored = {
    featureId: feature.id,
    isNewFeature: false,
    isEdited: false,
    heightReference,
  };
  const vertexCount = geometry ? listPositions(geometry).length : 0;
  if (!geometry || vertexCount === 0) {
    const toolName = kind === 'track' ? 'route' : kind;
    return {...stored, toolName, shape: EMPTY_SHAPE};
  }
  if (geometry.type === 'GeometryCollection') {
    throw new UserError('tools:errors.collection');
  }
  if (vertexCount > MAX_VERTEX_COUNT) {
    throw new UserError('tools:errors.tooManyPoints', {
      limit: MAX_VERTEX_COUNT,
    });
  }
  const toolName = selectToolName(feature, geometry);
  const shape =
    toolName === 'circle' && radiusM !== null
      ? readCircle(geometry, radiusM)
      : {paths: readPaths(feature, geometry)};
  return {...stored, toolName, shape};
}
