import {FIX_QUALITIES} from '@/models/fix';
import type {Observation} from '@/models/observation';
import type {Project} from '@/models/project';

export type CaptureRequirements = Pick<
  Project,
  'minimumQuality' | 'requiredAccuracyM'
>;

type Precision = Pick<Observation, 'quality' | 'horizontalAccuracyM'>;

export function findUnmetRequirement(
  {quality, horizontalAccuracyM}: Precision,
  {minimumQuality, requiredAccuracyM}: CaptureRequirements,
): 'quality' | 'accuracy' | null {
  if (
    quality === 'none' ||
    FIX_QUALITIES.indexOf(quality) <
      FIX_QUALITIES.indexOf(minimumQuality ?? 'none')
  ) {
    return 'quality';
  }
  return requiredAccuracyM !== null &&
    (horizontalAccuracyM ?? Infinity) > requiredAccuracyM
    ? 'accuracy'
    : null;
}

export function meetsCaptureRequirements(
  precision: Precision,
  requirements: CaptureRequirements,
): boolean {
  return findUnmetRequirement(precision, requirements) === null;
}
