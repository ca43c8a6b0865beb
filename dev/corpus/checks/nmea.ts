import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {SentenceFramer} from '@/gnss/nmea/framing';
import {NmeaDecoder} from '@/gnss/nmea/NmeaDecoder';
import type {Constellation, Fix} from '@/models/fix';

import {splitBytes} from '../../testing/splitBytes';
import type {CorpusCheck} from '../checkCorpus';

const NOW = Date.now();
const CHUNK_SIZES = [1, 2, 7, 20, 244, 4096];
const QUALITIES_BY_CODE: Partial<Record<string, string>> = {
  1: 'single',
  2: 'dgps',
  4: 'fixed',
  5: 'float',
};
/** Each talker's constellation, and what to add to a PRN to get the number in its sentences. */
const TALKER_NUMBERING: Record<string, [Constellation, number][]> = {
  GP: [
    ['GPS', 0],
    ['SBAS', -87],
  ],
  GL: [['GLONASS', 64]],
  GA: [['Galileo', 0]],
  GB: [['BeiDou', 0]],
  PQ: [['BeiDou', 0]],
};

interface ExpectedEpoch {
  time: string;
  lat: number | null;
  lon: number | null;
  quality: number;
  satellites_used: number | null;
  hdop: number | null;
  altitude_m: number | null;
  geoid_separation_m: number | null;
  correction_age_s: number | null;
  gst?: {
    time: string;
    sigma_lat_m: number;
    sigma_lon_m: number;
    sigma_alt_m: number;
  } | null;
  gsa?: {prns: number[]}[];
  gsv_prns?: Record<string, number[]>;
}

interface ExpectedLog {
  valid_sentence_count: number;
  bad_checksum_count: number;
  valid_gga_count: number;
  gga_quality_counts: Record<string, number>;
  last_gga: ExpectedEpoch;
  last_complete_epoch: ExpectedEpoch;
}

function decodeLog(chunks: Uint8Array[]): Fix[] {
  const fixes: Fix[] = [];
  const decoder = new NmeaDecoder({onFix: fix => fixes.push(fix)}, () => NOW);
  chunks.forEach(chunk => decoder.write(chunk));
  decoder.flush();
  return fixes;
}

function assertSentenceCounts(bytes: Uint8Array, expected: ExpectedLog): void {
  let validCount = 0;
  const framer = new SentenceFramer(() => validCount++);
  framer.write(bytes);
  assert.deepEqual(
    [validCount, framer.badChecksumCount],
    [expected.valid_sentence_count, expected.bad_checksum_count],
  );
}

function assertMeasuredCounts(fixes: Fix[], expected: ExpectedLog): void {
  for (const [code, quality] of Object.entries(QUALITIES_BY_CODE)) {
    assert.equal(
      fixes.filter(fix => fix.quality === quality).length,
      expected.gga_quality_counts[code] ?? 0,
      `${quality} epoch count`,
    );
  }
}

function findFix(fixes: Fix[], {time}: {time: string}): Fix {
  const getTimeNumber = ({timestamp}: Fix) =>
    Number(new Date(timestamp).toISOString().slice(11, 23).replace(/:/g, ''));
  const fix = fixes.find(item => getTimeNumber(item) === Number(time));
  assert.ok(fix, `No epoch at ${time}`);
  return fix;
}

function assertGga(fix: Fix, expected: ExpectedEpoch): void {
  const roundDeg = (angleDeg: number | null) => angleDeg?.toFixed(8);
  assert.deepEqual(
    [
      roundDeg(fix.lat),
      roundDeg(fix.lon),
      fix.quality,
      fix.hdop,
      fix.alt,
      fix.geoidSeparationM,
      fix.correctionAgeS,
    ],
    [
      roundDeg(expected.lat),
      roundDeg(expected.lon),
      QUALITIES_BY_CODE[expected.quality] ?? 'none',
      expected.hdop,
      expected.altitude_m,
      expected.geoid_separation_m,
      expected.correction_age_s,
    ],
  );
}

function assertEpochDetails(fixes: Fix[], expected: ExpectedEpoch): void {
  const fix = findFix(fixes, expected);
  const {gst, gsa = [], satellites_used: ggaCount} = expected;
  const gsaCount = gsa.flatMap(({prns}) => prns).length;
  assert.equal(
    fix.satsUsed,
    ggaCount === 12 ? Math.max(12, gsaCount) : ggaCount,
  );
  if (gst) {
    // A receiver that sends GST before GGA has it listed under the previous epoch, so its own time decides.
    const gstFix = findFix(fixes, gst);
    assert.deepEqual(
      [gstFix.horizontalAccuracyM, gstFix.verticalAccuracyM],
      [Math.hypot(gst.sigma_lat_m, gst.sigma_lon_m), gst.sigma_alt_m],
    );
  }
  for (const [talker, numbers] of Object.entries(expected.gsv_prns ?? {})) {
    const actualNumbers = TALKER_NUMBERING[talker].flatMap(
      ([constellation, offset]) =>
        fix.sats
          .filter(satellite => satellite.constellation === constellation)
          .map(({prn}) => prn + offset),
    );
    assert.deepEqual(new Set(actualNumbers), new Set(numbers));
  }
}

export default function listChecks(corpusDirectory: string): CorpusCheck[] {
  const readFile = (name: string) =>
    readFileSync(join(corpusDirectory, 'nmea', name));
  const expectedLogs: Record<string, ExpectedLog> = JSON.parse(
    String(readFile('expected.json')),
  );
  return Object.entries(expectedLogs).map(([name, expected]) => ({
    name,
    async run() {
      const bytes = readFile(name);
      const fixes = decodeLog([bytes]);
      const completeFix = findFix(fixes, expected.last_complete_epoch);
      assertSentenceCounts(bytes, expected);
      assertMeasuredCounts(fixes, expected);
      assertGga(findFix(fixes, expected.last_gga), expected.last_gga);
      assertGga(completeFix, expected.last_complete_epoch);
      assertEpochDetails(fixes, expected.last_complete_epoch);
      for (const chunkSize of CHUNK_SIZES) {
        assert.deepEqual(decodeLog(splitBytes(bytes, [chunkSize])), fixes);
      }
    },
  }));
}
