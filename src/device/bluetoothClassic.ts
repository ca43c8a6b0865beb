import {Buffer} from 'buffer';
import {DeviceEventEmitter} from 'react-native';
import BluetoothClassic from 'react-native-bluetooth-classic';

import type {BluetoothDevice} from '@/services/BluetoothService';
import type {ByteLink, LinkListener} from '@/services/ByteLink';

interface ClassicDevice {
  name: string | null;
  address: string;
  type?: string;
}

/** Reports paired devices at once, then those that discovery finds. Android only. */
export async function scanSpp(
  onDevice: (device: BluetoothDevice) => void,
  signal: AbortSignal,
): Promise<void> {
  const reportDevice = ({name, address, type}: ClassicDevice) => {
    if (name && name !== address && type !== 'LOW_ENERGY') {
      onDevice({name, address, transport: 'spp'});
    }
  };
  (await BluetoothClassic.getBondedDevices()).forEach(reportDevice);
  if (signal.aborted) {
    return;
  }
  const subscription = BluetoothClassic.onDeviceDiscovered(({device}) =>
    reportDevice(device),
  );
  const cancelDiscovery = () => {
    BluetoothClassic.cancelDiscovery().catch(console.warn);
  };
  signal.addEventListener('abort', cancelDiscovery);
  try {
    (await BluetoothClassic.startDiscovery()).forEach(reportDevice);
  } finally {
    signal.removeEventListener('abort', cancelDiscovery);
    subscription.remove();
  }
}

/** Android shows its pairing dialog when the device is not paired yet. */
export async function connectSpp(
  address: string,
  listener: LinkListener,
): Promise<ByteLink> {
  const device = await BluetoothClassic.connectToDevice(address, {
    connectionType: 'binary',
  });
  // The library attaches a read listener only to an open connection.
  const subscriptions = [
    device.onDataReceived(({data}) =>
      // The decoder skips the newlines that Android puts in base64.
      listener.onData(Buffer.from(data, 'base64')),
    ),
    // A failed read is reported under this name only; onDeviceDisconnected hears the radio link drop.
    DeviceEventEmitter.addListener(
      `DEVICE_DISCONNECTED@${address}`,
      listener.onClose,
    ),
    BluetoothClassic.onDeviceDisconnected(event => {
      if (event.device.address === address) {
        listener.onClose();
      }
    }),
  ];
  return {
    async write(bytes) {
      await device.write(Buffer.from(bytes));
    },
    close() {
      subscriptions.forEach(subscription => subscription.remove());
      // It rejects when the link has already dropped.
      void Promise.allSettled([device.disconnect()]);
    },
  };
}
