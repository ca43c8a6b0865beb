import {createReadStream} from 'node:fs';
import type {IncomingMessage, ServerResponse} from 'node:http';
import {join} from 'node:path';
import type {Duplex} from 'node:stream';

import {decode, encode} from '@msgpack/msgpack';
import type {WebSocket} from 'ws';
import {WebSocketServer} from 'ws';

import type {SqlConnection, SqlValue} from '@/services/SqliteService';

import {createStorageServices} from '../node/createStorageServices';
import {NodeStorage} from '../node/NodeStorage';
import type {StorageReply, StorageRequest} from './storageProtocol';

const PHONE_ID_PATTERN = /^[0-9a-f-]{36}$/;

type Methods = Record<string, (...parameters: never[]) => unknown>;

/** Serves one run of the app. Closing the socket is the equivalent of killing the app. */
function serveStorage(socket: WebSocket, storage: NodeStorage): void {
  const {files, sqlite, zip} = createStorageServices(storage);
  const connections = new Map<string, SqlConnection>();
  const getConnection = (path: string) => {
    const connection = connections.get(path);
    if (!connection) {
      throw new Error(`Database ${path} is not open`);
    }
    return connection;
  };
  const methods = {
    ...files,
    ...zip,
    getDirectories: () => [files.documentsDirectory, files.cacheDirectory],
    setDiskFull(isDiskFull: boolean) {
      storage.isDiskFull = isDiskFull;
    },
    async openDatabase(path: string) {
      connections.set(path, await sqlite.open(path));
    },
    executeSql: (path: string, statement: string, parameters: SqlValue[]) =>
      getConnection(path).execute(statement, parameters),
    async closeDatabase(path: string) {
      await getConnection(path).close();
      connections.delete(path);
    },
  } as unknown as Methods;

  socket.on('message', async (message: Buffer) => {
    const {requestId, method, parameters} = decode(message) as StorageRequest;
    const reply: StorageReply = {requestId};
    try {
      reply.result = await methods[method](...(parameters as never[]));
    } catch (error) {
      reply.errorMessage =
        error instanceof Error ? error.message : String(error);
    }
    socket.send(encode(reply));
  });
  socket.on('close', () =>
    connections.forEach(connection => connection.close()),
  );
}

/** Gives each browser profile its own phone storage under `dataDirectory`. */
export function createStorageServer(dataDirectory: string) {
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: 2 ** 30,
  });
  const openStorage = (request: IncomingMessage) => {
    const query = new URL(request.url ?? '/', 'http://localhost').searchParams;
    const phoneId = query.get('phone') ?? '';
    if (!PHONE_ID_PATTERN.test(phoneId)) {
      throw new Error(`phone must be a UUID, received ${phoneId}`);
    }
    return {storage: new NodeStorage(join(dataDirectory, phoneId)), query};
  };
  return {
    handleUpgrade(
      request: IncomingMessage,
      socket: Duplex,
      head: Buffer,
    ): void {
      webSocketServer.handleUpgrade(request, socket, head, webSocket =>
        serveStorage(webSocket, openStorage(request).storage),
      );
    },
    handleFileRequest(
      request: IncomingMessage,
      response: ServerResponse,
    ): void {
      const {storage, query} = openStorage(request);
      response.setHeader('Content-Type', 'application/octet-stream');
      createReadStream(storage.resolveReadable(query.get('path') ?? ''))
        .on('error', () => response.writeHead(404).end())
        .pipe(response);
    },
  };
}
