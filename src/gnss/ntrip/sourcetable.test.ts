import {createNodeTcp} from '../../../dev/node/nodeTcp';
import type {LoopbackServer} from '../../../dev/server/gnss/listenOnLoopback';
import {listenOnLoopback} from '../../../dev/server/gnss/listenOnLoopback';
import {startMockCaster} from '../../../dev/server/gnss/mockCaster';
import {addCleanup} from '../../../dev/testing/cleanup';
import {
  fetchMountpoints,
  parseSourcetable,
  sortByDistance,
} from './sourcetable';

function fetchFrom({port, close}: LoopbackServer) {
  addCleanup(close);
  return fetchMountpoints(
    createNodeTcp(),
    {host: '127.0.0.1', port, user: '', password: ''},
    new AbortController().signal,
  );
}

it('lists a caster’s mountpoints', async () => {
  expect(await fetchFrom(await startMockCaster())).toMatchObject([
    {name: 'PRAHA', position: [14.42, 50.08], requiresGga: false},
    {name: 'DRESDEN'},
    {name: 'VRS_MSM', requiresGga: true},
  ]);
});

it('fails on a table that is cut short', async () => {
  const server = await listenOnLoopback(socket =>
    socket.resume().end('SOURCETABLE 200 OK\r\n\r\nSTR;A;'),
  );
  await expect(fetchFrom(server)).rejects.toThrow('invalidResponse');
});

it('refuses a table of more than 2 MB', async () => {
  const server = await listenOnLoopback(socket =>
    socket.write(`SOURCETABLE 200 OK\r\n\r\n${'STR;A\r\n'.repeat(300_000)}`),
  );
  await expect(fetchFrom(server)).rejects.toThrow('invalidResponse');
});

it('sorts nearest first, with mountpoints that give no position last', () => {
  const mountpoints = parseSourcetable(
    [
      'STR;UNKNOWN;;;;;;;;0;0',
      'STR;FAR;;;;;;;;3;1',
      'STR;NEAR;;;;;;;;2;1',
    ].join('\r\n'),
  );
  expect(sortByDistance(mountpoints, [0, 0]).map(({name}) => name)).toEqual([
    'NEAR',
    'FAR',
    'UNKNOWN',
  ]);
});
