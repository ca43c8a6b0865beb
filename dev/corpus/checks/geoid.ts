import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {getEgm96UndulationM} from '@/geodesy/geoid/egm96';

import type {CorpusCheck} from '../checkCorpus';

/** The bundled grid is rounded to centimetres, and the expected values to millimetres. */
const TOLERANCE_M = 0.0055;

export default function listChecks(corpusDirectory: string): CorpusCheck[] {
  const points: {lat: number; lon: number; undulation_m: number}[] = JSON.parse(
    readFileSync(join(corpusDirectory, 'geodesy/expected.json'), 'utf8'),
  ).egm96_undulations;
  return points.map(({lat, lon, undulation_m: expectedM}) => ({
    name: `EGM96 at ${lat}, ${lon}`,
    async run() {
      const actualM = getEgm96UndulationM(lon, lat);
      assert.ok(
        Math.abs(actualM - expectedM) <= TOLERANCE_M,
        `Expected ${expectedM} m, received ${actualM} m`,
      );
    },
  }));
}
