import {Buffer} from 'buffer';
import TcpSocket from 'react-native-tcp-socket';

import type {ByteLink, LinkListener} from '@/services/ByteLink';
import type {TcpAddress, TcpService} from '@/services/TcpService';

const CONNECT_TIMEOUT_MS = 15_000;

function connectSocket(
  {host, port}: TcpAddress,
  listener: LinkListener,
): Promise<ByteLink> {
  return new Promise((resolve, reject) => {
    let isOpen = false;
    // The library never calls back a write that is pending when the socket closes.
    const pendingRejections = new Set<(error: Error) => void>();
    const rejectPendingWrites = (error: Error) => {
      pendingRejections.forEach(rejectWrite => rejectWrite(error));
      pendingRejections.clear();
    };
    const write = (bytes: Uint8Array) =>
      new Promise<void>((resolveWrite, rejectWrite) => {
        socket.write(Buffer.from(bytes), undefined, error => {
          pendingRejections.delete(rejectWrite);
          return error ? rejectWrite(error) : resolveWrite();
        });
        pendingRejections.add(rejectWrite);
      });
    const createClosedError = () =>
      new Error(`The socket to ${host}:${port} is closed`);
    const close = () => {
      rejectPendingWrites(createClosedError());
      socket.destroy();
    };
    const handleEnd = (error: Error) => {
      rejectPendingWrites(error);
      return isOpen ? listener.onClose() : reject(error);
    };
    const socket = TcpSocket.createConnection(
      {host, port, connectTimeout: CONNECT_TIMEOUT_MS},
      () => {
        isOpen = true;
        resolve({write, close});
      },
    );
    // Data is a string only after setEncoding, which would corrupt RTCM.
    socket.on('data', data => listener.onData(data as Buffer));
    socket.on('error', handleEnd);
    socket.on('close', () => handleEnd(createClosedError()));
  });
}

export function createTcpService(): TcpService {
  return {connect: connectSocket};
}
