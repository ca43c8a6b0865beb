import type {FileService} from '@/services/FileService';

import type {InputFile} from '../import/InputFiles';
import {parseEncodingName, UTF_8} from '../text/encodings';
import {readFileHead, TextChunkReader} from '../text/TextChunkReader';
import {createXmlParser} from './parseXml';
import type {XmlElement} from './XmlElement';

const ENCODING_DECLARATION = /^\s*<\?xml[^>]*encoding\s*=\s*["']([^"']+)/;

/** For a document that is not UTF-16, which shows in the bytes: .NET declares it in files that it saves as UTF-8. */
export function getDeclaredXmlEncoding(headText: string): string {
  const declared = parseEncodingName(
    ENCODING_DECLARATION.exec(headText)?.[1] ?? UTF_8,
  );
  return !declared || declared.startsWith('utf') ? UTF_8 : declared;
}

export async function readXmlEncoding(
  files: FileService,
  file: InputFile,
): Promise<string> {
  const {text, unicodeEncoding} = await readFileHead(files, file);
  return unicodeEncoding ?? getDeclaredXmlEncoding(text);
}

/** Parses an XML file piece by piece; see `createXmlParser` for `consumeElement`. */
export class XmlFileReader extends TextChunkReader {
  private readonly parser;

  constructor(
    files: FileService,
    file: InputFile,
    encoding: string,
    consumeElement: (element: XmlElement) => boolean,
  ) {
    super(files, file, encoding);
    this.parser = createXmlParser(consumeElement);
  }

  async parseChunk(): Promise<void> {
    this.parser.write(await this.readChunk());
    if (this.isAtEnd) {
      this.parser.close();
    }
  }
}
