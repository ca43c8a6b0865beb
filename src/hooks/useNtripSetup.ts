import type {UseQueryResult} from '@tanstack/react-query';

import type {NtripSetup} from '@/database/ntripProfiles';
import {NTRIP_SETUP_TABLES, readNtripSetup} from '@/database/ntripProfiles';

import {useStoredQuery} from './useStoredQuery';

export function useNtripSetup(): UseQueryResult<NtripSetup> {
  return useStoredQuery({
    queryKey: ['ntripSetup'],
    tables: NTRIP_SETUP_TABLES,
    read: readNtripSetup,
  });
}
