import {Platform} from 'react-native';
import type {
  Permission,
  PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@/services/PermissionService';

const ANDROID_12_API_LEVEL = 31;

function listNativePermissions(
  name: Exclude<PermissionName, 'notifications'>,
): Permission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return {
      location: [IOS.LOCATION_WHEN_IN_USE],
      bluetooth: [IOS.BLUETOOTH],
      camera: [IOS.CAMERA],
    }[name];
  }
  // Android 12 ignores a request for fine location that does not include coarse location.
  const location = [
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ];
  const bluetooth =
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
      : location;
  return {location, bluetooth, camera: [ANDROID.CAMERA]}[name];
}

function combineStatuses(statuses: NativeStatus[]): PermissionStatus {
  if (statuses.every(status => status === 'granted' || status === 'limited')) {
    return 'granted';
  }
  return statuses.includes('blocked') || statuses.includes('unavailable')
    ? 'blocked'
    : 'denied';
}

export function createPermissionService(): PermissionService {
  return {
    check: async name =>
      combineStatuses(
        name === 'notifications'
          ? [(await checkNotifications()).status]
          : Object.values(await checkMultiple(listNativePermissions(name))),
      ),
    request: async name =>
      combineStatuses(
        name === 'notifications'
          ? [(await requestNotifications(['alert', 'sound'])).status]
          : Object.values(await requestMultiple(listNativePermissions(name))),
      ),
    openSettings: () => openSettings(),
  };
}
