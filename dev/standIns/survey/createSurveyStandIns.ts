import type {DeviceServices} from '@/services/DeviceServices';

import type {Simulator} from '../Simulator';

export function createSurveyStandIns(
  _simulator: Simulator,
): Pick<DeviceServices, 'motion' | 'sound' | 'notifications'> {
  return {motion: {}, sound: {}, notifications: {}};
}
