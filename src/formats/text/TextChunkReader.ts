import {Buffer} from 'buffer';

import type {FileService} from '@/services/FileService';

import type {InputFile} from '../import/InputFiles';
import {
  createStreamDecoder,
  decodeText,
  detectUnicodeEncoding,
  hasDecodingErrors,
  UTF_8,
  wrapInBuffer,
} from './encodings';
import {UndecodableTextError} from './UndecodableTextError';

const CHUNK_BYTE_COUNT = 32_768;
// Each read is a round trip to native code.
const READ_BYTE_COUNT = 8 * CHUNK_BYTE_COUNT;
const HEAD_BYTE_COUNT = 8192;
const MAX_CHARACTER_BYTE_COUNT = 4;

export interface FileHead {
  /** Decoded leniently: only its ASCII characters are reliable. */
  text: string;
  bytes: Uint8Array;
  unicodeEncoding: string | null;
}

export async function readFileHead(
  files: FileService,
  file: InputFile,
): Promise<FileHead> {
  const bytes = await files.readRange(file.path, 0, HEAD_BYTE_COUNT);
  const unicodeEncoding = detectUnicodeEncoding(bytes);
  const text = decodeText(bytes, unicodeEncoding ?? UTF_8);
  return {text, bytes, unicodeEncoding};
}

/** Reads a text file in pieces that are each small enough to parse within one time slice. */
export class TextChunkReader {
  private readonly decode;
  private offset = 0;
  private unreadBytes: Uint8Array = new Uint8Array(0);
  private previousTail: Uint8Array = new Uint8Array(0);

  constructor(
    private readonly files: FileService,
    private readonly file: InputFile,
    private readonly encoding: string,
  ) {
    this.decode = createStreamDecoder(encoding);
  }

  get isAtEnd(): boolean {
    return this.offset >= this.file.byteCount;
  }

  get fraction(): number {
    return this.isAtEnd ? 1 : this.offset / this.file.byteCount;
  }

  /** Throws `UndecodableTextError` rather than return garbled text. */
  async readChunk(): Promise<string> {
    const {files, file, encoding} = this;
    if (this.unreadBytes.length === 0) {
      this.unreadBytes = await files.readRange(
        file.path,
        this.offset,
        READ_BYTE_COUNT,
      );
    }
    const bytes = this.unreadBytes.subarray(0, CHUNK_BYTE_COUNT);
    this.unreadBytes = this.unreadBytes.subarray(CHUNK_BYTE_COUNT);
    this.offset += CHUNK_BYTE_COUNT;
    const text = this.decode(bytes, this.isAtEnd);
    const sourceBytes = Buffer.concat(
      [this.previousTail, bytes].map(wrapInBuffer),
    );
    if (hasDecodingErrors(text, sourceBytes, encoding)) {
      throw new UndecodableTextError(file.path, encoding, bytes);
    }
    this.previousTail = bytes.slice(-MAX_CHARACTER_BYTE_COUNT);
    return text;
  }
}
