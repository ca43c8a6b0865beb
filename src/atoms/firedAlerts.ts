import {atom} from 'jotai/vanilla';

export interface FiredAlert {
  id: string;
  title: string;
  body: string;
}

/** The proximity alerts that the user has not dismissed, oldest first. */
export const firedAlertsAtom = atom<FiredAlert[]>([]);
