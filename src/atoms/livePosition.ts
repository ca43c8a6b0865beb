import {atom} from 'jotai/vanilla';

import type {LivePosition} from '@/models/fix';

/** Null until the selected receiver has given a position. */
export const livePositionAtom = atom<LivePosition | null>(null);

export const hasPositionAtom = atom(get => get(livePositionAtom) !== null);

export const hasFreshPositionAtom = atom(
  get => get(livePositionAtom)?.isStale === false,
);
