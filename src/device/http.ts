import {APP_VERSION} from '@/constants/app';
import {CancellationError} from '@/models/task';
import type {
  HttpRequest,
  HttpResponse,
  HttpService,
} from '@/services/HttpService';
import {HttpError} from '@/services/HttpService';

function parseHeaders(text: string | null): Record<string, string> {
  const matches = [...(text ?? '').matchAll(/^([^:\r\n]+):[ \t]*(.*)$/gm)];
  return Object.fromEntries(
    matches.map(([, name, value]) => [name.toLowerCase(), value]),
  );
}

// React Native's fetch decodes a binary body through a Blob and a data URL; XMLHttpRequest does not.
function sendGetRequest({
  url,
  headers,
  timeoutMs,
  signal,
}: HttpRequest): Promise<HttpResponse> {
  const request = new XMLHttpRequest();
  const abortRequest = () => request.abort();
  return new Promise<HttpResponse>((resolve, reject) => {
    if (signal?.aborted) {
      throw new CancellationError();
    }
    request.open('GET', url);
    request.responseType = 'arraybuffer';
    request.timeout = timeoutMs;
    Object.entries({
      'User-Agent': `Backsight/${APP_VERSION}`,
      ...headers,
    }).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.onload = () =>
      resolve({
        status: request.status,
        headers: parseHeaders(request.getAllResponseHeaders()),
        bytes: new Uint8Array(request.response ?? []),
      });
    request.onerror = () => reject(new HttpError('unreachable'));
    request.ontimeout = () => reject(new HttpError('timeout'));
    request.onabort = () => reject(new CancellationError());
    signal?.addEventListener('abort', abortRequest);
    request.send();
  }).finally(() => signal?.removeEventListener('abort', abortRequest));
}

export function createHttpService(): HttpService {
  return {get: sendGetRequest};
}
