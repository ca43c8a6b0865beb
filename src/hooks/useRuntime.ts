import {createContext, useContext} from 'react';

import type {AppRuntime} from '@/runtime/AppRuntime';

import type {RestartApp} from './useAppStartUp';

type RuntimeValue = AppRuntime & {restart: RestartApp};

export const RuntimeContext = createContext<RuntimeValue | null>(null);

export function useRuntime(): RuntimeValue {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime must be called inside RuntimeProvider');
  }
  return runtime;
}
