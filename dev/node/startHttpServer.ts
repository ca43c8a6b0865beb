import {once} from 'node:events';
import type {RequestListener} from 'node:http';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

export interface HttpServer {
  url: string;
  close(): void;
}

/** Listens on a free loopback port. */
export async function startHttpServer(
  handleRequest: RequestListener,
): Promise<HttpServer> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
