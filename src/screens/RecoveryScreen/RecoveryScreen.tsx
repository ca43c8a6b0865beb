import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';

import type {RecoveryOptionsProps} from './components/RecoveryOptions';
import {RecoveryOptions} from './components/RecoveryOptions';

/** Shown instead of the app when the database cannot be opened, so it has no runtime and no navigation. */
export function RecoveryScreen(props: RecoveryOptionsProps) {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: {networkMode: 'always'},
          mutations: {networkMode: 'always'},
        },
      }),
  );
  return (
    <QueryClientProvider client={queryClient}>
      <RecoveryOptions {...props} />
    </QueryClientProvider>
  );
}
