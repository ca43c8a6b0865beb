import type {FileService} from '@/services/FileService';

const CHUNK_BYTE_COUNT = 256_000;
const MAX_WRITE_BYTE_COUNT = 2 * CHUNK_BYTE_COUNT;

const textEncoder = new TextEncoder();

export function encodeUtf8(text: string): Uint8Array {
  return textEncoder.encode(text);
}

/** A new file that is written from start to end, in chunks that are short to pass to the native side. */
export class OutputFile {
  private chunks: Uint8Array[] = [];
  private pendingByteCount = 0;
  private writtenByteCount = 0;

  constructor(
    private readonly files: FileService,
    private readonly path: string,
  ) {}

  async write(content: string | Uint8Array): Promise<void> {
    const bytes = typeof content === 'string' ? encodeUtf8(content) : content;
    this.chunks.push(bytes);
    this.pendingByteCount += bytes.length;
    if (this.pendingByteCount >= CHUNK_BYTE_COUNT) {
      await this.flush();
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
    const bytes = new Uint8Array(this.pendingByteCount);
    let offset = 0;
    for (const chunk of this.chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    this.chunks = [];
    this.pendingByteCount = 0;
    if (this.writtenByteCount === 0) {
      await this.files.writeFile(this.path, new Uint8Array(0));
    }
    // One long track can exceed a chunk many times over.
    for (let start = 0; start < bytes.length; start += MAX_WRITE_BYTE_COUNT) {
      await this.files.appendFile(
        this.path,
        bytes.subarray(start, start + MAX_WRITE_BYTE_COUNT),
      );
    }
    this.writtenByteCount += bytes.length;
  }
}
