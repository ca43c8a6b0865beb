import {
  fixStateAtom,
  heightSourceAtom,
  measuredPositionAtom,
} from '@/atoms/gnss';
import type {AtomStore} from '@/runtime/AppContext';

import type {CaptureRequirements} from './captureRequirements';
import {findUnmetRequirement} from './captureRequirements';

export type CaptureBlock =
  | 'searching'
  | 'noData'
  | 'locationDenied'
  | 'locationOff'
  | 'heightReference'
  | 'quality'
  | 'accuracy';

/** Returns why the current position cannot be recorded, or null when it can. */
export function findCaptureBlock(
  get: AtomStore['get'],
  requirements: CaptureRequirements,
): CaptureBlock | null {
  const measured = get(measuredPositionAtom);
  if (!measured) {
    const state = get(fixStateAtom);
    return state === 'noData' ||
      state === 'locationDenied' ||
      state === 'locationOff'
      ? state
      : 'searching';
  }
  return get(heightSourceAtom) === 'unknown'
    ? 'heightReference'
    : findUnmetRequirement(measured.observation, requirements);
}
