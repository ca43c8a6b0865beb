import {UserError} from '@/models/UserError';

import {checkRecordSize} from '../import/limits';

const UNSAFE_NUMBER_HINT = /"\s*:\s*-?(\d{16,}\s*[,}]|NaN|Inf)/;
const STRING_OR_UNSAFE_NUMBER =
  /"(?:[^"\\]|\\.)*"|:\s*(-?(?:\d{16,}|NaN|Infinity))(?=\s*[,}])/g;

function replaceUnsafeNumber(match: string, numberText?: string): string {
  if (numberText === undefined || Number.isSafeInteger(Number(numberText))) {
    return match;
  }
  return Number.isFinite(Number(numberText)) ? `:"${numberText}"` : ':null';
}

/** An integer that `JSON.parse` would round becomes text, and the `NaN` that Python writes becomes null. */
function parseJson(text: string): unknown {
  return JSON.parse(
    UNSAFE_NUMBER_HINT.test(text)
      ? text.replace(STRING_OR_UNSAFE_NUMBER, replaceUnsafeNumber)
      : text,
  );
}

function findStringEnd(text: string, start: number): number {
  let end = text.indexOf('"', start + 1);
  while (end > 0 && isEscaped(text, end)) {
    end = text.indexOf('"', end + 1);
  }
  return end;
}

function isEscaped(text: string, index: number): boolean {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') {
    backslashCount++;
  }
  return backslashCount % 2 === 1;
}

/**
 * Cuts GeoJSON text that arrives in pieces into its features, so that the native `JSON.parse`
 * reads each one and a large collection is never in memory. It follows only strings and braces.
 */
export class FeatureSplitter {
  /** The scanned text of the open top-level object, with a 0 in place of each feature. */
  private rootText = '';
  private featureText = '';
  /** A string that continues in the next piece. */
  private openString = '';
  private depth = 0;
  private isInFeatures = false;
  private featureCount = 0;

  /** Returns the features and top-level objects that `piece` completes. */
  write(piece: string): unknown[] {
    checkRecordSize(
      this.rootText.length + this.featureText.length + this.openString.length,
    );
    // Scanning a long string, such as an embedded photo, again for each piece would take quadratic time.
    if (this.openString !== '' && !piece.includes('"')) {
      this.openString += piece;
      return [];
    }
    const text = this.openString + piece;
    const items: unknown[] = [];
    const token = /["{}]/g;
    let copiedIndex = 0;
    const copyUpTo = (index: number) => {
      this.appendText(text.slice(copiedIndex, index));
      copiedIndex = index;
    };
    let scannedIndex = text.length;
    while (token.test(text)) {
      const index = token.lastIndex - 1;
      if (text[index] === '"') {
        const end = findStringEnd(text, index);
        if (end < 0) {
          scannedIndex = index;
          break;
        }
        if (this.depth === 1) {
          this.isInFeatures = text.slice(index + 1, end) === 'features';
        }
        token.lastIndex = end + 1;
      } else if (text[index] === '{') {
        if (this.depth <= 1) {
          copyUpTo(index);
        }
        this.depth++;
      } else {
        if (this.depth <= 2) {
          copyUpTo(index + 1);
          this.closeObject(items);
        }
        this.depth--;
      }
    }
    copyUpTo(scannedIndex);
    this.openString = text.slice(scannedIndex);
    return items;
  }

  /** Throws if the text ended inside an object. */
  close(): void {
    if (this.depth !== 0 || this.openString !== '') {
      throw this.createSyntaxError();
    }
  }

  private appendText(text: string): void {
    if (this.depth > 1 && this.isInFeatures) {
      this.featureText += text;
    } else if (this.depth > 0) {
      this.rootText += text;
    }
  }

  private closeObject(items: unknown[]): void {
    try {
      if (this.depth <= 1) {
        items.push(parseJson(this.rootText));
        this.rootText = '';
        this.isInFeatures = false;
      } else if (this.isInFeatures) {
        items.push(parseJson(this.featureText));
        this.featureText = '';
        this.rootText += '0';
        this.featureCount++;
      }
    } catch (error) {
      throw this.createSyntaxError(error);
    }
  }

  private createSyntaxError(cause?: unknown): UserError {
    return new UserError(
      'importing:errors.jsonSyntax',
      {number: this.featureCount + 1},
      {cause},
    );
  }
}
