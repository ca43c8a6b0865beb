import type {Socket} from 'node:net';
import {createInterface} from 'node:readline';

import {createRtcmFrame} from './createRtcmFrame';
import type {LoopbackServer} from './listenOnLoopback';
import {listenOnLoopback, writePeriodically} from './listenOnLoopback';

export const CASTER_LOGIN = {user: 'surveyor', password: 'test-password'};

const STREAM_RECORDS = [
  'STR;PRAHA;Prague;RTCM 3.2;;2;GPS+GLO;MOCK;CZE;50.08;14.42;0;0;mock;none;B;N;0;',
  'STR;DRESDEN;Dresden;RTCM 3.2;;2;GPS+GLO+GAL;MOCK;DEU;51.05;13.74;0;0;mock;none;B;N;0;',
  'STR;VRS_MSM;Network;RTCM 3.3;;2;GPS+GLO+GAL+BDS;MOCK;CZE;50.68;14.54;1;1;mock;none;B;N;0;',
];

/** What the caster sends each second. */
export const CORRECTION_BYTES = Buffer.concat(
  [1077, 1087, 1097, 1127].map(type => createRtcmFrame(type, 270)),
);

export interface ReceivedGga {
  timestamp: number;
  sentence: string;
}

export interface MockCaster extends LoopbackServer {
  receivedGgas: ReceivedGga[];
}

function answerRequest(socket: Socket, requestLines: string[]): void {
  const mountpoint = /^GET \/(\S*)/.exec(requestLines[0])?.[1];
  const credentials = btoa(`${CASTER_LOGIN.user}:${CASTER_LOGIN.password}`);
  if (!STREAM_RECORDS.some(record => record.split(';')[1] === mountpoint)) {
    const lines = [
      'SOURCETABLE 200 OK',
      'Content-Type: text/plain',
      '',
      ...STREAM_RECORDS,
      'ENDSOURCETABLE',
    ];
    socket.end(`${lines.join('\r\n')}\r\n`);
  } else if (!requestLines.includes(`Authorization: Basic ${credentials}`)) {
    socket.end('HTTP/1.0 401 Unauthorized\r\n');
  } else {
    socket.write('ICY 200 OK\r\n');
    writePeriodically(socket, 1000, () => CORRECTION_BYTES);
  }
}

/** An NTRIP 1 caster that checks the login, records GGA and streams RTCM 3 frames. */
export async function startMockCaster(): Promise<MockCaster> {
  const receivedGgas: ReceivedGga[] = [];
  const server = await listenOnLoopback(socket => {
    const requestLines: string[] = [];
    createInterface({input: socket, crlfDelay: Infinity})
      .on('error', () => socket.destroy())
      .on('line', line => {
        if (line.startsWith('$')) {
          receivedGgas.push({timestamp: Date.now(), sentence: line});
        } else if (line === '') {
          answerRequest(socket, requestLines);
        } else {
          requestLines.push(line);
        }
      });
  });
  return {...server, receivedGgas};
}
