import type {MapShape} from '@/map/types';
import type {DrawingState} from '@/survey/drawing/DrawingSession';
import type {Shape} from '@/survey/drawing/shape';
import {listDrawnPaths, listPathPositions} from '@/survey/drawing/shape';

import {buildCircleOverlay} from './buildCircleOverlay';
import {buildVertexOverlay} from './buildVertexOverlay';
import type {DrawingOverlay, OverlayView} from './DrawingOverlay';
import {LINE_STYLE} from './DrawingOverlay';

function buildSketchOverlay(shape: Shape): DrawingOverlay {
  const shapes = listDrawnPaths(shape).map((stroke, index): MapShape => ({
    id: `stroke/${index}`,
    geometry: {type: 'LineString', coordinates: listPathPositions(stroke)},
    style: stroke.pen ?? LINE_STYLE,
  }));
  return {shapes, handles: [], guidePositions: []};
}

export function buildDrawingOverlay(
  drawing: DrawingState,
  view: OverlayView,
): DrawingOverlay {
  switch (drawing.toolName) {
    case 'sketch':
      return buildSketchOverlay(drawing.shape);
    case 'circle':
      return buildCircleOverlay(drawing.shape, view);
    default:
      return buildVertexOverlay(drawing, view);
  }
}
