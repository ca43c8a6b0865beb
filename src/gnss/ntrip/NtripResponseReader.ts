import {Buffer} from 'buffer';

import {LinkError} from '../link/LinkError';

const LINE_FEED = 0x0a;
const MAX_LINE_LENGTH = 8192;
const STATUS_PATTERN = /^(ICY|SOURCETABLE|HTTP\/1\.[01]) +(\d{3})/;
/** Matches a header line, a blank line, and every beginning of either. */
const HEADER_PREFIX_PATTERN = /^([\w-]{0,40}|[\w-]{1,40}:[ -~]*\r?\n?|\r?\n?)$/;

export type ResponseKind = 'stream' | 'sourcetable';

type State =
  | 'status'
  | 'headers'
  | 'optionalHeaders'
  | 'body'
  | 'chunkSize'
  | 'chunkData'
  | 'chunkEnd'
  | 'finished';

interface ResponseListener {
  /** Called once, before any body bytes. */
  onAccepted(kind: ResponseKind): void;
  onBody(bytes: Uint8Array): void;
}

/** Reads a caster's reply in NTRIP 1 (`ICY`, `SOURCETABLE`) or HTTP form, with a plain or chunked body. */
export class NtripResponseReader {
  private state: State = 'status';
  private kind: ResponseKind = 'stream';
  private isChunked = false;
  private line = '';
  private remainingChunkByteCount = 0;

  constructor(private readonly listener: ResponseListener) {}

  /** Throws a `LinkError` when the caster refuses or the reply is malformed. */
  write(bytes: Uint8Array): void {
    let index = 0;
    while (index < bytes.length && this.state !== 'finished') {
      if (this.state === 'body') {
        this.listener.onBody(bytes.subarray(index));
        return;
      }
      if (this.state === 'chunkData') {
        index += this.readChunkData(bytes.subarray(index));
      } else {
        this.readLineByte(bytes[index++]);
      }
    }
  }

  private readChunkData(bytes: Uint8Array): number {
    const data = bytes.subarray(0, this.remainingChunkByteCount);
    this.remainingChunkByteCount -= data.length;
    if (this.remainingChunkByteCount === 0) {
      this.state = 'chunkEnd';
    }
    this.listener.onBody(data);
    return data.length;
  }

  private readLineByte(byte: number): void {
    this.line += String.fromCharCode(byte);
    // After ICY, most casters start the stream at once, and some send headers or a blank line first.
    if (
      this.state === 'optionalHeaders' &&
      !HEADER_PREFIX_PATTERN.test(this.line)
    ) {
      this.state = 'body';
      this.listener.onBody(Buffer.from(this.line, 'latin1'));
    } else if (byte === LINE_FEED) {
      const line = this.line.trim();
      this.line = '';
      this.handleLine(line);
    } else if (this.line.length > MAX_LINE_LENGTH) {
      throw new LinkError('invalidResponse');
    }
  }

  private handleLine(line: string): void {
    switch (this.state) {
      case 'status':
        return this.handleStatusLine(line);
      case 'headers':
        return this.handleHeaderLine(line);
      case 'optionalHeaders':
        this.state = line === '' ? 'body' : 'optionalHeaders';
        return;
      case 'chunkSize':
        return this.handleChunkSizeLine(line);
      default:
        if (line !== '') {
          throw new LinkError('invalidResponse');
        }
        this.state = 'chunkSize';
    }
  }

  /** A refusal is acted on here, because its blank line may never come. */
  private handleStatusLine(line: string): void {
    const [, protocol, status] = STATUS_PATTERN.exec(line) ?? [];
    if (status === '401' || status === '403' || /bad password/i.test(line)) {
      throw new LinkError('unauthorized');
    }
    if (status === '404') {
      throw new LinkError('unknownMountpoint');
    }
    if (status !== '200') {
      throw new LinkError(status ? 'refused' : 'invalidResponse');
    }
    if (protocol === 'ICY') {
      this.state = 'optionalHeaders';
      this.listener.onAccepted('stream');
    } else {
      this.state = 'headers';
      this.kind = protocol === 'SOURCETABLE' ? 'sourcetable' : 'stream';
    }
  }

  private handleHeaderLine(line: string): void {
    if (line === '') {
      this.state = this.isChunked ? 'chunkSize' : 'body';
      this.listener.onAccepted(this.kind);
    } else if (/^transfer-encoding:.*chunked/i.test(line)) {
      this.isChunked = true;
    } else if (/^content-type:\s*gnss\/sourcetable/i.test(line)) {
      this.kind = 'sourcetable';
    } else if (
      this.kind === 'stream' &&
      /^content-type:\s*text\/html/i.test(line)
    ) {
      // A web page, such as a Wi-Fi login, must not reach the receiver.
      throw new LinkError('invalidResponse');
    }
  }

  private handleChunkSizeLine(line: string): void {
    if (!/^[0-9a-f]{1,8}\s*(;|$)/i.test(line)) {
      throw new LinkError('invalidResponse');
    }
    this.remainingChunkByteCount = parseInt(line, 16);
    this.state = this.remainingChunkByteCount > 0 ? 'chunkData' : 'finished';
  }
}
