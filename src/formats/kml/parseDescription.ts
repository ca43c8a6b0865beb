import {decodeHTML, escapeUTF8} from 'entities';

import {isRemoteReference} from '../import/InputFiles';
import type {XmlElement} from '../xml/XmlElement';

const HTML_TAG =
  /<\/?(a|b|br|div|font|h[1-6]|html|i|img|li|p|span|strong|table|td|tr)\b[^<>]*>/i;
const IMAGE_SOURCE =
  /<img\b[^<>]*?\ssrc\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]+))/gi;
const INVISIBLE_CONTENT =
  /<(script|style|head)\b[\s\S]*?(<\/\1>|$)|<!--[\s\S]*?(-->|$)/gi;
const REMOTE_LINK =
  /<a\b[^<>]*?\shref\s*=\s*["'](https?:[^"']*)["'][^<>]*>([^<]*)<\/a>/gi;

function convertHtmlToText(html: string): string {
  const text = html
    .replace(INVISIBLE_CONTENT, '')
    .replace(REMOTE_LINK, (_link, url: string, label: string) =>
      label.trim() === url ? url : `${label} (${url})`,
    )
    .replace(/\s*\n\s*/g, ' ')
    .replace(/<\/t[dh]>\s*<t[dh]\b[^<>]*>/gi, ': ')
    .replace(
      /(\s*<\/?(p|div|tr|td|th|li|ul|h[1-6]|table)\b[^<>]*>)+\s*/gi,
      '\n',
    )
    .replace(/ ?<br\b[^<>]*> ?/gi, '\n')
    .replace(/<[a-z/!][^<>]*>/gi, '');
  return decodeHTML(text).trim();
}

/** Turns a description, which may be HTML, into a plain note and the paths of its local images. */
export function parseDescription(description: string): {
  note: string;
  photoReferences: string[];
} {
  if (!description.includes('<') || !HTML_TAG.test(description)) {
    return {note: description, photoReferences: []};
  }
  const sources = [...description.matchAll(IMAGE_SOURCE)].map(match =>
    decodeHTML(match[1] ?? match[2] ?? match[3]),
  );
  // A remote image is never fetched, so its address goes into the note.
  const lines = [
    convertHtmlToText(description),
    ...sources.filter(isRemoteReference),
  ];
  return {
    note: lines.join('\n').trim(),
    photoReferences: sources
      .filter(source => !isRemoteReference(source))
      .map(source =>
        source.startsWith('data:') ? source.split(/[;,]/)[0] : source,
      ),
  };
}

function isInsideDescription(element: XmlElement): boolean {
  let ancestor = element.parent;
  while (ancestor && ancestor.name !== 'description') {
    ancestor = ancestor.parent;
  }
  return ancestor !== null;
}

/** Writes an element of unescaped XHTML back into the text of the description around it. Returns false for any other element. */
export function inlineMarkup(element: XmlElement): boolean {
  if (!element.parent || !isInsideDescription(element)) {
    return false;
  }
  const attributes = Object.entries(element.attributes)
    .map(([name, value = '']) => ` ${name}="${escapeUTF8(value)}"`)
    .join('');
  element.parent.text += `<${element.name}${attributes}>${element.text}</${element.name}>`;
  return true;
}
