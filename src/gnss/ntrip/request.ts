import {Buffer} from 'buffer';

import {APP_VERSION} from '@/constants/app';
import {hostSchema} from '@/models/ntripProfile';
import type {TcpAddress} from '@/services/TcpService';

export interface CasterLogin extends TcpAddress {
  user: string;
  password: string;
}

/** An empty `mountpoint` requests the sourcetable. Typed text is percent-encoded or base64, so it adds no header. */
export function createNtripRequest(
  {host, port, user, password}: CasterLogin,
  mountpoint: string,
): Uint8Array {
  if (!hostSchema.safeParse(host).success) {
    throw new RangeError(
      `host must be a host name or an IP address, received ${JSON.stringify(host)}`,
    );
  }
  const credentials = Buffer.from(`${user}:${password}`).toString('base64');
  const lines = [
    `GET /${encodeURIComponent(mountpoint)} HTTP/1.0`,
    `Host: ${host.includes(':') ? `[${host}]` : host}:${port}`,
    `User-Agent: NTRIP Backsight/${APP_VERSION}`,
    'Accept: */*',
    ...(user || password ? [`Authorization: Basic ${credentials}`] : []),
  ];
  return Buffer.from(`${lines.join('\r\n')}\r\n\r\n`);
}
