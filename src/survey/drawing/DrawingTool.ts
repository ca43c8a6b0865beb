import type {FeatureFields} from '@/models/feature';
import type {Geometry} from '@/models/geometry';

import type {CaptureTarget} from './activeLayers';
import type {Shape, Vertex} from './shape';

export type DrawnFields = {geometry: Geometry} & Pick<
  FeatureFields,
  'observations' | 'vertexTimes'
> &
  Partial<Pick<FeatureFields, 'radiusM' | 'color' | 'strokeWidth'>>;

export interface DrawingTool {
  target: CaptureTarget;
  addVertex(shape: Shape, vertex: Vertex): Shape;
  /** Returns the fields of each feature that `shape` becomes; none while it is incomplete. */
  buildFeatures(shape: Shape): DrawnFields[];
}
