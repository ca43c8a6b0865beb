import type {UseMutationResult} from '@tanstack/react-query';
import {useMutation} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useEffect, useRef} from 'react';

import {hasPositionAtom, livePositionAtom} from '@/atoms/livePosition';
import {useRuntime} from '@/hooks/useRuntime';
import {UserError} from '@/models/UserError';
import {createOpenMeteoSource} from '@/weather/createOpenMeteoSource';
import {refreshForecast} from '@/weather/storedForecast';

/** Fetches when the screen opens, or at the first position after that. Moving does not fetch again. */
export function useForecastRefresh(
  url: string,
): UseMutationResult<void, Error, void> {
  const {database, services, store} = useRuntime();
  const hasPosition = useAtomValue(hasPositionAtom);
  const refresh = useMutation({
    meta: {showsOwnError: true},
    async mutationFn() {
      const position = store.get(livePositionAtom);
      if (!position) {
        throw new UserError('weather:errors.noPosition');
      }
      const source = createOpenMeteoSource(services.http, url);
      await refreshForecast(database, source, position);
    },
  });
  const {mutate} = refresh;
  const requestedUrlRef = useRef<string | null>(null);
  useEffect(() => {
    if (requestedUrlRef.current !== url) {
      requestedUrlRef.current = hasPosition ? url : null;
      mutate();
    }
  }, [url, hasPosition, mutate]);
  return refresh;
}
