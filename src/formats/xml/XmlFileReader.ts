import type {FileService} from '@/services/FileService';

import type {InputFile} from '../import/InputFiles';
import {parseEncodingName, UTF_8} from '../text/encodings';
import {readFileHead, TextChunkReader} from '../text/TextChunkReader';
import {createXmlParser} from './parseXml';
import type {XmlElement} from './XmlElement';

const ENCODING_DECLARATION = /^\s*<\?xml[^>]*encoding\s*=\s*["']([^"']+)/;

export async function readXmlEncoding(
  files: FileService,
  file: InputFile,
): Promise<string> {
  const {text, unicodeEncoding} = await readFileHead(files, file);
  const declared = parseEncodingName(
    ENCODING_DECLARATION.exec(text)?.[1] ?? UTF_8,
  );
  // .NET declares UTF-16 in files that it saves as UTF-8. Real UTF-16 shows in the bytes.
  return (
    unicodeEncoding ??
    (!declared || declared.startsWith('utf') ? UTF_8 : declared)
  );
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
