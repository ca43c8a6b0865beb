import type {UseMutationResult} from '@tanstack/react-query';
import {useMutation} from '@tanstack/react-query';

import type {Transaction} from '@/database/AppDatabase';

import {useRuntime} from './useRuntime';

/** Runs `write` in one transaction. A failure shows an error toast; affected queries refetch by themselves. */
export function useStoredMutation<Result, Variables = void>(
  write: (transaction: Transaction, variables: Variables) => Promise<Result>,
  onSuccess?: (result: Result, variables: Variables) => void,
): UseMutationResult<Result, Error, Variables> {
  const {database} = useRuntime();
  return useMutation({
    mutationFn: variables =>
      database.write(transaction => write(transaction, variables)),
    onSuccess,
  });
}
