import {Buffer} from 'buffer';

import {computeDistanceM} from '@/geodesy/measurement';
import type {Position} from '@/models/geometry';
import {CancellationError} from '@/models/task';
import type {ByteLink} from '@/services/ByteLink';
import type {TcpService} from '@/services/TcpService';

import {LinkError, toLinkError} from '../link/LinkError';
import {NtripResponseReader} from './NtripResponseReader';
import type {CasterLogin} from './request';
import {createNtripRequest} from './request';

const TIMEOUT_MS = 30_000;
/** The largest public casters list about 200 kB. */
const MAX_BYTE_COUNT = 2_000_000;
const END_MARKER = 'ENDSOURCETABLE';

export interface Mountpoint {
  name: string;
  identifier: string;
  format: string;
  navigationSystems: string;
  country: string;
  /** Null where the caster gives none; it writes 0, 0 for that. */
  position: Position | null;
  requiresGga: boolean;
}

function parseStreamRecord(record: string): Mountpoint {
  const fields = record.split(';');
  const lat = Number(fields[9]);
  const lon = Number(fields[10]);
  const hasPosition =
    Math.abs(lat) <= 90 && Math.abs(lon) <= 360 && (lat !== 0 || lon !== 0);
  return {
    name: fields[1],
    identifier: fields[2] ?? '',
    format: fields[3] ?? '',
    navigationSystems: fields[6] ?? '',
    country: fields[8] ?? '',
    position: hasPosition ? [lon, lat] : null,
    requiresGga: fields[11] === '1',
  };
}

export function parseSourcetable(text: string): Mountpoint[] {
  return text
    .split(/\r?\n/)
    .filter(line => /^STR;[^;]/.test(line))
    .map(parseStreamRecord);
}

/** Nearest first. Mountpoints of unknown distance follow in the caster's order. */
export function sortByDistance(
  mountpoints: Mountpoint[],
  origin: Position | null,
): (Mountpoint & {distanceM: number | null})[] {
  return mountpoints
    .map(mountpoint => ({
      ...mountpoint,
      distanceM:
        origin &&
        mountpoint.position &&
        computeDistanceM(origin, mountpoint.position),
    }))
    .sort(
      (first, second) =>
        (first.distanceM ?? Number.MAX_VALUE) -
        (second.distanceM ?? Number.MAX_VALUE),
    );
}

/** Calls `onComplete` at the end marker. Throws a `LinkError` for a refusal or an oversized reply. */
function createTableReader(onComplete: (text: string) => void) {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  let tail = '';
  return new NtripResponseReader({
    onAccepted() {},
    onBody(bytes) {
      const chunk = Buffer.from(bytes);
      chunks.push(chunk);
      byteCount += chunk.length;
      tail = tail.slice(-END_MARKER.length) + chunk.toString('latin1');
      if (byteCount > MAX_BYTE_COUNT) {
        throw new LinkError('invalidResponse');
      }
      if (tail.includes(END_MARKER)) {
        onComplete(Buffer.concat(chunks).toString());
      }
    },
  });
}

export async function fetchMountpoints(
  tcp: TcpService,
  login: CasterLogin,
  signal: AbortSignal,
): Promise<Mountpoint[]> {
  const request = createNtripRequest(login, '');
  let connection: Promise<ByteLink> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const text = await new Promise<string>((resolve, reject) => {
      const reader = createTableReader(resolve);
      timer = setTimeout(() => reject(new LinkError('stalled')), TIMEOUT_MS);
      signal.addEventListener('abort', () => reject(new CancellationError()));
      connection = tcp.connect(login, {
        onData(bytes) {
          try {
            reader.write(bytes);
          } catch (error) {
            reject(error);
          }
        },
        onClose: () => reject(new LinkError('invalidResponse')),
      });
      connection
        .then(link => link.write(request))
        .catch(error => reject(toLinkError(error)));
    });
    return parseSourcetable(text);
  } finally {
    clearTimeout(timer);
    // A failure to connect has already rejected the result.
    void Promise.allSettled([connection?.then(link => link.close())]);
  }
}
