import type {Attributes} from './attributeSchema';
import type {Geometry} from './geometry';
import type {VertexObservations} from './observation';
import type {SharedEntity} from './sharedEntity';

export const FEATURE_KINDS = [
  'waypoint',
  'route',
  'track',
  'slopeRoute',
  'ruler',
  'area',
  'circle',
  'sketch',
] as const;

export type FeatureKind = (typeof FEATURE_KINDS)[number];

/** The fields of a feature that users edit. */
export interface FeatureFields {
  layerId: string;
  folderId: string | null;
  kind: FeatureKind;
  name: string;
  note: string;
  attributes: Attributes;
  /** Overrides the layer's icon. */
  icon: string | null;
  /** `#RRGGBB`; overrides the layer's colours and colour rules. */
  color: string | null;
  /** Overrides the layer's stroke width. */
  strokeWidth: number | null;
  /** A circle's radius; its geometry is the polygon that approximates it. */
  radiusM: number | null;
  geometry: Geometry | null;
  observations: VertexObservations | null;
  /** Unix milliseconds by `vertexIndex`, for tracks. */
  vertexTimes: (number | null)[] | null;
}

export interface Feature extends FeatureFields, SharedEntity {}

/** A feature that is not stored yet. */
export type FeatureDraft = Pick<
  FeatureFields,
  'layerId' | 'kind' | 'geometry'
> &
  Partial<FeatureFields> &
  Partial<Pick<SharedEntity, 'id' | 'createdAt'>>;
