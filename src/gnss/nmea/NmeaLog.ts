const CAPACITY = 10_000;

/** The most recent sentences, in a ring buffer. */
export class NmeaLog {
  private sentences: string[] = [];
  private totalCount = 0;

  add(sentence: string): void {
    this.sentences[this.totalCount++ % CAPACITY] = sentence;
  }

  clear(): void {
    this.sentences = [];
    this.totalCount = 0;
  }

  /** Oldest first. */
  listLatest(maxCount = CAPACITY): string[] {
    const count = Math.min(maxCount, this.sentences.length);
    return Array.from(
      {length: count},
      (_, index) =>
        this.sentences[(this.totalCount - count + index) % CAPACITY],
    );
  }
}
