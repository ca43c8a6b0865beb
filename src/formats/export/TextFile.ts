import type {TimeSlicer} from '@/models/task';
import type {VertexSequence} from '@/models/wkbView';
import {countVertices, sliceSequence} from '@/models/wkbView';

import type {OutputFile} from './OutputFile';
import {encodeUtf8} from './OutputFile';

const MAX_RUN_VERTEX_COUNT = 1000;
/** About this many characters are formatted between two checks of the time slice. */
const CHUNK_LENGTH = 128_000;

/** Formats consecutive vertices of a sequence. `startIndex` is that of the first in the sequence. */
type RunFormatter = (run: VertexSequence, startIndex: number) => string;

/**
 * Collects the text of a batch of features. Vertices are formatted only by `writePending`, a run
 * at a time, so that a line of any length never holds up the JavaScript thread.
 */
export class TextFile {
  private pieces: (string | (() => string))[] = [];

  constructor(
    private readonly file: OutputFile,
    private readonly slicer: TimeSlicer,
  ) {}

  append(text: string): void {
    this.pieces.push(text);
  }

  /** `separator` stands between the texts of two runs. */
  appendVertices(
    sequence: VertexSequence,
    formatRun: RunFormatter,
    separator = '',
  ): void {
    const vertexCount = countVertices(sequence);
    for (let start = 0; start < vertexCount; start += MAX_RUN_VERTEX_COUNT) {
      const run = sliceSequence(sequence, start, start + MAX_RUN_VERTEX_COUNT);
      this.pieces.push(
        () => (start > 0 ? separator : '') + formatRun(run, start),
      );
    }
  }

  async writePending(): Promise<void> {
    while (this.pieces.length > 0) {
      await this.file.write(encodeUtf8(this.takeChunk()));
      if (this.slicer.isSliceOver()) {
        await this.slicer.yieldToEventLoop();
      }
    }
  }

  /** Appends everything that was appended to `source`. */
  async writeFile(source: TextFile): Promise<void> {
    await this.writePending();
    await source.writePending();
    await this.file.writeFile(source.file);
  }

  /** Must be called after the last text. */
  async flush(): Promise<void> {
    await this.writePending();
    await this.file.flush();
  }

  private takeChunk(): string {
    const {pieces} = this;
    const texts: string[] = [];
    let length = 0;
    while (texts.length < pieces.length && length < CHUNK_LENGTH) {
      const piece = pieces[texts.length];
      const text = typeof piece === 'string' ? piece : piece();
      texts.push(text);
      length += text.length;
    }
    this.pieces = pieces.slice(texts.length);
    return texts.join('');
  }
}
