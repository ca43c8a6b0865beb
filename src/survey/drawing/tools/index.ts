import {z} from 'zod';

import type {DrawingTool} from '../DrawingTool';
import {areaTool} from './areaTool';
import {circleTool} from './circleTool';
import {routeTool} from './routeTool';
import {sketchTool} from './sketchTool';
import {waypointTool} from './waypointTool';

/** Each name is also the `kind` of the features that the tool creates. */
export const toolNameSchema = z.enum([
  'waypoint',
  'route',
  'area',
  'ruler',
  'slopeRoute',
  'circle',
  'sketch',
]);

export type ToolName = z.infer<typeof toolNameSchema>;

export const DRAWING_TOOLS: Record<ToolName, DrawingTool> = {
  waypoint: waypointTool,
  route: routeTool,
  area: areaTool,
  ruler: routeTool,
  slopeRoute: routeTool,
  circle: circleTool,
  sketch: sketchTool,
};
