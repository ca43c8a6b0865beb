import type {DeviceServices} from '@/services/DeviceServices';

import type {Simulator} from '../Simulator';
import {createBluetoothStandIn} from './bluetoothStandIn';
import {createLocationStandIn} from './locationStandIn';

export function createGnssStandIns({
  gnss,
}: Simulator): Pick<DeviceServices, 'location' | 'bluetooth'> {
  return {
    location: createLocationStandIn(gnss),
    bluetooth: createBluetoothStandIn(gnss),
  };
}
