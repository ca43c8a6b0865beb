import type {Receiver} from '@/models/receiver';
import type {ByteLink, LinkListener} from '@/services/ByteLink';

import type {Clock} from '../Clock';
import type {GnssContext} from '../GnssContext';
import {LinkError} from '../link/LinkError';
import {openBleSerial} from './bleSerial';

export async function assertBluetoothReady({
  bluetooth,
  permissions,
}: GnssContext['services']): Promise<void> {
  if ((await permissions.check('bluetooth')) !== 'granted') {
    throw new LinkError('bluetoothDenied');
  }
  if (!(await bluetooth.isEnabled())) {
    throw new LinkError('bluetoothOff');
  }
}

export async function openReceiverLink(
  services: GnssContext['services'],
  clock: Clock,
  {transport, address, port}: Receiver,
  listener: LinkListener,
): Promise<ByteLink> {
  const {bluetooth, tcp} = services;
  if (transport === 'tcp') {
    return tcp.connect({host: address, port: port!}, listener);
  }
  await assertBluetoothReady(services);
  if (transport === 'ble') {
    const peripheral = await bluetooth.connectBle(address, listener.onClose);
    return openBleSerial(peripheral, clock, listener.onData);
  }
  // A backup from Android can bring an SPP receiver to an iPhone.
  if (!bluetooth.supportsSpp) {
    throw new LinkError('unsupportedDevice');
  }
  return bluetooth.connectSpp(address, listener);
}
