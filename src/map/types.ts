import type {Bounds, Geometry, Position} from '@/models/geometry';

export interface MapViewState {
  center: Position;
  /** 256-point XYZ tiles are at their natural size at whole zooms. */
  zoom: number;
  /** The direction at the top of the screen, clockwise from north. */
  bearingDeg?: number;
}

export interface MapShapeStyle {
  color: string;
  /** Line width in points; 3 by default, and 0 for no line. */
  width?: number;
  isDashed?: boolean;
  /** A white edge along the line. By default solid lines have one. */
  hasHalo?: boolean;
  /** Of `color`, inside polygons; 0 by default. */
  fillOpacity?: number;
  /** Draws a ring at each vertex of lines and polygons. */
  showsVertices?: boolean;
  /** How points are drawn; `dot` by default. With `none` only the label shows. */
  marker?: 'dot' | 'vertex' | 'none';
  /** A name from `FEATURE_ICONS`, which replaces the dot. */
  icon?: string | null;
  /** Drawn under a marker, or in the middle of a line or polygon. */
  label?: string;
}

/** Something drawn above the layers. Keep `geometry`'s identity while it is unchanged. */
export interface MapShape {
  id: string;
  geometry: Geometry;
  style: MapShapeStyle;
}

export interface MapHandle {
  id: string;
  position: Position;
  kind: 'vertex' | 'midpoint';
  isSelected?: boolean;
}

/** Points of the map's edges that other views cover. */
export interface MapInsets {
  top?: number;
  bottom?: number;
  left?: number;
  right?: number;
}

export interface MapViewRef {
  getCenter(): Position;
  getView(): Required<MapViewState>;
  /** Across the antimeridian, a longitude lies beyond ±180°. */
  getVisibleBounds(): Bounds;
  getMetersPerPoint(): number;
  flyTo(center: Position, zoom?: number): void;
  /** Fits `bounds` inside the insets. */
  fitBounds(bounds: Bounds): void;
  zoomBy(zoomDelta: number): void;
  resetNorth(): void;
  /** Calls `listener` about 20 times a second while the map moves. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
