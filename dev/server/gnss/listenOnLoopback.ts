import {once} from 'node:events';
import type {AddressInfo, Socket} from 'node:net';
import {createServer} from 'node:net';

export interface LoopbackServer {
  port: number;
  sockets: Set<Socket>;
  close(): Promise<void>;
}

/** A TCP server on a free loopback port. */
export async function listenOnLoopback(
  onConnection: (socket: Socket) => void,
): Promise<LoopbackServer> {
  const sockets = new Set<Socket>();
  const server = createServer({noDelay: true}, socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    onConnection(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    sockets,
    async close() {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}

export function writePeriodically(
  socket: Socket,
  intervalMs: number,
  createData: () => Uint8Array | string,
): void {
  const writeData = () => socket.write(createData());
  const timer = setInterval(writeData, intervalMs);
  socket.on('close', () => clearInterval(timer));
  writeData();
}
