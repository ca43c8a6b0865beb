import {execFileSync} from 'node:child_process';

import {CORRECTION_BYTES} from '../server/gnss/mockCaster';
import type {SessionReport} from './runStr2strSession';

const GGA = '$GPGGA,123519,4807.038,N,01131.000,E,1,08,0.9,545.4,M,46.9,M,,*47';

describe('against str2str', () => {
  let report: SessionReport;

  beforeAll(() => {
    const command = [
      ...['sh', '-c', 'ip link set lo up && exec "$@"', 'sh'],
      ...[process.execPath, '--import', 'tsx'],
      ...[require.resolve('./runStr2strSession'), GGA],
    ];
    report = JSON.parse(
      execFileSync('unshare', ['--map-root-user', '--net', ...command], {
        encoding: 'utf8',
        timeout: 90_000,
      }),
    );
  });

  it('receives RTCM byte for byte', () => {
    const expectedBytes = Buffer.concat(Array(5).fill(CORRECTION_BYTES));
    const bytes = Buffer.from(report.correctionsBase64, 'base64');
    expect(bytes.subarray(0, expectedBytes.length)).toEqual(expectedBytes);
  });

  it('sends GGA up to the base station', () => {
    expect(report.uplinkText).toBe(`${GGA}\r\n`);
  });

  it('reads the sourcetable', () => {
    expect(report.mountpointNames).toEqual(['TEST']);
  });

  it('recognises a wrong password', () => {
    expect(report.wrongPasswordFailure).toBe('unauthorized');
  });

  it('recognises a wrong mountpoint', () => {
    expect(report.wrongMountpointFailure).toBe('unknownMountpoint');
  });
});
