import type {ComponentType} from 'react';

import type {DrawingState} from '@/survey/drawing/DrawingSession';
import type {ToolName} from '@/survey/drawing/tools';

import {AreaPanel} from './AreaPanel';
import {CirclePanel} from './CirclePanel';
import {RoutePanel} from './RoutePanel';
import {RulerPanel} from './RulerPanel';
import {SketchPanel} from './SketchPanel';
import {SlopeRoutePanel} from './SlopeRoutePanel';
import {WaypointPanel} from './WaypointPanel';

export interface DrawingProps {
  drawing: DrawingState;
}

const PANELS: Record<ToolName, ComponentType<DrawingProps>> = {
  waypoint: WaypointPanel,
  route: RoutePanel,
  area: AreaPanel,
  ruler: RulerPanel,
  slopeRoute: SlopeRoutePanel,
  circle: CirclePanel,
  sketch: SketchPanel,
};

export function ToolPanel({drawing}: DrawingProps) {
  const Panel = PANELS[drawing.toolName];
  return <Panel drawing={drawing} />;
}
