import type {FileService} from '@/services/FileService';

const CHUNK_BYTE_COUNT = 1_000_000;
const MAX_WRITE_BYTE_COUNT = 2 * CHUNK_BYTE_COUNT;

const textEncoder = new TextEncoder();

export function encodeUtf8(text: string): Uint8Array {
  return textEncoder.encode(text);
}

function concatenateChunks(
  chunks: Uint8Array[],
  byteCount: number,
): Uint8Array {
  if (chunks.length === 1) {
    return chunks[0];
  }
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * A new file that is written from start to end, in chunks that are short to pass to the native side.
 * The caller prepares the next chunk while one is written, so a failure rejects a later call.
 */
export class OutputFile {
  private chunks: Uint8Array[] = [];
  private pendingByteCount = 0;
  private writtenByteCount = 0;
  private lastWrite: Promise<void> = Promise.resolve();
  /** Resolves when no write is running any more, also after a failure. */
  idle: Promise<unknown> = this.lastWrite;

  constructor(
    private readonly files: FileService,
    private readonly path: string,
  ) {}

  async write(bytes: Uint8Array): Promise<void> {
    this.chunks.push(bytes);
    this.pendingByteCount += bytes.length;
    if (this.pendingByteCount >= CHUNK_BYTE_COUNT) {
      await this.startWrite();
    }
  }

  /** Appends everything that was written to `source`. */
  async writeFile(source: OutputFile): Promise<void> {
    await source.flush();
    for (
      let offset = 0;
      offset < source.writtenByteCount;
      offset += CHUNK_BYTE_COUNT
    ) {
      await this.write(
        await this.files.readRange(source.path, offset, CHUNK_BYTE_COUNT),
      );
    }
  }

  /** Replaces the start of the file, for a header whose totals are known only at the end. */
  async overwriteHeader(header: Uint8Array): Promise<void> {
    await this.flush();
    await this.files.writeRange(this.path, 0, header);
  }

  /** Must be called after the last write. */
  async flush(): Promise<void> {
    await this.startWrite();
    await this.lastWrite;
  }

  private async startWrite(): Promise<void> {
    const bytes = concatenateChunks(this.chunks, this.pendingByteCount);
    this.chunks = [];
    this.pendingByteCount = 0;
    // The record of one long line can exceed a chunk many times over.
    for (let start = 0; start < bytes.length; start += MAX_WRITE_BYTE_COUNT) {
      const part = bytes.subarray(start, start + MAX_WRITE_BYTE_COUNT);
      await this.lastWrite;
      this.lastWrite =
        this.writtenByteCount === 0
          ? this.files.writeFile(this.path, part)
          : this.files.appendFile(this.path, part);
      // Attaching a handler at once keeps a failure from being reported as an unhandled rejection.
      this.idle = Promise.allSettled([this.lastWrite]);
      this.writtenByteCount += part.length;
    }
  }
}
