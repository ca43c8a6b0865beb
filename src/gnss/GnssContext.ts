import type {AppContext} from '@/runtime/AppContext';
import type {DeviceServices} from '@/services/DeviceServices';

/** The part of the app that positioning uses. */
export interface GnssContext extends Pick<AppContext, 'database' | 'store'> {
  services: Pick<
    DeviceServices,
    'bluetooth' | 'files' | 'location' | 'permissions' | 'secrets' | 'tcp'
  >;
}
