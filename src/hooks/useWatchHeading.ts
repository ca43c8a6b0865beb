import {useEffect} from 'react';

import {watchHeading} from '@/survey/compass/watchHeading';

import {useIsScreenActive} from './useIsScreenActive';
import {useRuntime} from './useRuntime';

/** Runs the compass while the calling screen is visible. Read `trueHeadingDegAtom` or the compass atoms. */
export function useWatchHeading(): void {
  const {services, store} = useRuntime();
  const isScreenActive = useIsScreenActive();
  useEffect(
    () => (isScreenActive ? watchHeading(services.motion, store) : undefined),
    [isScreenActive, services, store],
  );
}
