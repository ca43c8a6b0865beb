import type {TcpService} from '@/services/TcpService';

import type {Simulator} from '../standIns/Simulator';

/** Relays bytes over a WebSocket. The development server connects it to loopback addresses only. */
export function createBrowserTcp({phone}: Simulator): TcpService {
  return {
    async connect({host, port}, listener) {
      if (phone.get().isOffline) {
        throw new Error('The simulated phone is offline');
      }
      const query = new URLSearchParams({host, port: String(port)});
      const socket = new WebSocket(`ws://${location.host}/tcp?${query}`);
      socket.binaryType = 'arraybuffer';
      socket.onmessage = ({data}) => listener.onData(new Uint8Array(data));
      await new Promise((resolve, reject) => {
        socket.onopen = resolve;
        socket.onerror = () =>
          reject(new Error(`The relay could not connect to ${host}:${port}`));
      });
      const unsubscribe = phone.subscribe(() => {
        if (phone.get().isOffline) {
          socket.close();
        }
      });
      socket.onclose = () => {
        unsubscribe();
        listener.onClose();
      };
      return {
        close: () => socket.close(),
        write: async bytes => socket.send(Uint8Array.from(bytes)),
      };
    },
  };
}
