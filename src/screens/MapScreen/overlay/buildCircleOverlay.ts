import {createCircle, solveDirect} from '@/geodesy/measurement';
import type {Shape} from '@/survey/drawing/shape';
import {getCircleCenter} from '@/survey/drawing/tools/circleTool';

import {createSegmentLabel} from './createSegmentLabel';
import type {
  DrawingHandle,
  DrawingOverlay,
  OverlayView,
} from './DrawingOverlay';
import {FILL_OPACITY, LINE_STYLE} from './DrawingOverlay';

export function buildCircleOverlay(
  shape: Shape,
  view: OverlayView,
): DrawingOverlay {
  const center = getCircleCenter(shape);
  if (!center) {
    return {shapes: [], handles: [], guidePositions: []};
  }
  const centerHandle: DrawingHandle = {
    id: 'center',
    kind: 'vertex',
    position: center,
    target: {pathIndex: 0, vertexIndex: 0},
  };
  if (shape.radiusM === undefined) {
    return {shapes: [], handles: [centerHandle], guidePositions: [center]};
  }
  const rim = solveDirect(center, 90, shape.radiusM);
  const southRim = solveDirect(center, 180, shape.radiusM);
  return {
    shapes: [
      {
        id: 'circle',
        geometry: createCircle(center, shape.radiusM),
        style: {...LINE_STYLE, fillOpacity: FILL_OPACITY},
      },
      {
        id: 'radius',
        geometry: {type: 'LineString', coordinates: [center, rim]},
        style: {...LINE_STYLE, width: 2, isDashed: true},
      },
      createSegmentLabel('radiusLabel', [center, rim], southRim, view),
    ],
    handles: [
      centerHandle,
      {id: 'rim', kind: 'vertex', position: rim, target: 'rim'},
    ],
    guidePositions: [],
  };
}
