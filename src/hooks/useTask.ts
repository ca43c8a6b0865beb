import type {UseMutationResult} from '@tanstack/react-query';
import {useMutation} from '@tanstack/react-query';
import {useCallback, useEffect, useRef, useState} from 'react';

import type {TaskOptions} from '@/models/task';
import {CancellationError} from '@/models/task';

export type Task<Result, Variables> = UseMutationResult<
  Result,
  Error,
  Variables
> & {
  /** From 0 to 1. */
  progress: number;
  cancel: () => void;
  /** The error to show; null after a cancellation. */
  failure: Error | null;
};

/** A long job with progress and cancellation. Unmounting cancels it. The screen shows `failure` itself. */
export function useTask<Result, Variables = void>(
  runTask: (variables: Variables, options: TaskOptions) => Promise<Result>,
  onSuccess?: (result: Result, variables: Variables) => void,
): Task<Result, Variables> {
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef<AbortController | null>(null);
  const mutation = useMutation({
    meta: {showsOwnError: true},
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
  const failure =
    mutation.error instanceof CancellationError ? null : mutation.error;
  return {...mutation, progress, cancel, failure};
}
