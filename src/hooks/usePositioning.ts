import {useEffect, useRef} from 'react';
import {AppState} from 'react-native';

import {usePermission} from './usePermission';
import {useRuntime} from './useRuntime';

/** Runs the selected receiver for the project, and asks once for the location permission. The Map calls it. */
export function usePositioning(projectId: string): void {
  const {gnss} = useRuntime();
  const {status, request} = usePermission('location');
  const hasRequestedRef = useRef(false);

  useEffect(() => {
    if (status === 'denied' && !hasRequestedRef.current) {
      hasRequestedRef.current = true;
      void request();
    }
  }, [status, request]);

  useEffect(() => {
    void gnss.setActiveProject(projectId);
  }, [gnss, projectId, status]);

  useEffect(() => {
    void gnss.setMapVisible(true);
    const subscription = AppState.addEventListener('change', state =>
      gnss.setMapVisible(state !== 'background'),
    );
    return () => {
      subscription.remove();
      void gnss.setMapVisible(false);
    };
  }, [gnss]);
}
