import {createTransformer} from '@/geodesy/createTransformer';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Fix} from '@/models/fix';
import {DEFAULT_ANTENNA} from '@/models/receiver';

import {measureFix} from './measureFix';

const SHIFTED_ETRS89_GRID: CoordinateSystem = {
  code: null,
  name: 'ETRS89 / UTM 33N with a shift to WGS84',
  datumCode: 4258,
  definition: '+proj=utm +zone=33 +ellps=GRS80 +towgs84=-0.5,0.6,0.4 +units=m',
};

const FIX: Fix = {
  timestamp: 0,
  lon: 15,
  lat: 50,
  alt: 400,
  geoidSeparationM: 44,
  quality: 'fixed',
  horizontalAccuracyM: null,
  verticalAccuracyM: null,
  hdop: null,
  satsUsed: null,
  correctionAgeS: null,
  speedMps: null,
  courseDeg: null,
  sats: [],
};

it('gives a grid on the caster’s frame no further shift', () => {
  const {measured} = measureFix(FIX, {
    receiverName: 'Rover',
    antenna: DEFAULT_ANTENNA,
    altitudeReference: null,
    geoidGrid: null,
    projectSystem: SHIFTED_ETRS89_GRID,
    corrections: {mountpoint: 'VRS', referenceFrame: 'ETRS89'},
  })!;
  // GDAL projects 50° N, 15° E to these coordinates.
  expect(
    createTransformer(SHIFTED_ETRS89_GRID).fromWgs84(measured.position),
  ).toEqual([
    expect.closeTo(500_000, 2),
    expect.closeTo(5_538_630.703, 2),
    400,
  ]);
});
