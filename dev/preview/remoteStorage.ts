import {decode, encode} from '@msgpack/msgpack';
import {Skia} from '@shopify/react-native-skia';

import type {StorageContext} from '@/runtime/AppContext';

import type {StorageReply} from '../server/storageProtocol';
import {runOnSameThread} from '../standIns/runOnSameThread';
import type {Simulator} from '../standIns/Simulator';

type CallMethod = <Result>(
  method: string,
  ...parameters: unknown[]
) => Promise<Result>;

function getPhoneId(): string {
  const phoneId = localStorage.getItem('phoneId') ?? crypto.randomUUID();
  localStorage.setItem('phoneId', phoneId);
  return phoneId;
}

async function connectToServer(
  phoneId: string,
): Promise<{callMethod: CallMethod; disconnect(): void}> {
  const socket = new WebSocket(
    `ws://${location.host}/storage?phone=${phoneId}`,
  );
  socket.binaryType = 'arraybuffer';
  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onerror = () =>
      reject(new Error('The preview server is not reachable'));
  });
  const replyHandlers = new Map<number, (reply: StorageReply) => void>();
  let nextRequestId = 0;
  socket.onmessage = event => {
    const reply = decode(event.data) as StorageReply;
    replyHandlers.get(reply.requestId)?.(reply);
    replyHandlers.delete(reply.requestId);
  };
  const callMethod = <Result>(method: string, ...parameters: unknown[]) =>
    new Promise<Result>((resolve, reject) => {
      const requestId = nextRequestId++;
      replyHandlers.set(requestId, ({result, errorMessage}) =>
        errorMessage === undefined
          ? resolve(result as Result)
          : reject(new Error(errorMessage)),
      );
      socket.send(encode({requestId, method, parameters}));
    });
  return {callMethod, disconnect: () => socket.close()};
}

/** The preview's files and databases live in the dev server, in the stand-ins that the tests use. */
export async function connectRemoteStorage({phone}: Simulator): Promise<{
  storage: StorageContext['services'];
  disconnect(): void;
}> {
  const phoneId = getPhoneId();
  const {callMethod, disconnect} = await connectToServer(phoneId);
  const forwardMethod =
    (method: string) =>
    <Result>(...parameters: unknown[]) =>
      callMethod<Result>(method, ...parameters);
  const [documentsDirectory, cacheDirectory] =
    await callMethod<string[]>('getDirectories');
  const syncDiskFull = () => callMethod('setDiskFull', phone.get().isDiskFull);
  await syncDiskFull();
  phone.subscribe(syncDiskFull);
  const storage: StorageContext['services'] = {
    files: {
      documentsDirectory,
      cacheDirectory,
      getUri: path =>
        `${location.origin}/files?${new URLSearchParams({phone: phoneId, path})}`,
      exists: forwardMethod('exists'),
      getByteCount: forwardMethod('getByteCount'),
      listDirectory: forwardMethod('listDirectory'),
      makeDirectory: forwardMethod('makeDirectory'),
      readFile: forwardMethod('readFile'),
      readRange: forwardMethod('readRange'),
      writeFile: forwardMethod('writeFile'),
      appendFile: forwardMethod('appendFile'),
      writeRange: forwardMethod('writeRange'),
      copyFile: forwardMethod('copyFile'),
      move: forwardMethod('move'),
      remove: forwardMethod('remove'),
      computeSha256: forwardMethod('computeSha256'),
      getFreeByteCount: forwardMethod('getFreeByteCount'),
    },
    graphics: {loadSkia: async () => Skia, runInBackground: runOnSameThread},
    zip: {
      listEntries: forwardMethod('listEntries'),
      extract: forwardMethod('extract'),
      compress: forwardMethod('compress'),
    },
    sqlite: {
      async open(path) {
        await callMethod('openDatabase', path);
        return {
          execute: (statement, parameters = []) =>
            callMethod('executeSql', path, statement, parameters),
          close: () => callMethod('closeDatabase', path),
        };
      },
    },
  };
  return {storage, disconnect};
}
