const TAG_START = '<';
const MAX_TERMINATOR_LENGTH = 3;

interface LastMarkup {
  startIndex: number;
  /** Nothing more can be complete before this text arrives. */
  awaitedText: string;
}

function getSectionTerminator(text: string, startIndex: number): string {
  if (text.startsWith('<![CDATA[', startIndex)) {
    return ']]>';
  }
  return text.startsWith('<!--', startIndex) ? '-->' : '>';
}

/** Finds the last `<` that opens markup, which one inside a comment or CDATA does not. */
function findLastMarkup(text: string): LastMarkup {
  const lastIndex = text.lastIndexOf(TAG_START);
  let startIndex = text.indexOf('<!');
  while (startIndex >= 0) {
    const terminator = getSectionTerminator(text, startIndex);
    const endIndex = text.indexOf(terminator, startIndex);
    if (endIndex < 0 || endIndex > lastIndex) {
      return {startIndex, awaitedText: endIndex < 0 ? terminator : TAG_START};
    }
    startIndex = text.indexOf('<!', endIndex);
  }
  return {startIndex: lastIndex, awaitedText: TAG_START};
}

/** Cuts XML that arrives in arbitrary pieces so that no tag, comment or CDATA section spans two of them. */
export class XmlSplitter {
  private restText = '';
  private awaitedText = TAG_START;
  /** The last characters, in which a terminator may have begun. */
  private tail = '';

  /** Returns the markup that `piece` completes, which may be none. */
  write(piece: string): string {
    const newText = this.tail + piece;
    this.tail = newText.slice(1 - MAX_TERMINATOR_LENGTH);
    this.restText += piece;
    // Searching a long description or list of coordinates again for each piece would take quadratic time.
    if (!newText.includes(this.awaitedText)) {
      return '';
    }
    const text = this.restText;
    const {startIndex, awaitedText} = findLastMarkup(text);
    const length = text.lastIndexOf('>', startIndex) + 1;
    this.awaitedText = awaitedText;
    this.restText = text.slice(length);
    return text.slice(0, length);
  }

  /** Returns the text that `write` has held back. */
  close(): string {
    return this.restText;
  }
}
