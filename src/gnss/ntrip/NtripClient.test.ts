import type {TcpService} from '@/services/TcpService';

import {createNodeTcp} from '../../../dev/node/nodeTcp';
import {
  CORRECTION_BYTES,
  startMockCaster,
} from '../../../dev/server/gnss/mockCaster';
import {addCleanup} from '../../../dev/testing/cleanup';
import {ManualClock} from '../../../dev/testing/ManualClock';
import {
  createProfileFields,
  startNtripClient,
} from '../../../dev/testing/startNtripClient';
import {waitUntil} from '../../../dev/testing/waitUntil';
import type {NtripProfileFields} from './storeProfile';

const GGA = '$GPGGA,123519,4807.038,N,01131.000,E,1,08,0.9,545.4,M,46.9,M,,*47';

async function startSession(fields: Partial<NtripProfileFields> = {}) {
  const caster = await startMockCaster();
  addCleanup(caster.close);
  const clock = new ManualClock();
  const startTimestamp = clock.now();
  const ggaTimesS: number[] = [];
  const tcp: TcpService = {
    async connect(address, listener) {
      const link = await createNodeTcp().connect(address, listener);
      const write = (bytes: Uint8Array) => {
        if (String(bytes).startsWith('$')) {
          ggaTimesS.push((clock.now() - startTimestamp) / 1000);
        }
        return link.write(bytes);
      };
      return {...link, write};
    },
  };
  const session = startNtripClient(
    tcp,
    clock,
    createProfileFields({port: caster.port, ...fields}),
  );
  addCleanup(() => session.client.stop());
  const waitForRetryDelayMs = async () => {
    await waitUntil(() => session.getStatus().phase === 'waiting');
    const status = session.getStatus();
    return status.phase === 'waiting' ? status.retryTimestamp - clock.now() : 0;
  };
  const waitForCorrections = () =>
    waitUntil(() => session.getCorrections().length >= CORRECTION_BYTES.length);
  return {
    ...session,
    caster,
    clock,
    ggaTimesS,
    waitForRetryDelayMs,
    waitForCorrections,
  };
}

describe('corrections', () => {
  it('arrive byte for byte', async () => {
    const {getCorrections, waitForCorrections} = await startSession();
    await waitForCorrections();
    expect(getCorrections().subarray(0, CORRECTION_BYTES.length)).toEqual(
      CORRECTION_BYTES,
    );
  });

  it('have a data rate over the last 5 s', async () => {
    const {client, getCorrections, waitForCorrections} = await startSession();
    await waitForCorrections();
    expect(client.getTraffic().bytesPerSecond).toBe(
      getCorrections().length / 5,
    );
  });
});

describe('GGA uplink', () => {
  it('reaches the caster on connecting', async () => {
    const {client, caster} = await startSession();
    client.updateGga(GGA);
    await waitUntil(() => caster.receivedGgas.length > 0);
    expect(caster.receivedGgas[0].sentence).toBe(GGA);
  });

  it('repeats every 10 s', async () => {
    const {client, clock, ggaTimesS, waitForCorrections} = await startSession();
    await waitForCorrections();
    for (let second = 0; second < 19; second++) {
      client.updateGga(GGA);
      clock.advance(1000);
    }
    expect(ggaTimesS).toEqual([0, 10]);
  });

  it('repeats every 10 s while timers are paused', async () => {
    const {client, clock, ggaTimesS, waitForCorrections} = await startSession();
    await waitForCorrections();
    for (let second = 0; second <= 30; second++) {
      client.updateGga(GGA);
      clock.advanceWithoutTimers(1000);
    }
    expect(ggaTimesS).toEqual([0, 10, 20, 30]);
  });

  it('sends no position when it is off', async () => {
    const session = await startSession({sendGga: false});
    await session.waitForCorrections();
    session.client.updateGga(GGA);
    session.clock.advance(15_000);
    expect(session.ggaTimesS).toEqual([]);
  });
});

describe('retries', () => {
  it('wait 2, 4, 8 … 60 s after refusals', async () => {
    const {clock, waitForRetryDelayMs} = await startSession({
      password: 'wrong',
    });
    const delaysS: number[] = [];
    while (delaysS.length < 7) {
      const delayMs = await waitForRetryDelayMs();
      delaysS.push(delayMs / 1000);
      clock.advance(delayMs);
    }
    expect(delaysS).toEqual([2, 4, 8, 16, 32, 60, 60]);
  });

  it.each([
    [{password: 'wrong'}, 'unauthorized'],
    [{mountpoint: 'MISSING'}, 'unknownMountpoint'],
  ])('give the cause for %j as %s', async (fields, failure) => {
    const {getStatus, waitForRetryDelayMs} = await startSession(fields);
    await waitForRetryDelayMs();
    expect(getStatus()).toMatchObject({failure});
  });

  it('follow a stream that has stalled for 20 s', async () => {
    const {clock, getStatus, waitForCorrections} = await startSession();
    await waitForCorrections();
    clock.advance(20_000);
    expect(getStatus()).toMatchObject({phase: 'waiting', failure: 'stalled'});
  });

  it('start again from 2 s after a stream that delivered data', async () => {
    const session = await startSession();
    const delaysMs: number[] = [];
    while (delaysMs.length < 2) {
      const byteCount = session.getCorrections().length;
      await waitUntil(() => session.getCorrections().length > byteCount);
      session.caster.sockets.forEach(socket => socket.destroy());
      delaysMs.push(await session.waitForRetryDelayMs());
      session.client.retryNow();
    }
    expect(delaysMs).toEqual([2000, 2000]);
  });

  it('close the old stream before opening the next', async () => {
    const {caster, clock, getStatus, waitForCorrections} = await startSession();
    await waitForCorrections();
    const [firstSocket] = caster.sockets;
    clock.advance(22_000);
    await waitUntil(
      () => firstSocket.closed && getStatus().phase === 'connected',
    );
    expect(caster.sockets.size).toBe(1);
  });
});
