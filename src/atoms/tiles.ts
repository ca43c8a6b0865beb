import {atom} from 'jotai/vanilla';

import type {OfflineRegion} from '@/models/offlineRegion';

/** By source ID, the error of the latest tile request, while it is failing. */
export const tileErrorsAtom = atom<Record<string, unknown>>({});

/** By region ID, what the database does not have: a running download's progress, or a failure on a full disk. */
export const regionUpdatesAtom = atom<Record<string, Partial<OfflineRegion>>>(
  {},
);
