import {createContext, useContext} from 'react';

import type {OrientationLock} from '@/models/orientation';

export const OrientationLockContext = createContext<OrientationLock>('default');

/** The lock chosen in Settings. The recovery screen, which has no settings, follows the phone. */
export function useOrientationLock(): OrientationLock {
  return useContext(OrientationLockContext);
}
