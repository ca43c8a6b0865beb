import type {DeviceServices} from '@/services/DeviceServices';

import {createGnssStandIns} from './gnss/createGnssStandIns';
import {createHttpStandIn} from './http';
import type {Simulator} from './Simulator';
import {createSurveyStandIns} from './survey/createSurveyStandIns';

type HostServiceName =
  | 'sqlite'
  | 'files'
  | 'zip'
  | 'graphics'
  | 'tcp'
  | 'documents'
  | 'locale'
  | 'camera'
  | 'photoLibrary';

/** The stand-ins that are the same in the browser and in Node. */
export function createHardwareStandIns(
  simulator: Simulator,
): Omit<DeviceServices, HostServiceName> {
  const {phone} = simulator;
  const secrets = new Map<string, string>();
  return {
    ...createGnssStandIns(simulator),
    ...createSurveyStandIns(simulator),
    http: createHttpStandIn(simulator),
    network: {
      watchConnection(listener) {
        const reportState = () => listener(!phone.get().isOffline);
        reportState();
        return phone.subscribe(reportState);
      },
    },
    permissions: {
      check: async name => phone.get().permissions[name],
      request: async name => phone.get().permissions[name],
      openSettings: async () => {},
    },
    secrets: {
      read: async key => secrets.get(key) ?? null,
      async write(key, secret) {
        secrets.set(key, secret);
      },
      async remove(key) {
        secrets.delete(key);
      },
    },
    feedback: {
      vibrate: () =>
        phone.update({vibrationCount: phone.get().vibrationCount + 1}),
    },
    keepAwake: {setScreenAwake: isScreenAwake => phone.update({isScreenAwake})},
    background: {
      start: async () => phone.update({isBackgroundRunning: true}),
      stop: async () => phone.update({isBackgroundRunning: false}),
    },
  };
}
