import type {IncomingMessage, ServerResponse} from 'node:http';

import {DEFAULT_POSITION} from '../../standIns/gnss/createGnssSimulator';
import {createEpochText} from '../../standIns/gnss/simulatedNmea';
import {listenOnLoopback, writePeriodically} from './listenOnLoopback';
import {CASTER_LOGIN, startMockCaster} from './mockCaster';
import {relayToLoopback} from './tcpRelay';

/** The reply to `GET /gnss`. */
export interface GnssServerInfo {
  casterPort: number;
  user: string;
  password: string;
  ggaTimestamps: number[];
  wifiReceiverPort: number;
}

/** Starts the mock caster and a Wi-Fi receiver that stands at the default position. */
export async function startGnssServers() {
  const caster = await startMockCaster();
  const wifiReceiver = await listenOnLoopback(socket =>
    writePeriodically(socket.resume(), 1000, () =>
      createEpochText({
        ...DEFAULT_POSITION,
        timestamp: Date.now(),
        quality: 'fixed',
      }),
    ),
  );
  return {
    handleRequest(_request: IncomingMessage, response: ServerResponse): void {
      const info: GnssServerInfo = {
        ...CASTER_LOGIN,
        casterPort: caster.port,
        ggaTimestamps: caster.receivedGgas.map(({timestamp}) => timestamp),
        wifiReceiverPort: wifiReceiver.port,
      };
      response
        .writeHead(200, {'Content-Type': 'application/json'})
        .end(JSON.stringify(info));
    },
    handleUpgrade: relayToLoopback,
  };
}
