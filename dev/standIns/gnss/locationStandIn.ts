import {getEgm96UndulationM} from '@/geodesy/geoid/egm96';
import type {
  LocationListener,
  LocationService,
} from '@/services/LocationService';

import type {GnssSimulator} from './createGnssSimulator';
import type {SimulatedEpoch} from './simulatedNmea';
import {
  createEpochText,
  SIMULATED_POLE_HEIGHT_M,
  SIMULATED_SATELLITES,
} from './simulatedNmea';

/** A phone that lies on the ground, so its height needs no reduction. */
export function createLocationStandIn(gnss: GnssSimulator): LocationService {
  const isAndroid = () => gnss.state.get().platform === 'android';

  function reportEpoch(listener: LocationListener, epoch: SimulatedEpoch) {
    const {timestamp, lon, lat, heightM} = epoch;
    if (isAndroid()) {
      const text = createEpochText({
        ...epoch,
        heightM: heightM - SIMULATED_POLE_HEIGHT_M,
        quality: 'single',
      });
      listener.onSatellites(SIMULATED_SATELLITES);
      listener.onNmea(new TextEncoder().encode(text));
    }
    listener.onReading({
      timestamp,
      lon,
      lat,
      altitudeM: heightM + (isAndroid() ? getEgm96UndulationM(lon, lat) : 0),
      horizontalAccuracyM: 3.2,
      verticalAccuracyM: 4.8,
      speedMps: null,
      courseDeg: null,
      isMocked: false,
    });
  }

  return {
    get altitudeReference() {
      return isAndroid() ? 'ellipsoidal' : 'seaLevel';
    },
    get reportsSatellites() {
      return isAndroid();
    },
    preventSuspension: () => () => {},
    watch: listener =>
      gnss.listen({
        onEpoch(epoch) {
          if (!gnss.state.get().isLocationOn) {
            listener.onFailure('locationOff');
          } else if (epoch.quality !== 'none') {
            reportEpoch(listener, epoch);
          }
        },
      }),
  };
}
