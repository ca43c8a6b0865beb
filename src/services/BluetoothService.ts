import type {ByteLink, LinkListener} from './ByteLink';

export interface BluetoothDevice {
  name: string;
  address: string;
  transport: 'spp' | 'ble';
}

/** UUIDs are lowercase and in their 128-bit form. */
export interface BleCharacteristic {
  serviceUuid: string;
  uuid: string;
  subscribe(onData: (bytes: Uint8Array) => void): void;
  /** `bytes` must fit one packet. */
  write(bytes: Uint8Array): Promise<void>;
}

export interface BlePeripheral {
  mtu: number;
  characteristics: BleCharacteristic[];
  close(): void;
}

/** Every method needs the Bluetooth permission. */
export interface BluetoothService {
  /** False on iOS, which has no serial port profile. */
  readonly supportsSpp: boolean;
  isEnabled(): Promise<boolean>;
  /** Reports named devices, possibly more than once, until `signal` aborts. */
  scan(
    onDevice: (device: BluetoothDevice) => void,
    signal: AbortSignal,
  ): Promise<void>;
  connectSpp(address: string, listener: LinkListener): Promise<ByteLink>;
  connectBle(address: string, onClose: () => void): Promise<BlePeripheral>;
}
