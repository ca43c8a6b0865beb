import {useSetAtom} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {toastAtom} from '@/atoms/toast';
import {describeError} from '@/locales/translateMessage';

interface ToastActions {
  showToast(message: string): void;
  showUndoToast(message: string, undo: () => Promise<unknown>): void;
  showErrorToast(error: unknown): void;
}

export function useToast(): ToastActions {
  const {t} = useTranslation();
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
            label: t('actions.undo'),
            onPress: () => undo().catch(showErrorToast),
          },
        }),
    };
  }, [setToast, t]);
}
