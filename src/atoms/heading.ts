import {atom} from 'jotai/vanilla';

/** Where the top of the screen points, clockwise from true north. Null while no screen watches the compass. */
export const trueHeadingDegAtom = atom<number | null>(null);
