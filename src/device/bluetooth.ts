import {Platform} from 'react-native';

import type {BluetoothService} from '@/services/BluetoothService';

import {connectSpp, scanSpp} from './bluetoothClassic';
import {connectBle, isBluetoothEnabled, scanBle} from './bluetoothLowEnergy';

export function createBluetoothService(): BluetoothService {
  // The Classic library is not linked on iOS; importing it there touches no native module.
  const supportsSpp = Platform.OS === 'android';
  return {
    supportsSpp,
    isEnabled: isBluetoothEnabled,
    async scan(onDevice, signal) {
      await Promise.all([
        scanBle(onDevice, signal),
        supportsSpp && scanSpp(onDevice, signal),
      ]);
    },
    connectSpp,
    connectBle,
  };
}
