import {SaxesParser} from 'saxes';

import {UserError} from '@/models/UserError';

import type {XmlElement} from './XmlElement';

const MAX_XML_DEPTH = 200;

export interface XmlParser {
  write(text: string): void;
  /** Returns the root element. Throws if the document is incomplete. */
  close(): XmlElement;
}

/**
 * Builds an element tree from text that arrives in pieces. `consumeElement` receives each
 * completed element; returning true leaves it out of the tree, which bounds the memory used.
 * Entities that a DOCTYPE declares are never expanded or fetched.
 */
export function createXmlParser(
  consumeElement: (element: XmlElement) => boolean,
): XmlParser {
  const parser = new SaxesParser();
  // Not an XML entity, but common in hand-edited descriptions.
  parser.ENTITIES.nbsp = '\u00a0';
  let root: XmlElement | null = null;
  let current: XmlElement | null = null;
  let depth = 0;
  let isAtStart = true;

  const createSyntaxError = (cause?: Error) =>
    new UserError('importing:errors.xmlSyntax', {line: parser.line}, {cause});
  const appendText = (text: string) => {
    if (current) {
      current.text += text;
    }
  };
  parser.on('error', error => {
    throw createSyntaxError(error);
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({name, attributes}) => {
    if (++depth > MAX_XML_DEPTH) {
      throw new UserError('importing:limits.xmlDepth', {limit: MAX_XML_DEPTH});
    }
    current = {
      name: name.slice(name.indexOf(':') + 1),
      attributes,
      parent: current,
      children: [],
      text: '',
    };
    root ??= current;
  });
  parser.on('closetag', () => {
    const element = current as XmlElement;
    current = element.parent;
    depth--;
    if (!consumeElement(element)) {
      current?.children.push(element);
    }
  });

  return {
    write(text) {
      // Some servers and editors put blank lines before the XML declaration.
      const content = isAtStart ? text.trimStart() : text;
      isAtStart &&= content === '';
      parser.write(content);
    },
    close() {
      parser.close();
      if (!root) {
        throw createSyntaxError();
      }
      return root;
    },
  };
}

/** Returns the root element. Throws `UserError` if `text` is not well-formed. */
export function parseXml(text: string): XmlElement {
  const parser = createXmlParser(() => false);
  parser.write(text);
  return parser.close();
}
