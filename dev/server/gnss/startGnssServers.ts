import type {IncomingMessage, ServerResponse} from 'node:http';
import type {Duplex} from 'node:stream';

export async function startGnssServers() {
  return {
    handleRequest(_request: IncomingMessage, response: ServerResponse): void {
      response.writeHead(404).end();
    },
    handleUpgrade(
      _request: IncomingMessage,
      socket: Duplex,
      _head: Buffer,
    ): void {
      socket.destroy();
    },
  };
}
