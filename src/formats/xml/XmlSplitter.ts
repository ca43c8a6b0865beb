function getSectionTerminator(text: string, startIndex: number): string {
  if (text.startsWith('<![CDATA[', startIndex)) {
    return ']]>';
  }
  return text.startsWith('<!--', startIndex) ? '-->' : '>';
}

/** Returns the index of the last `<` that opens markup, which one inside a comment or CDATA does not. */
function findLastMarkupIndex(text: string): number {
  const lastIndex = text.lastIndexOf('<');
  let startIndex = text.indexOf('<!');
  while (startIndex >= 0) {
    const endIndex = text.indexOf(
      getSectionTerminator(text, startIndex),
      startIndex,
    );
    if (endIndex < 0 || endIndex > lastIndex) {
      return startIndex;
    }
    startIndex = text.indexOf('<!', endIndex);
  }
  return lastIndex;
}

/** Cuts XML that arrives in arbitrary pieces so that no tag, comment or CDATA section spans two of them. */
export class XmlSplitter {
  private restText = '';

  /** Returns the markup that `piece` completes, which may be none. */
  write(piece: string): string {
    this.restText += piece;
    // Searching a long list of coordinates again for each piece would take quadratic time.
    if (!piece.includes('<')) {
      return '';
    }
    const text = this.restText;
    const length = text.lastIndexOf('>', findLastMarkupIndex(text)) + 1;
    this.restText = text.slice(length);
    return text.slice(0, length);
  }

  /** Returns the text that `write` has held back. */
  close(): string {
    return this.restText;
  }
}
