import {atom} from 'jotai/vanilla';

import type {HeightSource} from '@/gnss/heights/reduceHeight';
import type {LinkStatus} from '@/gnss/link/ReconnectingLink';
import type {Fix, FixState, Satellite} from '@/models/fix';
import type {MeasuredPosition} from '@/models/observation';

export const fixStateAtom = atom<FixState>('searching');

/** Null before the first epoch and after 5 s of silence. */
export const latestFixAtom = atom<Fix | null>(null);

/** The latest fix reduced to the ground; null when it has no measured position. */
export const measuredPositionAtom = atom<MeasuredPosition | null>(null);

export const heightSourceAtom = atom<HeightSource | null>(null);

/** Changes at most once a second. */
export const satellitesAtom = atom<Satellite[]>([]);

/** Null while the phone's own receiver is selected. */
export const receiverStatusAtom = atom<LinkStatus | null>(null);

/** Null while no stream is active. */
export const ntripStatusAtom = atom<LinkStatus | null>(null);
