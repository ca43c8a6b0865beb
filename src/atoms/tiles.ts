import {atom} from 'jotai/vanilla';

import type {RegionProgress} from '@/models/offlineRegion';

/** By source ID, the error of the latest tile request, while it is failing. */
export const tileErrorsAtom = atom<Record<string, unknown>>({});

/** The running download. The database holds its progress only as of its last change of state. */
export const activeDownloadAtom = atom<
  (RegionProgress & {regionId: string}) | null
>(null);
