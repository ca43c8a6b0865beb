import i18next from 'i18next';
import {useSetAtom} from 'jotai';
import {useMemo} from 'react';

import {toastAtom} from '@/atoms/toast';
import {describeError} from '@/locales/translateMessage';

interface ToastActions {
  showToast(message: string): void;
  showUndoToast(message: string, undo: () => Promise<unknown>): void;
  showErrorToast(error: unknown): void;
}

/** The functions keep their identity, also across a change of language, so effects can depend on them. */
export function useToast(): ToastActions {
  const setToast = useSetAtom(toastAtom);
  return useMemo(() => {
    const showErrorToast = (error: unknown) =>
      setToast({message: describeError(error), tone: 'error'});
    return {
      showErrorToast,
      showToast: message => setToast({message}),
      showUndoToast: (message, undo) =>
        setToast({
          message,
          action: {
            label: i18next.t('actions.undo'),
            onPress: () => undo().catch(showErrorToast),
          },
        }),
    };
  }, [setToast]);
}
