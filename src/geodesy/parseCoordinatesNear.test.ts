import {parseCoordinatesNear} from './parseCoordinatesNear';

// PROJ: 15°E 50°N in EPSG:32633, and 15°E 50°S in EPSG:32733.
it.each([
  {text: '500000 5538630.703', lat: 50},
  {text: 'E 500 000.00 N 4 461 369.297', lat: -50},
])('reads $text in the UTM zone of a nearby position', ({text, lat}) => {
  expect(parseCoordinatesNear(text, {format: 'utm'}, [14, lat])).toEqual([
    expect.closeTo(15, 7),
    expect.closeTo(lat, 7),
  ]);
});

it('does not take a parcel number for coordinates', () => {
  expect(parseCoordinatesNear('412 1', {format: 'utm'}, [14, 50])).toBeNull();
});
