import type {IncomingMessage, ServerResponse} from 'node:http';

export function handleMapRequest(
  _request: IncomingMessage,
  response: ServerResponse,
): void {
  response.writeHead(404).end();
}
