import type {BlePeripheral} from '@/services/BluetoothService';

import {systemClock} from '../Clock';
import {BLE_SERIAL_PROFILES, openBleSerial} from './bleSerial';

function createPeripheral(
  {serviceUuid, notifyUuid, writeUuid}: (typeof BLE_SERIAL_PROFILES)[number],
  mtu: number,
) {
  const subscribedUuids: string[] = [];
  const packets: {uuid: string; bytes: Uint8Array}[] = [];
  const peripheral: BlePeripheral = {
    mtu,
    close: jest.fn(),
    characteristics: [...new Set([notifyUuid, writeUuid])].map(uuid => ({
      serviceUuid,
      uuid,
      subscribe: () => subscribedUuids.push(uuid),
      async write(bytes) {
        packets.push({uuid, bytes});
      },
    })),
  };
  return {peripheral, subscribedUuids, packets};
}

it.each(BLE_SERIAL_PROFILES)(
  'reads and writes the characteristics of service $serviceUuid',
  async profile => {
    const {peripheral, subscribedUuids, packets} = createPeripheral(
      profile,
      23,
    );
    await openBleSerial(peripheral, systemClock, () => {}).write(Buffer.of(1));
    expect([subscribedUuids, packets[0].uuid]).toEqual([
      [profile.notifyUuid],
      profile.writeUuid,
    ]);
  },
);

it.each([
  [0, [20, 20, 20, 20, 20, 10]],
  [53, [50, 50, 10]],
  [247, [110]],
])('with MTU %i writes 110 bytes as %j', async (mtu, expectedSizes) => {
  const {peripheral, packets} = createPeripheral(BLE_SERIAL_PROFILES[0], mtu);
  const link = openBleSerial(peripheral, systemClock, () => {});
  await link.write(new Uint8Array(110));
  expect(packets.map(({bytes}) => bytes.length)).toEqual(expectedSizes);
});

it('disconnects from a device without a serial profile', () => {
  const peripheral = {mtu: 23, characteristics: [], close: jest.fn()};
  expect(() => openBleSerial(peripheral, systemClock, () => {})).toThrow(
    'unsupportedDevice',
  );
  expect(peripheral.close).toHaveBeenCalled();
});
