import type {Page} from '@playwright/test';

interface MapWork {
  reactCommitCount: number;
  /** SQL statements and file operations. */
  storageCallCount: number;
  /** Storage calls without a reply yet, whenever they were made. */
  pendingCallCount: number;
  /** For each canvas, in document order. */
  redrawCounts: number[];
}

declare global {
  interface Window {
    mapWork: MapWork;
  }
}

/** Counts from the next page load on. */
export async function installWorkCounters(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const work: MapWork = {
      reactCommitCount: 0,
      storageCallCount: 0,
      pendingCallCount: 0,
      redrawCounts: [],
    };
    Object.assign(window, {
      mapWork: work,
      // React reports each commit to its developer tools, in production builds too.
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: () => work.reactCommitCount++,
      },
    });
    WebSocket.prototype.send = new Proxy(WebSocket.prototype.send, {
      apply(send, socket: WebSocket, parameters) {
        if (socket.url.includes('/storage')) {
          work.storageCallCount++;
          work.pendingCallCount++;
          socket.addEventListener('message', countReply);
        }
        return Reflect.apply(send, socket, parameters);
      },
    });
    function countReply() {
      work.pendingCallCount--;
    }
    // Skia clears a canvas before it draws it.
    const {prototype} = WebGL2RenderingContext;
    prototype.clear = new Proxy(prototype.clear, {
      apply(clear, context, parameters) {
        const canvases = [...document.querySelectorAll('canvas')];
        work.redrawCounts[canvases.indexOf(context.canvas)]++;
        return Reflect.apply(clear, context, parameters);
      },
    });
  });
}

/** Returns the work that the page does during `action`. */
export async function countWork(
  page: Page,
  action: () => Promise<void>,
): Promise<MapWork> {
  await page.evaluate(() => {
    Object.assign(window.mapWork, {
      reactCommitCount: 0,
      storageCallCount: 0,
      redrawCounts: [...document.querySelectorAll('canvas')].map(() => 0),
    });
  });
  await action();
  return page.evaluate(() => window.mapWork);
}
