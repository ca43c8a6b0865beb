import type {BlePeripheral} from '@/services/BluetoothService';
import type {ByteLink} from '@/services/ByteLink';

import type {Clock} from '../Clock';
import {LinkError} from '../link/LinkError';

const ATT_HEADER_BYTE_COUNT = 3;
const MIN_PACKET_BYTE_COUNT = 20;
/** The longest value that an ATT attribute can have. */
const MAX_PACKET_BYTE_COUNT = 512;
/** Writes without response have no flow control, so they are paced. */
const PACKETS_PER_BURST = 4;
const BURST_INTERVAL_MS = 20;

/** Nordic UART, HM-10, u-blox SPS (without credits) and Microchip transparent UART. */
export const BLE_SERIAL_PROFILES = [
  {
    serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    notifyUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    writeUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  },
  {
    serviceUuid: '0000ffe0-0000-1000-8000-00805f9b34fb',
    notifyUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
    writeUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
  },
  {
    serviceUuid: '2456e1b9-26e2-8f83-e744-f34f01e9d701',
    notifyUuid: '2456e1b9-26e2-8f83-e744-f34f01e9d703',
    writeUuid: '2456e1b9-26e2-8f83-e744-f34f01e9d703',
  },
  {
    serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    notifyUuid: '49535343-1e4d-4bd9-ba61-23c647249616',
    writeUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
  },
];

function findSerialCharacteristics({characteristics}: BlePeripheral) {
  for (const {serviceUuid, notifyUuid, writeUuid} of BLE_SERIAL_PROFILES) {
    const [input, output] = [notifyUuid, writeUuid].map(uuid =>
      characteristics.find(
        candidate =>
          candidate.serviceUuid === serviceUuid && candidate.uuid === uuid,
      ),
    );
    if (input && output) {
      return {input, output};
    }
  }
  return null;
}

/** Uses a connected peripheral as a serial port. Closes it and throws when it has no known serial profile. */
export function openBleSerial(
  peripheral: BlePeripheral,
  clock: Clock,
  onData: (bytes: Uint8Array) => void,
): ByteLink {
  const serial = findSerialCharacteristics(peripheral);
  if (!serial) {
    peripheral.close();
    throw new LinkError('unsupportedDevice');
  }
  const packetByteCount = Math.min(
    Math.max(peripheral.mtu - ATT_HEADER_BYTE_COUNT, MIN_PACKET_BYTE_COUNT),
    MAX_PACKET_BYTE_COUNT,
  );
  let packetCount = 0;
  serial.input.subscribe(onData);
  return {
    close: () => peripheral.close(),
    async write(bytes) {
      for (let offset = 0; offset < bytes.length; offset += packetByteCount) {
        await serial.output.write(
          bytes.subarray(offset, offset + packetByteCount),
        );
        if (++packetCount % PACKETS_PER_BURST === 0) {
          await new Promise<void>(resolve =>
            clock.schedule(resolve, BURST_INTERVAL_MS),
          );
        }
      }
    },
  };
}
