import {atom} from 'jotai/vanilla';

import {describeError} from '@/locales/translateMessage';

export interface Toast {
  message: string;
  tone?: 'neutral' | 'error';
  action?: {label: string; onPress: () => void};
}

export const toastAtom = atom<Toast | null>(null);

/** Write an error to show it as the toast. */
export const errorToastAtom = atom(null, (_get, set, error: unknown) =>
  set(toastAtom, {message: describeError(error), tone: 'error'}),
);
