import type {LocationService} from '@/services/LocationService';

import {createGnssSimulator} from '../../../dev/standIns/gnss/createGnssSimulator';
import {createLocationStandIn} from '../../../dev/standIns/gnss/locationStandIn';
import {ManualClock} from '../../../dev/testing/ManualClock';
import {PhoneReceiver} from './PhoneReceiver';

function readFix(isMocked: boolean) {
  const simulator = createGnssSimulator();
  const standIn = createLocationStandIn(simulator);
  const location: LocationService = {
    ...standIn,
    watch: listener =>
      standIn.watch({
        ...listener,
        onReading: reading => listener.onReading({...reading, isMocked}),
      }),
  };
  const onFix = jest.fn();
  const receiver = new PhoneReceiver(location, new ManualClock(), {
    onFix,
    onSatellites() {},
    onSentence() {},
    onFailure() {},
  });
  receiver.start();
  simulator.setPosition({});
  receiver.stop();
  return onFix.mock.lastCall[0];
}

it('joins the position with Android’s satellites and HDOP', () => {
  expect(readFix(false)).toMatchObject({
    quality: 'single',
    hdop: 1.1,
    satsUsed: 21,
  });
});

it('does not pass a mock location as a measured fix', () => {
  expect(readFix(true).quality).toBe('none');
});
