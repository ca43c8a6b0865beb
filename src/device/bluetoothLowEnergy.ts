import {Buffer} from 'buffer';
import type {Characteristic, Subscription} from 'react-native-ble-plx';
import {BleManager, State} from 'react-native-ble-plx';

import type {
  BleCharacteristic,
  BlePeripheral,
  BluetoothDevice,
} from '@/services/BluetoothService';

const CONNECT_TIMEOUT_MS = 15_000;
/** Fills one link-layer packet. iOS ignores the request and negotiates by itself. */
const REQUESTED_MTU = 247;

let manager: BleManager | undefined;

/** Created on first use, because on iOS creating it shows the Bluetooth permission prompt. */
function getManager(): BleManager {
  manager ??= new BleManager();
  return manager;
}

/** A new manager reports `Unknown` until the adapter has answered. */
export function isBluetoothEnabled(): Promise<boolean> {
  return new Promise(resolve => {
    const subscription = getManager().onStateChange(state => {
      if (state !== State.Unknown && state !== State.Resetting) {
        subscription.remove();
        resolve(state === State.PoweredOn);
      }
    }, true);
  });
}

/** The scan has no service filter, since receivers often leave their serial service unadvertised. */
export async function scanBle(
  onDevice: (device: BluetoothDevice) => void,
  signal: AbortSignal,
): Promise<void> {
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      getManager()
        .startDeviceScan(null, null, (error, device) => {
          const name = device?.localName ?? device?.name;
          if (error) {
            reject(error);
          } else if (device && name) {
            onDevice({name, address: device.id, transport: 'ble'});
          }
        })
        .catch(reject);
    });
  } finally {
    await getManager().stopDeviceScan();
  }
}

function wrapCharacteristic(
  characteristic: Characteristic,
  subscriptions: Subscription[],
  onClose: () => void,
): BleCharacteristic {
  return {
    serviceUuid: characteristic.serviceUUID.toLowerCase(),
    uuid: characteristic.uuid.toLowerCase(),
    subscribe(onData) {
      subscriptions.push(
        characteristic.monitor((error, update) => {
          if (error) {
            onClose();
          } else if (update?.value) {
            onData(Buffer.from(update.value, 'base64'));
          }
        }),
      );
    },
    async write(bytes) {
      const value = Buffer.from(bytes).toString('base64');
      await (characteristic.isWritableWithoutResponse
        ? characteristic.writeWithoutResponse(value)
        : characteristic.writeWithResponse(value));
    },
  };
}

export async function connectBle(
  address: string,
  onClose: () => void,
): Promise<BlePeripheral> {
  const device = await getManager().connectToDevice(address, {
    requestMTU: REQUESTED_MTU,
    timeout: CONNECT_TIMEOUT_MS,
  });
  const subscriptions = [device.onDisconnected(onClose)];
  const close = () => {
    subscriptions.forEach(subscription => subscription.remove());
    // It rejects when the link has already dropped.
    void Promise.allSettled([device.cancelConnection()]);
  };
  try {
    // iOS reports the negotiated MTU only after discovery.
    const {mtu} = await device.discoverAllServicesAndCharacteristics();
    const services = await device.services();
    const characteristics = await Promise.all(
      services.map(service => service.characteristics()),
    );
    return {
      mtu,
      close,
      characteristics: characteristics
        .flat()
        .map(item => wrapCharacteristic(item, subscriptions, onClose)),
    };
  } catch (error) {
    close();
    throw error;
  }
}
