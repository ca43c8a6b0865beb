import {atom} from 'jotai/vanilla';

export interface Toast {
  message: string;
  tone?: 'neutral' | 'error';
  action?: {label: string; onPress: () => void};
}

export const toastAtom = atom<Toast | null>(null);
