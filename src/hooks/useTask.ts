import type {UseMutationResult} from '@tanstack/react-query';
import {useMutation} from '@tanstack/react-query';
import type {Atom} from 'jotai';
import {useAtomValue, useSetAtom} from 'jotai';
import {atom} from 'jotai/vanilla';
import {useCallback, useEffect, useRef, useState} from 'react';

import type {TaskOptions} from '@/models/task';
import {CancellationError} from '@/models/task';

export interface TaskControls {
  /** From 0 to 1. An atom, so that each step renders the progress bar and not the screen. */
  progressAtom: Atom<number>;
  cancel: () => void;
}

export type Task<Result, Variables> = UseMutationResult<
  Result,
  Error,
  Variables
> &
  TaskControls & {
    /** True from the running job's first progress report. A short job makes none. */
    hasProgress: boolean;
    /** The error to show; null after a cancellation. */
    failure: Error | null;
  };

interface TaskSettings<Result, Variables> {
  onSuccess?: (result: Result, variables: Variables) => void;
  /** By default the screen shows `failure` itself. */
  showsErrorToast?: boolean;
}

/** A long job with progress and cancellation. Unmounting cancels it. */
export function useTask<Result, Variables = void>(
  runTask: (variables: Variables, options: TaskOptions) => Promise<Result>,
  {onSuccess, showsErrorToast = false}: TaskSettings<Result, Variables> = {},
): Task<Result, Variables> {
  const [progressAtom] = useState(() => atom(0));
  const [hasProgressAtom] = useState(() => atom(get => get(progressAtom) > 0));
  const setProgress = useSetAtom(progressAtom);
  const hasProgress = useAtomValue(hasProgressAtom);
  const abortControllerRef = useRef<AbortController | null>(null);
  const mutation = useMutation({
    meta: {showsOwnError: !showsErrorToast},
    mutationFn(variables: Variables) {
      abortControllerRef.current = new AbortController();
      setProgress(0);
      return runTask(variables, {
        signal: abortControllerRef.current.signal,
        onProgress: fraction => setProgress(Math.floor(fraction * 100) / 100),
      });
    },
    onSuccess,
  });
  const cancel = useCallback(() => abortControllerRef.current?.abort(), []);
  useEffect(() => cancel, [cancel]);
  return {
    ...mutation,
    progressAtom,
    hasProgress: mutation.isPending && hasProgress,
    cancel,
    failure:
      mutation.error instanceof CancellationError ? null : mutation.error,
  };
}
