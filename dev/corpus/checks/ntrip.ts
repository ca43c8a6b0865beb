import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {NtripResponseReader} from '@/gnss/ntrip/NtripResponseReader';
import {parseSourcetable} from '@/gnss/ntrip/sourcetable';
import {RtcmSplitter} from '@/gnss/rtcm/RtcmSplitter';

import {splitBytes} from '../../testing/splitBytes';
import type {CorpusCheck} from '../checkCorpus';
import {listFileChecks} from '../importChecks';

const CHUNK_SIZES = [1, 3, 20, 1460, 100_000];
const CHUNKED_HEAD = 'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n';

interface ExpectedStream {
  chunk_count?: number;
  payload_sha256?: string;
  payload_byte_count: number;
  message_type_counts: Record<string, number>;
}

interface ExpectedTable {
  streams: {
    mountpoint: string;
    identifier: string;
    format: string;
    navigation_systems: string;
    country: string;
    lat: number;
    lon: number;
    requires_gga: boolean;
  }[];
}

function readBodyChunks(response: Uint8Array, chunkSize: number): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  const reader = new NtripResponseReader({
    onAccepted() {},
    onBody: bytes => chunks.push(bytes),
  });
  splitBytes(response, [chunkSize]).forEach(chunk => reader.write(chunk));
  return chunks;
}

function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

function assertStream(
  bytes: Buffer,
  chunkSize: number,
  expected: ExpectedStream,
) {
  const head = expected.chunk_count ? CHUNKED_HEAD : 'ICY 200 OK\r\n';
  const chunks = readBodyChunks(
    Buffer.concat([Buffer.from(head), bytes]),
    chunkSize,
  );
  const body = Buffer.concat(chunks);
  assert.equal(body.length, expected.payload_byte_count);
  assert.equal(
    computeSha256(body),
    expected.payload_sha256 ?? computeSha256(bytes),
  );

  const splitter = new RtcmSplitter();
  const segments = chunks.flatMap(chunk => splitter.split(chunk));
  const forwardedBytes = Buffer.concat(segments.map(segment => segment.bytes));
  const typeCounts: Record<string, number> = {};
  for (const {bytes: frame} of segments.filter(({isFrame}) => isFrame)) {
    const messageType = (frame[3] << 4) | (frame[4] >> 4);
    typeCounts[messageType] = (typeCounts[messageType] ?? 0) + 1;
  }
  assert.deepEqual(typeCounts, expected.message_type_counts);
  // A file that ends inside a frame leaves that frame unsent.
  assert.ok(forwardedBytes.equals(body.subarray(0, forwardedBytes.length)));
}

function assertTable(
  bytes: Buffer,
  chunkSize: number,
  expected: ExpectedTable,
) {
  assert.deepEqual(
    parseSourcetable(String(Buffer.concat(readBodyChunks(bytes, chunkSize)))),
    expected.streams.map(stream => ({
      name: stream.mountpoint,
      identifier: stream.identifier,
      format: stream.format,
      navigationSystems: stream.navigation_systems,
      country: stream.country,
      position: [stream.lon, stream.lat],
      requiresGga: stream.requires_gga,
    })),
  );
}

function listChunkedChecks<Expected>(
  directory: string,
  assertFile: (bytes: Buffer, chunkSize: number, expected: Expected) => void,
): CorpusCheck[] {
  return listFileChecks<Expected>(directory, async (path, expected) => {
    const bytes = readFileSync(path);
    CHUNK_SIZES.forEach(chunkSize => assertFile(bytes, chunkSize, expected));
  });
}

export default function listChecks(corpusDirectory: string): CorpusCheck[] {
  return [
    ...listChunkedChecks(join(corpusDirectory, 'rtcm'), assertStream),
    ...listChunkedChecks(join(corpusDirectory, 'ntrip'), assertTable),
  ];
}
