import type {BluetoothService} from '@/services/BluetoothService';

export function createBluetoothService(): BluetoothService {
  return {};
}
