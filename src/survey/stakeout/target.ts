import type {HeightReference} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

interface TargetBase {
  /** Identifies the target within its project. */
  key: string;
  /** The feature's name, which may be empty. */
  name: string;
  /** Numbers the vertices or lines of a feature that has several, from 1. */
  ordinal: number | null;
  featureId: string | null;
  layerId: string | null;
  heightReference: HeightReference;
}

export interface PointTarget extends TargetBase {
  kind: 'point';
  vertexIndex: number | null;
  position: Position;
}

export interface LineTarget extends TargetBase {
  kind: 'line';
  /** At least two, and no two consecutive ones at the same spot. */
  positions: Position[];
  /** The distance along the line to each position. */
  chainagesM: number[];
}

export type Target = PointTarget | LineTarget;

export interface TargetHeight {
  heightM: number;
  reference: HeightReference;
}

export function getVertexKey(featureId: string, vertexIndex: number): string {
  return `${featureId}/${vertexIndex}`;
}

export function getCoordinatesKey([lon, lat]: Position): string {
  return `${lon},${lat}`;
}

/** A typed height is above sea level. */
export function createCoordinatesTarget(position: Position): PointTarget {
  return {
    kind: 'point',
    key: getCoordinatesKey(position),
    name: '',
    ordinal: null,
    featureId: null,
    layerId: null,
    vertexIndex: null,
    position,
    heightReference: 'seaLevel',
  };
}

/** Replaces the target's design height. A line becomes level at that height. */
export function applyTargetHeight(
  target: Target,
  height: TargetHeight | undefined,
): Target {
  if (!height) {
    return target;
  }
  const setHeight = ([lon, lat]: Position) => [lon, lat, height.heightM];
  const heightReference = height.reference;
  return target.kind === 'point'
    ? {...target, heightReference, position: setHeight(target.position)}
    : {...target, heightReference, positions: target.positions.map(setHeight)};
}
