import type {DeviceServices} from '@/services/DeviceServices';

import type {Simulator} from '../Simulator';

export function createGnssStandIns(
  _simulator: Simulator,
): Pick<DeviceServices, 'location' | 'bluetooth'> {
  return {location: {}, bluetooth: {}};
}
