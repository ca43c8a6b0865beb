import {useEffect} from 'react';

import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';

import {useMapState} from '../mapState';

/** Brings back an unfinished drawing, and closes a drawing once its form has been saved. */
export function useRestoreDrawing(): void {
  const {database} = useRuntime();
  const {session} = useMapState();
  const {showErrorToast} = useToast();
  useEffect(() => {
    session.restore().catch(showErrorToast);
    return database.subscribe(changes => {
      if (changes.some(change => change.table === 'features')) {
        session.endIfObsolete().catch(showErrorToast);
      }
    });
  }, [database, session, showErrorToast]);
}
