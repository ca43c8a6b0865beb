import {atom} from 'jotai/vanilla';

export const isOnlineAtom = atom(true);
