import type {IncomingMessage} from 'node:http';
import {connect} from 'node:net';
import type {Duplex} from 'node:stream';

import {createWebSocketStream, WebSocketServer} from 'ws';

import {portSchema} from '@/models/ntripProfile';

const LOOPBACK_ADDRESS = '127.0.0.1';
const webSocketServer = new WebSocketServer({noServer: true});

/** Joins a WebSocket to the TCP port that its query names. It refuses every host but loopback. */
export function relayToLoopback(
  request: IncomingMessage,
  socket: Duplex,
  head: Buffer,
): void {
  const query = new URL(request.url ?? '', `http://${LOOPBACK_ADDRESS}`)
    .searchParams;
  const port = portSchema.safeParse(Number(query.get('port'))).data;
  const host = query.get('host');
  if (!port || (host !== LOOPBACK_ADDRESS && host !== 'localhost')) {
    socket.destroy();
    return;
  }
  const target = connect({host: LOOPBACK_ADDRESS, port, noDelay: true}, () =>
    webSocketServer.handleUpgrade(request, socket, head, webSocket => {
      const stream = createWebSocketStream(webSocket);
      stream.on('error', () => target.destroy());
      stream.pipe(target).pipe(stream);
    }),
  );
  target.on('error', () => socket.destroy());
  socket.on('error', () => target.destroy());
  socket.on('close', () => target.destroy());
}
