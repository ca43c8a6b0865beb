const DOLLAR = 0x24;
const ASTERISK = 0x2a;
const FIRST_PRINTABLE = 0x20;
const LAST_PRINTABLE = 0x7e;
/** The standard allows 82 characters, which high-precision and proprietary sentences exceed. */
const MAX_SENTENCE_LENGTH = 1024;
const ADDRESS_PATTERN = /^\$[A-Z][A-Z0-9]{2}/;
const CHECKSUM_PATTERN = /^[0-9A-F]{2}$/i;

/** Adds `$` and the checksum to a sentence body such as `GPGGA,...`. */
export function formatSentence(body: string): string {
  let checksum = 0;
  for (let index = 0; index < body.length; index++) {
    checksum ^= body.charCodeAt(index);
  }
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}`;
}

export function getSentenceBody(sentence: string): string {
  return sentence.slice(1, -3);
}

/** Finds `$body*hh` sentences with a matching checksum in a byte stream that may also carry binary data. */
export class SentenceFramer {
  badChecksumCount = 0;
  /** The character codes of the unfinished sentence, from its `$`; empty between sentences. */
  private codes: number[] = [];
  private checksum = 0;
  /** The length at which the sentence is complete; known once its `*` has arrived. */
  private finalLength: number | null = null;

  constructor(private readonly onSentence: (sentence: string) => void) {}

  write(bytes: Uint8Array): void {
    for (let index = 0; index < bytes.length; index++) {
      const byte = bytes[index];
      if (byte === DOLLAR) {
        this.codes = [byte];
        this.checksum = 0;
        this.finalLength = null;
      } else if (this.codes.length > 0) {
        this.appendByte(byte);
      }
    }
  }

  private appendByte(byte: number): void {
    const length = this.codes.push(byte);
    if (
      byte < FIRST_PRINTABLE ||
      byte > LAST_PRINTABLE ||
      length > MAX_SENTENCE_LENGTH
    ) {
      this.codes = [];
    } else if (this.finalLength === null) {
      if (byte === ASTERISK) {
        this.finalLength = length + 2;
      } else {
        this.checksum ^= byte;
      }
    } else if (length === this.finalLength) {
      this.finishSentence();
    }
  }

  private finishSentence(): void {
    const sentence = String.fromCharCode(...this.codes);
    const checksumText = sentence.slice(-2);
    this.codes = [];
    if (
      !ADDRESS_PATTERN.test(sentence) ||
      !CHECKSUM_PATTERN.test(checksumText)
    ) {
      return;
    }
    if (parseInt(checksumText, 16) === this.checksum) {
      this.onSentence(sentence);
    } else {
      this.badChecksumCount++;
    }
  }
}
