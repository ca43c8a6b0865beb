/** Runs the NTRIP client against RTKLIB's caster and prints a `SessionReport`. The caster binds every interface, so run this only in an empty network namespace. */
import {spawn} from 'node:child_process';
import {networkInterfaces} from 'node:os';

import {systemClock} from '@/gnss/Clock';
import {fetchMountpoints} from '@/gnss/ntrip/sourcetable';
import type {NtripProfileFields} from '@/gnss/ntrip/storeProfile';

import {createNodeTcp} from '../node/nodeTcp';
import {
  listenOnLoopback,
  writePeriodically,
} from '../server/gnss/listenOnLoopback';
import {CASTER_LOGIN, CORRECTION_BYTES} from '../server/gnss/mockCaster';
import {
  createProfileFields,
  startNtripClient,
} from '../testing/startNtripClient';
import {waitUntil} from '../testing/waitUntil';

const CASTER_PORT = 22101;
const MOUNTPOINT = 'TEST';

export interface SessionReport {
  mountpointNames: string[];
  correctionsBase64: string;
  uplinkText: string;
  wrongPasswordFailure: string;
  wrongMountpointFailure: string;
}

const tcp = createNodeTcp();

function startClient(fields: Partial<NtripProfileFields> = {}) {
  return startNtripClient(
    tcp,
    systemClock,
    createProfileFields({port: CASTER_PORT, mountpoint: MOUNTPOINT, ...fields}),
  );
}

async function readFailure(fields: Partial<NtripProfileFields>) {
  const {client, getStatus} = startClient(fields);
  await waitUntil(() => getStatus().phase === 'waiting');
  client.stop();
  const status = getStatus();
  return status.phase === 'waiting' ? status.failure : status.phase;
}

async function runSession(gga: string): Promise<SessionReport> {
  if (Object.keys(networkInterfaces()).join() !== 'lo') {
    throw new Error('The network namespace must have only the interface lo');
  }
  let uplinkText = '';
  const baseStation = await listenOnLoopback(socket => {
    socket.on('data', data => (uplinkText += data));
    writePeriodically(socket, 200, () => CORRECTION_BYTES);
  });
  const {user, password} = CASTER_LOGIN;
  const caster = spawn(
    'str2str',
    [
      ...['-in', `tcpcli://127.0.0.1:${baseStation.port}`, '-b', '1', '-out'],
      `ntripc://${user}:${password}@:${CASTER_PORT}/${MOUNTPOINT}:TEST;RTCM 3.2`,
    ],
    {stdio: 'ignore'},
  );
  const {client, getCorrections} = startClient();
  try {
    client.updateGga(gga);
    await waitUntil(
      () =>
        uplinkText.endsWith('\n') &&
        getCorrections().length >= 5 * CORRECTION_BYTES.length,
    );
    client.stop();
    const mountpoints = await fetchMountpoints(
      tcp,
      createProfileFields({port: CASTER_PORT}),
      new AbortController().signal,
    );
    return {
      mountpointNames: mountpoints.map(({name}) => name),
      correctionsBase64: getCorrections().toString('base64'),
      uplinkText,
      wrongPasswordFailure: await readFailure({password: 'wrong'}),
      wrongMountpointFailure: await readFailure({mountpoint: 'MISSING'}),
    };
  } finally {
    client.stop();
    caster.kill();
    await baseStation.close();
  }
}

void runSession(process.argv[2]).then(report =>
  console.log(JSON.stringify(report)),
);
