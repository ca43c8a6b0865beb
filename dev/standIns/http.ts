import {throwIfCancelled} from '@/models/task';
import type {HttpService} from '@/services/HttpService';
import {HttpError} from '@/services/HttpService';

import type {Simulator} from './Simulator';

export function createHttpStandIn({phone}: Simulator): HttpService {
  return {
    async get({url, headers, timeoutMs, signal}) {
      if (phone.get().isOffline) {
        throw new HttpError('unreachable');
      }
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      try {
        const response = await fetch(url, {
          headers,
          cache: 'no-store',
          signal: signal
            ? AbortSignal.any([signal, timeoutSignal])
            : timeoutSignal,
        });
        return {
          status: response.status,
          headers: Object.fromEntries(response.headers),
          bytes: new Uint8Array(await response.arrayBuffer()),
        };
      } catch {
        throwIfCancelled(signal);
        throw new HttpError(timeoutSignal.aborted ? 'timeout' : 'unreachable');
      }
    },
  };
}
