import {Buffer} from 'buffer';

import {detectImageFormat} from '@/models/imageFormat';
import {UserError} from '@/models/UserError';
import type {HttpResponse, HttpService} from '@/services/HttpService';
import {HttpError} from '@/services/HttpService';

import type {Credentials} from './credentials';
import {createAuthorizationHeaders} from './credentials';
import {getHost} from './urls';

const TILE_TIMEOUT_MS = 15_000;
const NO_CONTENT_STATUS = 204;
const MAX_EXCEPTION_BYTE_COUNT = 4096;
const MAX_EXCEPTION_LENGTH = 200;
const EXCEPTION_TEXT_PATTERN =
  /<(?:\w+:)?(?:ServiceException|ExceptionText)(?:\s[^>]*)?>\s*(?:<!\[CDATA\[)?([^<]*?)(?:\]\]>\s*)?</;

export interface ServerAccess {
  http: HttpService;
  credentials: Credentials | null;
  signal?: AbortSignal;
}

/** Resolves null when the server says that nothing is there. */
export type ImageRequester = (url: string) => Promise<Uint8Array | null>;

export class StatusError extends UserError {
  constructor(
    readonly status: number,
    /** From the `Retry-After` header. */
    readonly retryAfterMs: number | null,
    host: string,
  ) {
    super(
      status === 401 || status === 403
        ? 'baseMaps:errors.refused'
        : 'baseMaps:errors.status',
      {host, status},
    );
  }
}

export function isRefusal(error: unknown): boolean {
  return (
    error instanceof UserError && error.messageKey === 'baseMaps:errors.refused'
  );
}

/** The header holds seconds or an HTTP date. */
function parseRetryAfterMs(header = ''): number | null {
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? null : Math.max(0, delayMs);
}

/** OGC servers report errors as XML, often with status 200. */
export function throwIfServiceException(bytes: Uint8Array): void {
  const text = Buffer.from(
    bytes.subarray(0, MAX_EXCEPTION_BYTE_COUNT),
  ).toString();
  const reason = EXCEPTION_TEXT_PATTERN.exec(text)?.[1].trim();
  if (reason) {
    throw new UserError('baseMaps:errors.exception', {
      reason: reason.slice(0, MAX_EXCEPTION_LENGTH),
    });
  }
}

/** Rejects with a `UserError` for anything but a 2xx reply. */
export async function sendRequest(
  {http, credentials, signal}: ServerAccess,
  url: string,
  timeoutMs: number,
): Promise<HttpResponse> {
  const headers = createAuthorizationHeaders(credentials, url);
  const response = await http
    .get({url, headers, timeoutMs, signal})
    .catch((error: unknown) => {
      throw error instanceof HttpError
        ? new UserError(`baseMaps:errors.${error.reason}`, {host: getHost(url)})
        : error;
    });
  if (response.status < 200 || response.status >= 300) {
    throw new StatusError(
      response.status,
      parseRetryAfterMs(response.headers['retry-after']),
      getHost(url),
    );
  }
  return response;
}

export async function requestImage(
  access: ServerAccess,
  url: string,
): Promise<Uint8Array | null> {
  const {status, bytes} = await sendRequest(access, url, TILE_TIMEOUT_MS);
  if (status === NO_CONTENT_STATUS) {
    return null;
  }
  if (!detectImageFormat(bytes)) {
    throwIfServiceException(bytes);
    throw new UserError('baseMaps:errors.notAnImage', {host: getHost(url)});
  }
  return bytes;
}
