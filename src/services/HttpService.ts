export interface HttpRequest {
  url: string;
  headers?: Record<string, string>;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** Names are lowercase. */
  headers: Record<string, string>;
  bytes: Uint8Array;
}

export class HttpError extends Error {
  constructor(readonly reason: 'timeout' | 'unreachable') {
    super(`HTTP request failed: ${reason}`);
    this.name = 'HttpError';
  }
}

export interface HttpService {
  /** Resolves for any status. Rejects with `HttpError`, or with `CancellationError` when `signal` aborts. */
  get(request: HttpRequest): Promise<HttpResponse>;
}
