import {atom, useAtomValue} from 'jotai';

import {trueHeadingDegAtom} from '@/atoms/heading';

const northUpAtom = atom(null);

/** The true heading at the top of the screen, or null when north is there. Only `followsCompass` re-renders. */
export function useFacingDeg(followsCompass: boolean): number | null {
  return useAtomValue(followsCompass ? trueHeadingDegAtom : northUpAtom);
}
