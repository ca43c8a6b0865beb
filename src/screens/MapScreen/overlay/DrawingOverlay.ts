import {colors} from '@/constants/theme';
import type {MapHandle, MapShape} from '@/map/types';
import type {Bounds, Position} from '@/models/geometry';
import type {VertexAddress} from '@/survey/drawing/shape';

export const LINE_STYLE = {color: colors.accent};
export const FILL_OPACITY = 0.22;

export interface OverlayView {
  bounds: Bounds;
  metersPerPoint: number;
  bearingDeg: number;
  describeSegment: (start: Position, end: Position) => string;
}

/** A `midpoint` handle has the address of its segment's first vertex. `rim` sets a circle's radius. */
export interface DrawingHandle extends MapHandle {
  target: VertexAddress | 'rim';
}

/** What the map draws for a drawing. */
export interface DrawingOverlay {
  shapes: MapShape[];
  handles: DrawingHandle[];
  guidePositions: Position[];
}
