import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {computeDistanceM} from '@/geodesy/measurement';
import {computeTurnDeg, toRadians} from '@/models/angles';
import {solveOffset} from '@/survey/offsets/solveOffset';
import {computeGuidance} from '@/survey/stakeout/guidance';
import {createCoordinatesTarget} from '@/survey/stakeout/target';

import type {CorpusCheck} from '../checkCorpus';

const TOLERANCE_M = 0.001;

interface GeodesicVector {
  note?: string;
  lat1: number;
  lon1: number;
  lat2: number;
  lon2: number;
  azimuth1: number;
  distance_m: number;
}

function assertWithinTolerance(errorM: number, name: string): void {
  assert.ok(Math.abs(errorM) <= TOLERANCE_M, `${name} is off by ${errorM} m`);
}

function checkGuidance(vector: GeodesicVector): void {
  const {distanceM, bearingDeg} = computeGuidance(
    createCoordinatesTarget([vector.lon2, vector.lat2]),
    {
      lon: vector.lon1,
      lat: vector.lat1,
      groundHeightM: null,
      groundEllipsoidalHeightM: null,
    },
  );
  assertWithinTolerance(distanceM - vector.distance_m, 'distanceM');
  assertWithinTolerance(
    toRadians(computeTurnDeg(vector.azimuth1, bearingDeg)) * distanceM,
    'bearingDeg',
  );
}

function checkOffset(vector: GeodesicVector): void {
  const leg = {
    position: [vector.lon1, vector.lat1],
    distanceM: vector.distance_m,
    bearingDeg: vector.azimuth1,
  };
  const position = solveOffset(
    {method: 'polar', first: leg, second: leg, north: 'true', side: 'right'},
    {format: 'utm'},
  );
  assert.ok(position);
  assertWithinTolerance(
    computeDistanceM(position, [vector.lon2, vector.lat2]),
    'position',
  );
}

export default function listStakeoutChecks(
  corpusDirectory: string,
): CorpusCheck[] {
  const expected: Record<string, GeodesicVector[]> = JSON.parse(
    readFileSync(join(corpusDirectory, 'geodesy/expected.json'), 'utf8'),
  );
  return [
    ...expected.geodesic_inverse.map((vector, index) => ({
      name: `bearing and distance: ${vector.note ?? index}`,
      run: async () => checkGuidance(vector),
    })),
    ...expected.geodesic_direct.map((vector, index) => ({
      name: `offset: ${vector.note ?? index}`,
      run: async () => checkOffset(vector),
    })),
  ];
}
