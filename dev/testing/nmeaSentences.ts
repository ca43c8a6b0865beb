import {formatSentence} from '@/gnss/nmea/framing';
import {NmeaDecoder} from '@/gnss/nmea/NmeaDecoder';
import type {Fix} from '@/models/fix';

const NOW = Date.UTC(2027, 0, 10, 12);

export function createGga({
  time = '120000.00',
  quality = 4,
  count = 8,
} = {}): string {
  return `GNGGA,${time},5000.0000,N,01430.0000,E,${quality},${count},0.6,400.0,M,44.0,M,1.0,0001`;
}

export function createRmc({
  time = '120000.00',
  mode = 'R',
  date = '100127',
} = {}) {
  return `GNRMC,${time},A,5000.0000,N,01430.0000,E,10.0,90.0,${date},,,${mode},V`;
}

export function createGsa(
  numbers: number[],
  suffix = '',
  talker = 'GN',
): string {
  const slots = Array.from({length: 12}, (_, index) => numbers[index]);
  return `${talker}GSA,A,3,${slots},1.2,0.7,1.0${suffix}`;
}

export function encodeBodies(bodies: string[]): Buffer {
  return Buffer.from(
    bodies.map(body => `${formatSentence(body)}\r\n`).join(''),
  );
}

export function createDecoder() {
  const fixes: Fix[] = [];
  const ggas: (string | null)[] = [];
  const onFix = (fix: Fix, gpgga: string | null) => {
    fixes.push(fix);
    ggas.push(gpgga);
  };
  return {fixes, ggas, decoder: new NmeaDecoder({onFix}, () => NOW)};
}

export function decodeChunks(...chunks: Uint8Array[]): Fix[] {
  const {fixes, decoder} = createDecoder();
  chunks.forEach(chunk => decoder.write(chunk));
  decoder.flush();
  return fixes;
}

export function decodeBodies(...bodies: string[]): Fix[] {
  return decodeChunks(encodeBodies(bodies));
}
