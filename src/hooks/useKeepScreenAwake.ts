import {atom} from 'jotai/vanilla';
import {useEffect} from 'react';

import {useRuntime} from './useRuntime';

// An average can run on the Stakeout screen, and its end must not release that screen's request.
const requestCountAtom = atom(0);

/** Keeps the screen awake while `isNeeded`. */
export function useKeepScreenAwake(isNeeded: boolean): void {
  const {services, store} = useRuntime();
  useEffect(() => {
    if (!isNeeded) {
      return;
    }
    const addRequests = (count: number) => {
      store.set(requestCountAtom, total => total + count);
      services.keepAwake.setScreenAwake(store.get(requestCountAtom) > 0);
    };
    addRequests(1);
    return () => addRequests(-1);
  }, [isNeeded, services, store]);
}
