import {BLE_SERIAL_PROFILES} from '@/gnss/receiver/bleSerial';
import type {
  BluetoothDevice,
  BluetoothService,
} from '@/services/BluetoothService';
import type {ByteLink, LinkListener} from '@/services/ByteLink';

import type {GnssSimulator} from './createGnssSimulator';
import {createEpochText} from './simulatedNmea';

const MTU = 185;
const PACKET_BYTE_COUNT = MTU - 3;

const DEVICES: BluetoothDevice[] = [
  {name: 'Rover 1', address: '00:11:22:33:44:01', transport: 'spp'},
  {name: 'Rover 2', address: '00:11:22:33:44:02', transport: 'ble'},
];

export function createBluetoothStandIn(gnss: GnssSimulator): BluetoothService {
  const {state} = gnss;
  const supportsSpp = () => state.get().platform === 'android';
  const isReachable = () =>
    state.get().isBluetoothOn && state.get().isReceiverInRange;

  async function connect(listener: LinkListener): Promise<ByteLink> {
    if (!isReachable()) {
      throw new Error('The simulated receiver is out of range');
    }
    const sendPackets = (bytes: Uint8Array) => {
      for (let index = 0; index < bytes.length; index += PACKET_BYTE_COUNT) {
        listener.onData(bytes.subarray(index, index + PACKET_BYTE_COUNT));
      }
    };
    const stopListening = gnss.listen({
      onBytes: sendPackets,
      onEpoch: epoch =>
        sendPackets(new TextEncoder().encode(createEpochText(epoch))),
    });
    const unsubscribe = state.subscribe(() => {
      if (!isReachable()) {
        close();
        listener.onClose();
      }
    });
    const close = () => {
      stopListening();
      unsubscribe();
    };
    return {
      close,
      write: async bytes =>
        state.update({
          correctionByteCount: state.get().correctionByteCount + bytes.length,
        }),
    };
  }

  return {
    get supportsSpp() {
      return supportsSpp();
    },
    isEnabled: async () => state.get().isBluetoothOn,
    scan(onDevice, signal) {
      DEVICES.filter(
        ({transport}) =>
          isReachable() && (transport === 'ble' || supportsSpp()),
      ).forEach(onDevice);
      return new Promise(resolve =>
        signal.addEventListener('abort', () => resolve()),
      );
    },
    connectSpp: (_address, listener) => connect(listener),
    async connectBle(_address, onClose) {
      let subscriber: LinkListener['onData'] | undefined;
      const link = await connect({
        onData: bytes => subscriber?.(bytes),
        onClose,
      });
      const [{serviceUuid, notifyUuid, writeUuid}] = BLE_SERIAL_PROFILES;
      return {
        mtu: MTU,
        close: link.close,
        characteristics: [notifyUuid, writeUuid].map(uuid => ({
          serviceUuid,
          uuid,
          subscribe(onData) {
            subscriber = onData;
          },
          write: link.write,
        })),
      };
    },
  };
}
