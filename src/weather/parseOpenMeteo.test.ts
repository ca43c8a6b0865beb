import fc from 'fast-check';

import {parseOpenMeteo} from './parseOpenMeteo';

const RESPONSE = {
  utc_offset_seconds: 3600,
  current: {time: '2027-01-10T10:15', temperature_2m: 50, wind_speed_10m: 36},
  hourly: {
    time: ['2027-01-10T09:00', '2027-01-10T10:00', '2027-01-10T11:00'],
    temperature_2m: [1, 2, 3],
    precipitation: [0, null, 0.4],
  },
};

function parseResponse(changes: object = {}) {
  return parseOpenMeteo(JSON.stringify({...RESPONSE, ...changes}));
}

it('converts local times with the declared offset', () => {
  expect(parseResponse().current.time).toBe(Date.UTC(2027, 0, 10, 9, 15));
});

it('starts at the current hour', () => {
  expect(parseResponse().hourly.map(hour => hour.temperatureC)).toEqual([2, 3]);
});

it('reads wind in kilometres per hour by default', () => {
  expect(parseResponse().current.windSpeedMps).toBeCloseTo(10);
});

it('converts the declared units', () => {
  const {current} = parseResponse({
    current_units: {temperature_2m: '°F', wind_speed_10m: 'kn'},
  });
  expect(current.temperatureC).toBeCloseTo(10);
  expect(current.windSpeedMps).toBeCloseTo(18.52);
});

it('keeps a missing value null', () => {
  expect(parseResponse().hourly[0].precipitationMm).toBeNull();
});

it('refuses a response without a coming hour', () => {
  expect(() => parseResponse({hourly: {time: [], temperature_2m: []}})).toThrow(
    RangeError,
  );
});

it('refuses a response that is truncated anywhere', () => {
  const text = JSON.stringify(RESPONSE);
  fc.assert(
    fc.property(fc.nat(text.length - 1), length => {
      expect(() => parseOpenMeteo(text.slice(0, length))).toThrow();
    }),
    {seed: 7},
  );
});
