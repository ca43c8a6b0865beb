import {atom} from 'jotai/vanilla';

/** The project whose map is open. */
export const activeProjectIdAtom = atom<string | null>(null);
