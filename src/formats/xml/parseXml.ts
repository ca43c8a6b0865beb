import {decodeXML} from 'entities';
import type {GetContext} from 'saxen';
import {Parser} from 'saxen';

import {UserError} from '@/models/UserError';

import {checkRecordSize} from '../import/limits';
import {normalizeLineBreaks} from '../text/normalizeLineBreaks';
import {restoreName, simplifyTags} from './simplifyTags';
import type {XmlElement} from './XmlElement';
import {XmlSplitter} from './XmlSplitter';

const MAX_XML_DEPTH = 200;
// `&nbsp;` is not an XML entity, but common in hand-edited descriptions.
const UNKNOWN_ENTITY = /&(?!(amp|lt|gt|quot|apos|nbsp|#\d+|#x[\da-fA-F]+);)/;
const CONTROL_CHARACTER = /[^\t\n -\uffff]/;

export interface XmlParser {
  write(text: string): void;
  /** Returns the root element. Throws if the document is incomplete. */
  close(): XmlElement;
}

function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
}

/**
 * Builds an element tree from text that arrives in pieces. `consumeElement` receives each
 * completed element; returning true leaves it out of the tree, which bounds the memory used.
 * Entities that a DOCTYPE declares are never expanded or fetched.
 */
export function createXmlParser(
  consumeElement: (element: XmlElement) => boolean,
): XmlParser {
  const parser = new Parser();
  const splitter = new XmlSplitter();
  const localNames = new Map<string, string>();
  let root: XmlElement | null = null;
  let current: XmlElement | null = null;
  let depth = 0;
  let hasDoctype = false;
  // Of the text since the last consumed element, all of which is in memory.
  let retainedLength = 0;
  // Both describe the piece that is being parsed.
  let firstLine = 1;
  let hasEntities = false;

  function throwSyntaxError(lineOffset: number, cause?: Error): never {
    throw new UserError(
      'importing:errors.xmlSyntax',
      {line: firstLine + lineOffset},
      {cause},
    );
  }

  function decodeEntities(text: string, getContext: GetContext): string {
    if (!text.includes('&')) {
      return text;
    }
    if (UNKNOWN_ENTITY.test(text)) {
      throwSyntaxError(getContext().line);
    }
    return decodeXML(text.replaceAll('&nbsp;', '\u00a0'));
  }

  function addLocalName(name: string): string {
    const localName = restoreName(name.slice(name.indexOf(':') + 1));
    localNames.set(name, localName);
    return localName;
  }

  function parsePiece(piece: string): void {
    const text = normalizeLineBreaks(piece);
    const controlIndex = text.search(CONTROL_CHARACTER);
    if (controlIndex >= 0) {
      throwSyntaxError(countLineBreaks(text.slice(0, controlIndex)));
    }
    hasEntities = text.includes('&');
    parser.write(simplifyTags(text));
    firstLine += countLineBreaks(text);
  }

  parser.on('error', (error, getContext) =>
    throwSyntaxError(getContext().line, error),
  );
  parser.on('attention', (_text, _decode, getContext) => {
    if (root) {
      throwSyntaxError(getContext().line);
    }
    hasDoctype = true;
  });
  parser.on('warn', (error, getContext) => {
    // saxen takes the `]>` after a DOCTYPE's declarations for text outside the root.
    if (root || !hasDoctype) {
      throwSyntaxError(getContext().line, error);
    }
  });
  parser.on('text', (text, _decode, getContext) => {
    const element = current as XmlElement;
    // The indentation between a million children would otherwise stay in memory.
    if (element.text !== '' || text.trim() !== '') {
      element.text += hasEntities ? decodeEntities(text, getContext) : text;
    }
  });
  parser.on('cdata', text => {
    if (current) {
      current.text += text;
    }
  });
  parser.on('openTag', (name, getAttributes, _decode, _isEmpty, getContext) => {
    if (root && !current) {
      throwSyntaxError(getContext().line);
    }
    if (++depth > MAX_XML_DEPTH) {
      throw new UserError('importing:limits.xmlDepth', {limit: MAX_XML_DEPTH});
    }
    const attributes = getAttributes();
    if (hasEntities) {
      for (const key of Object.keys(attributes)) {
        attributes[key] = decodeEntities(attributes[key], getContext);
      }
    }
    current = {
      name: localNames.get(name) ?? addLocalName(name),
      attributes,
      parent: current,
      children: [],
      text: '',
    };
    root ??= current;
  });
  parser.on('closeTag', () => {
    const element = current as XmlElement;
    current = element.parent;
    depth--;
    if (consumeElement(element)) {
      retainedLength = 0;
    } else {
      current?.children.push(element);
    }
  });

  return {
    write(text) {
      retainedLength += text.length;
      checkRecordSize(retainedLength);
      parsePiece(splitter.write(text));
    },
    close() {
      parsePiece(splitter.close());
      parser.end();
      return root ?? throwSyntaxError(0);
    },
  };
}

/** Returns the root element. Throws `UserError` if `text` is not well-formed. */
export function parseXml(text: string): XmlElement {
  const parser = createXmlParser(() => false);
  parser.write(text);
  return parser.close();
}
