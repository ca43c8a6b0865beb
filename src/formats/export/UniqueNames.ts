import {truncateUtf8} from '../utf8Length';

interface UniqueNamesOptions {
  reservedNames?: string[];
  maxByteCount?: number;
  isCaseSensitive?: boolean;
}

/** Hands out names that differ from each other, by default also when letter case is ignored. */
export class UniqueNames {
  private readonly takenKeys: Set<string>;

  constructor(private readonly options: UniqueNamesOptions = {}) {
    this.takenKeys = new Set(
      options.reservedNames?.map(name => this.getKey(name)),
    );
  }

  /** Returns `name`, cut to the byte limit, with `_1`, `_2` and so on if it is taken. */
  claim(name: string): string {
    const {maxByteCount = Infinity} = this.options;
    let candidate = truncateUtf8(name, maxByteCount);
    for (let number = 1; this.takenKeys.has(this.getKey(candidate)); number++) {
      const suffix = `_${number}`;
      candidate = truncateUtf8(name, maxByteCount - suffix.length) + suffix;
    }
    this.takenKeys.add(this.getKey(candidate));
    return candidate;
  }

  private getKey(name: string): string {
    return this.options.isCaseSensitive ? name : name.toLowerCase();
  }
}
