export interface BluetoothService {}
