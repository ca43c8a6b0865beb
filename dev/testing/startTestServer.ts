import type {IncomingMessage, ServerResponse} from 'node:http';

import {startHttpServer} from '../node/startHttpServer';
import {addCleanup} from './cleanup';

type RequestHandler = (
  request: IncomingMessage,
  response: ServerResponse,
) => unknown;

export interface TestServer {
  url: string;
  requests: IncomingMessage[];
  /** Replace it to change how the server answers. */
  handleRequest: RequestHandler;
}

/** Listens on loopback until the test ends. */
export async function startTestServer(
  handleRequest: RequestHandler,
): Promise<TestServer> {
  const testServer: TestServer = {url: '', requests: [], handleRequest};
  const {url, close} = await startHttpServer((request, response) => {
    testServer.requests.push(request);
    testServer.handleRequest(request, response);
  });
  addCleanup(close);
  testServer.url = url;
  return testServer;
}
