import {once} from 'node:events';
import {connect} from 'node:net';

import type {TcpService} from '@/services/TcpService';

export function createNodeTcp(): TcpService {
  return {
    async connect({host, port}, listener) {
      const socket = connect({host, port, noDelay: true});
      await once(socket, 'connect');
      socket.on('data', listener.onData);
      socket.on('error', listener.onClose);
      socket.on('close', listener.onClose);
      return {
        close: () => socket.destroy(),
        write: bytes =>
          new Promise((resolve, reject) =>
            socket.write(bytes, error => (error ? reject(error) : resolve())),
          ),
      };
    },
  };
}
