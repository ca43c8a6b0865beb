import {createCircle, solveDirect} from '@/geodesy/measurement';
import type {Geometry} from '@/models/geometry';

import {Geofence} from './Geofence';

const CENTER = [15, 50];
const POINT: Geometry = {type: 'Point', coordinates: CENTER};

/** Visits the distances north of the centre, and returns those at which a 50 m alert fires. */
function listEntriesM(geometry: Geometry, distancesM: number[]): number[] {
  const geofence = new Geofence(geometry, 50);
  return distancesM.filter(distanceM =>
    geofence.checkEntry(solveDirect(CENTER, 0, distanceM)),
  );
}

it('fires once on entry', () => {
  expect(listEntriesM(POINT, [200, 51, 49, 10, 48])).toEqual([49]);
});

it('does not fire on a return from within 1.2 times the radius', () => {
  expect(listEntriesM(POINT, [49, 59.9, 48])).toEqual([49]);
});

it('fires again on a return from beyond 1.2 times the radius', () => {
  expect(listEntriesM(POINT, [49, 60.1, 48])).toEqual([49, 48]);
});

it('measures to the nearest part of a line', () => {
  const coordinates = [90, 270].map(bearingDeg =>
    solveDirect(CENTER, bearingDeg, 500),
  );
  expect(listEntriesM({type: 'LineString', coordinates}, [51, 49])).toEqual([
    49,
  ]);
});

it('does not re-arm deep inside an area', () => {
  expect(listEntriesM(createCircle(CENTER, 500), [551, 549, 0, 499])).toEqual([
    549,
  ]);
});
