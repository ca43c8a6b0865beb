import {getEgm96UndulationM} from './egm96';

// From PROJ 9.1.1 with egm96_15.gtx.
it.each([
  [0, 0, 17.162],
  [78.75, 4.75, -106.991],
  [179.95, -16.8, 52.283],
  [-179.95, -16.8, 51.942],
  [0, 90, 13.606],
])('at longitude %f, latitude %f is %f m', (lon, lat, expectedUndulationM) => {
  expect(getEgm96UndulationM(lon, lat)).toBeCloseTo(expectedUndulationM, 2);
});
