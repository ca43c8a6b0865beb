import {computeDistanceM} from '@/geodesy/measurement';
import type {Position} from '@/models/geometry';
import type {TrackPoint} from '@/models/track';

const MIN_CLIMB_M = 0.5;
const MAX_CLIMB_THRESHOLD_M = 5;
const CHUNK_POSITION_COUNT = 200;

export interface TrackProgress {
  pointCount: number;
  distanceM: number;
  /** Null until a point has a height. */
  ascentM: number | null;
  /** The height from which the next climb or descent is measured. */
  referenceHeightM: number | null;
  /** The track as short lines. A new point changes only the last, so the map redraws only that one. */
  chunks: Position[][];
}

export const EMPTY_PROGRESS: TrackProgress = {
  pointCount: 0,
  distanceM: 0,
  ascentM: null,
  referenceHeightM: null,
  chunks: [],
};

/** A change of height counts once it exceeds the vertical accuracy, so noise does not add up to a climb. */
function measureAscent(
  progress: TrackProgress,
  {position, observation, startsSegment}: TrackPoint,
): Pick<TrackProgress, 'ascentM' | 'referenceHeightM'> {
  const referenceHeightM = startsSegment ? null : progress.referenceHeightM;
  if (position.length < 3) {
    return {ascentM: progress.ascentM, referenceHeightM};
  }
  const ascentM = progress.ascentM ?? 0;
  if (referenceHeightM === null) {
    return {ascentM, referenceHeightM: position[2]};
  }
  const riseM = position[2] - referenceHeightM;
  const thresholdM = Math.min(
    Math.max(observation.verticalAccuracyM ?? Infinity, MIN_CLIMB_M),
    MAX_CLIMB_THRESHOLD_M,
  );
  return Math.abs(riseM) >= thresholdM
    ? {ascentM: ascentM + Math.max(riseM, 0), referenceHeightM: position[2]}
    : {ascentM, referenceHeightM};
}

export function addTrackPoint(
  progress: TrackProgress,
  point: TrackPoint,
): TrackProgress {
  const {position, startsSegment} = point;
  const lastChunk = startsSegment ? [] : (progress.chunks.at(-1) ?? []);
  const previous = lastChunk.at(-1);
  const extendsChunk = previous && lastChunk.length < CHUNK_POSITION_COUNT;
  return {
    ...measureAscent(progress, point),
    pointCount: progress.pointCount + 1,
    distanceM:
      progress.distanceM +
      (previous ? computeDistanceM(previous, position) : 0),
    chunks: extendsChunk
      ? [...progress.chunks.slice(0, -1), [...lastChunk, position]]
      : [...progress.chunks, [...lastChunk.slice(-1), position]],
  };
}
