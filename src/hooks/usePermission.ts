import {useQuery} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {AppState} from 'react-native';

import type {
  PermissionName,
  PermissionStatus,
} from '@/services/PermissionService';

import {useRuntime} from './useRuntime';

interface PermissionState {
  /** Undefined until the first check has finished. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, if the system still offers it. */
  request: () => Promise<PermissionStatus>;
  /** For an "Allow" button: shows the prompt, or opens the phone's settings when it is blocked. */
  requestOrOpenSettings: () => Promise<void>;
}

export function usePermission(name: PermissionName): PermissionState {
  const {permissions} = useRuntime().services;
  const {data: status, refetch} = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissions.check(name),
    staleTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void refetch();
      }
    });
    return () => subscription.remove();
  }, [refetch]);

  const request = useCallback(async () => {
    const result = await permissions.request(name);
    await refetch();
    return result;
  }, [permissions, name, refetch]);

  const requestOrOpenSettings = useCallback(async () => {
    if ((await request()) === 'blocked') {
      await permissions.openSettings();
    }
  }, [permissions, request]);

  return {status, request, requestOrOpenSettings};
}
