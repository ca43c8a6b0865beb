import {Buffer} from 'buffer';
import iconv from 'iconv-lite';

export const UTF_8 = 'utf-8';
export const LATIN_1 = 'iso-8859-1';
export const REPLACEMENT_CHARACTER = '\ufffd';
export const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

const BYTES_PER_CALL = 8192;
const SAMPLE_BYTE_COUNT = 48;

const utf8Decoder = new TextDecoder();

/** The encodings that the preview offers, with the key of the script or region that uses each. */
export const ENCODING_SCRIPTS = {
  [UTF_8]: 'unicode',
  'windows-1252': 'western',
  'windows-1250': 'central',
  'windows-1251': 'cyrillic',
  'windows-1253': 'greek',
  'windows-1254': 'turkish',
  'windows-1255': 'hebrew',
  'windows-1256': 'arabic',
  'windows-1257': 'baltic',
  'windows-1258': 'vietnamese',
  'windows-874': 'thai',
  gbk: 'simplifiedChinese',
  big5: 'traditionalChinese',
  shift_jis: 'japanese',
  'euc-kr': 'korean',
  [LATIN_1]: 'western',
  'iso-8859-2': 'central',
  cp437: 'western',
  cp850: 'western',
  cp852: 'central',
  cp866: 'cyrillic',
  'koi8-r': 'cyrillic',
  macintosh: 'western',
  'utf-16le': 'unicode',
  'utf-16be': 'unicode',
} as const;

const ENCODINGS_BY_CODE_PAGE: Record<string, string> = {
  874: 'windows-874',
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5',
  10000: 'macintosh',
  65001: UTF_8,
};

export function getCodePageEncoding(codePage: number | string): string {
  const prefix = /^125\d$/.test(String(codePage)) ? 'windows-' : 'cp';
  return ENCODINGS_BY_CODE_PAGE[codePage] ?? `${prefix}${codePage}`;
}

/** Accepts IANA names and ESRI's spellings (`852`, `ANSI 1250`, `88592`). Returns null for an unknown one. */
export function parseEncodingName(text: string): string | null {
  const label = text.trim().toLowerCase();
  const isoPart = /^(?:iso)?[ _-]?8859[ _-]?(\d+)$/.exec(label)?.[1];
  const codePage = /^(?:ansi|oem|cp|windows|win|ibm)?[ _-]?(\d+)$/.exec(
    label,
  )?.[1];
  let encoding = label.replace(/^utf[ _]?8$/, UTF_8);
  if (isoPart) {
    encoding = `iso-8859-${isoPart}`;
  } else if (codePage) {
    encoding = getCodePageEncoding(codePage);
  }
  return iconv.encodingExists(encoding) ? encoding : null;
}

/** Returns the encoding that a byte order mark names, or that the zero bytes of UTF-16 show. */
export function detectUnicodeEncoding(head: Uint8Array): string | null {
  const [first, second, third, fourth] = head;
  if (first === 0xef && second === 0xbb && third === 0xbf) {
    return UTF_8;
  }
  if (
    (first === 0xff && second === 0xfe) ||
    (first && second === 0 && third && fourth === 0)
  ) {
    return 'utf-16le';
  }
  if (
    (first === 0xfe && second === 0xff) ||
    (first === 0 && second && third === 0 && fourth)
  ) {
    return 'utf-16be';
  }
  return null;
}

export function wrapInBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(
    bytes.buffer as ArrayBuffer,
    bytes.byteOffset,
    bytes.length,
  );
}

/** Bytes that are invalid in `encoding` become `REPLACEMENT_CHARACTER`. A byte order mark is dropped. */
export function decodeText(bytes: Uint8Array, encoding: string): string {
  // iconv-lite builds a decoder for each call, which costs more than decoding one cell of a table.
  return encoding === UTF_8
    ? utf8Decoder.decode(bytes)
    : iconv.decode(wrapInBuffer(bytes), encoding);
}

/** Like `decodeText`, for the consecutive pieces of a file. */
export function createStreamDecoder(
  encoding: string,
): (bytes: Uint8Array, isLast: boolean) => string {
  // On a phone iconv-lite decodes UTF-8 byte by byte in JavaScript, and TextDecoder mostly in native code.
  if (encoding === UTF_8) {
    const decoder = new TextDecoder();
    return (bytes, isLast) => decoder.decode(bytes, {stream: !isLast});
  }
  const decoder = iconv.getDecoder(encoding as iconv.Encoding);
  return (bytes, isLast) =>
    decoder.write(wrapInBuffer(bytes)) + (isLast ? (decoder.end() ?? '') : '');
}

/** One character per byte. On Hermes this is a native loop, where a decoder is an interpreted one. */
export function decodeBinaryString(bytes: Uint8Array): string {
  let text = '';
  for (let start = 0; start < bytes.length; start += BYTES_PER_CALL) {
    const piece = bytes.subarray(start, start + BYTES_PER_CALL);
    text += String.fromCharCode.apply(null, piece as unknown as number[]);
  }
  return text;
}

/** True if the replacement characters in `text` stand for invalid bytes, not for themselves. */
export function hasDecodingErrors(
  text: string,
  bytes: Uint8Array,
  encoding: string,
): boolean {
  return (
    text.includes(REPLACEMENT_CHARACTER) &&
    !(
      encoding.startsWith('utf') &&
      wrapInBuffer(bytes).includes(
        iconv.encode(REPLACEMENT_CHARACTER, encoding),
      )
    )
  );
}

/** Returns the first few cells or words that are not ASCII, separated by spaces. */
function cutSample(bytes: Uint8Array): Uint8Array {
  const words = decodeBinaryString(bytes)
    .split(/[\t\r\n,;"<>]/)
    .filter(word => /[\x80-\xff]/.test(word));
  const sample = [...new Set(words)].join('  ').slice(0, SAMPLE_BYTE_COUNT);
  return Buffer.from(sample, 'latin1');
}

type OfferedEncoding = keyof typeof ENCODING_SCRIPTS;

/** Lists the offered encodings. With `sampleBytes`, only those that can decode it, each with the result. */
export function listEncodingSamples(
  sampleBytes?: Uint8Array,
): {encoding: OfferedEncoding; text?: string}[] {
  const encodings = Object.keys(ENCODING_SCRIPTS) as OfferedEncoding[];
  if (!sampleBytes) {
    return encodings.map(encoding => ({encoding}));
  }
  const sample = cutSample(sampleBytes);
  return encodings.flatMap(encoding => {
    // The cut may have split the last character.
    const text = decodeText(sample, encoding).replace(/\ufffd$/, '');
    return encoding !== UTF_8 && !text.includes(REPLACEMENT_CHARACTER)
      ? {encoding, text: text.replace(/\s+/g, ' ').trim()}
      : [];
  });
}
