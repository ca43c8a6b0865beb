import type {
  PermissionName,
  PermissionStatus,
} from '@/services/PermissionService';

import {ObservableState} from './ObservableState';
import {createGnssSimulator} from './gnss/createGnssSimulator';
import {createSurveySimulator} from './survey/createSurveySimulator';

export interface PhoneState {
  isOffline: boolean;
  isDiskFull: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  isScreenAwake: boolean;
  isBackgroundRunning: boolean;
  vibrationCount: number;
}

/** The simulated world that the stand-ins report. The developer panel and the tests change it. */
export type Simulator = ReturnType<typeof createSimulator>;

export function createSimulator() {
  return {
    phone: new ObservableState<PhoneState>({
      isOffline: false,
      isDiskFull: false,
      permissions: {
        location: 'granted',
        bluetooth: 'granted',
        camera: 'granted',
        notifications: 'granted',
      },
      isScreenAwake: false,
      isBackgroundRunning: false,
      vibrationCount: 0,
    }),
    gnss: createGnssSimulator(),
    survey: createSurveySimulator(),
  };
}
