import {useCallback, useEffect, useRef} from 'react';

interface ActionAfterClose {
  closeThenRun: (action: () => void) => void;
  /** Pass to `BottomSheet`. */
  onClosed: () => void;
}

/** Defers an action until its sheet has closed, so the action may open another sheet or a system picker. */
export function useActionAfterClose(onClose: () => void): ActionAfterClose {
  const pendingActionRef = useRef<(() => void) | null>(null);
  const runPendingAction = useCallback(() => {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    action?.();
  }, []);
  // A sheet that is unmounted while it fades never reports that it has closed.
  useEffect(() => runPendingAction, [runPendingAction]);
  return {
    closeThenRun(action) {
      pendingActionRef.current = action;
      onClose();
    },
    onClosed: runPendingAction,
  };
}
