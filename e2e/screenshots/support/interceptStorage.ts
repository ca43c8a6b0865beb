import {decode, encode} from '@msgpack/msgpack';
import type {Page} from '@playwright/test';

import type {
  StorageReply,
  StorageRequest,
} from '../../../dev/server/storageProtocol';
import {openApp} from '../../support/app';

interface StorageInterceptor {
  /** Delays the calls whose method or SQL matches, which keeps a loading or progress state on screen. */
  hold(pattern: RegExp): void;
  /** Answers the matching calls with an error. */
  fail(pattern: RegExp): void;
  /** Sends the delayed calls, and stops intercepting. */
  release(): void;
}

/** Reloads the preview, and stands between it and its files and databases. */
export async function interceptStorage(
  page: Page,
): Promise<StorageInterceptor> {
  let rule: {pattern: RegExp; action: 'hold' | 'fail'} | null = null;
  const heldCalls: (() => void)[] = [];
  await page.routeWebSocket(/\/storage\?/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(message => {
      const {requestId, method, parameters} = decode(
        message as Buffer,
      ) as StorageRequest;
      const text = method === 'executeSql' ? String(parameters[1]) : method;
      if (!rule?.pattern.test(text)) {
        server.send(message);
      } else if (rule.action === 'hold') {
        heldCalls.push(() => server.send(message));
      } else {
        const reply: StorageReply = {requestId, errorMessage: 'disk I/O error'};
        socket.send(Buffer.from(encode(reply)));
      }
    });
  });
  await openApp(page);
  return {
    hold(pattern) {
      rule = {pattern, action: 'hold'};
    },
    fail(pattern) {
      rule = {pattern, action: 'fail'};
    },
    release() {
      rule = null;
      heldCalls.splice(0).forEach(sendCall => sendCall());
    },
  };
}
