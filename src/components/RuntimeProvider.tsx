import {
  MutationCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {Provider as AtomProvider} from 'jotai';
import type {PropsWithChildren} from 'react';
import {useEffect, useMemo} from 'react';

import {toastAtom} from '@/atoms/toast';
import type {RestartApp} from '@/hooks/useAppStartUp';
import {RuntimeContext} from '@/hooks/useRuntime';
import {describeError} from '@/locales/translateMessage';
import {CancellationError} from '@/models/task';
import type {AppRuntime} from '@/runtime/AppRuntime';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {tables: string[]};
    /** Set `showsOwnError` where the screen shows the failure instead of the default toast. */
    mutationMeta: {showsOwnError: boolean};
  }
}

interface RuntimeProviderProps {
  runtime: AppRuntime;
  restart: RestartApp;
}

function createQueryClient({store}: AppRuntime): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, staleTime: Infinity},
      mutations: {networkMode: 'always', gcTime: 0},
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (
          !mutation.meta?.showsOwnError &&
          !(error instanceof CancellationError)
        ) {
          store.set(toastAtom, {message: describeError(error), tone: 'error'});
        }
      },
    }),
  });
}

export function RuntimeProvider({
  runtime,
  restart,
  children,
}: PropsWithChildren<RuntimeProviderProps>) {
  const queryClient = useMemo(() => createQueryClient(runtime), [runtime]);
  const value = useMemo(() => ({...runtime, restart}), [runtime, restart]);

  useEffect(() => {
    const unsubscribe = runtime.database.subscribe(changes => {
      const changedTables = new Set(changes.map(change => change.table));
      void queryClient.invalidateQueries({
        predicate: query =>
          query.meta?.tables.some(table => changedTables.has(table)) ?? false,
      });
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [runtime, queryClient]);

  return (
    <RuntimeContext value={value}>
      <AtomProvider store={runtime.store}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </AtomProvider>
    </RuntimeContext>
  );
}
