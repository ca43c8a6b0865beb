import fc from 'fast-check';

import {createXmlParser, parseXml} from './parseXml';
import type {XmlElement} from './XmlElement';
import {findChild, getChildText} from './XmlElement';

const DOCUMENT = `<?xml version="1.0"?>\r
<!DOCTYPE k:a [<!-- b's --><!ELEMENT b ANY>]>
<k:a xmlns:k="k"><!-- <c> it's --><k:b id = "1 > 0">x &amp; <![CDATA[<ž a = b>]]>\r\nz</k:b><Höhe/></k:a>`;

const splitIndexesArbitrary = fc
  .array(fc.nat(DOCUMENT.length), {maxLength: 6})
  .map(indexes => indexes.sort((first, second) => first - second));

function parsePieces(text: string, splitIndexes: number[]): XmlElement {
  const parser = createXmlParser(() => false);
  [0, ...splitIndexes].forEach((startIndex, pieceIndex) =>
    parser.write(text.slice(startIndex, splitIndexes[pieceIndex])),
  );
  return parser.close();
}

describe('well-formed XML', () => {
  it('finds an element whatever its namespace prefix', () => {
    expect(findChild(parseXml(DOCUMENT), 'b')).toBeDefined();
  });

  it('joins text and CDATA, with LF as the line break', () => {
    expect(getChildText(parseXml(DOCUMENT), 'b')).toBe('x & <ž a = b>\nz');
  });

  it('reads an attribute with spaces around its equals sign', () => {
    expect(parseXml('<a b\t= "c = d"/>').attributes.b).toBe('c = d');
  });

  it.each(['Höhe', 'высота', '高さ'])('reads an element called %s', name => {
    expect(parseXml(`<${name} ${name}="ž">1</${name}>`).name).toBe(name);
  });

  it('decodes references in an attribute', () => {
    expect(parseXml('<a b="&lt;&#x1F332;&#10;"/>').attributes.b).toBe('<🌲\n');
  });

  it('reads &nbsp; although XML does not define it', () => {
    expect(parseXml('<a>&nbsp;&amp;nbsp;</a>').text).toBe('\u00a0&nbsp;');
  });

  it('does not collect the indentation between children', () => {
    expect(parseXml('<a>\n  <b/>\n  <b/>\n</a>').text).toBe('');
  });

  it('gives the same tree wherever the input is split', () => {
    const expectedRoot = parseXml(DOCUMENT);
    fc.assert(
      fc.property(splitIndexesArbitrary, splitIndexes => {
        expect(parsePieces(DOCUMENT, splitIndexes)).toEqual(expectedRoot);
      }),
      {seed: 1, numRuns: 500},
    );
  });
});

describe('malformed XML', () => {
  it('rejects every truncation', () => {
    for (let length = 0; length < DOCUMENT.length; length++) {
      expect(() => parseXml(DOCUMENT.slice(0, length))).toThrow('xmlSyntax');
    }
  });

  it.each([
    ['a mismatched end tag', '<a><b></a></b>'],
    ['an unquoted attribute', '<a b=1/>'],
    ['a repeated attribute', '<a b="1" b="2"/>'],
    ['a bare ampersand', '<a>b & c</a>'],
    ['a bare ampersand in an attribute', '<a b="c & d"/>'],
    ['a bare angle bracket', '<a>b < c</a>'],
    ['a damaged CDATA section', '<a><![CDAT[b]]></a>'],
    ['a zero byte', '<a>\0</a>'],
    ['a second root', '<a/><b/>'],
    ['text before the root', 'text<a/>'],
    ['text after the root', '<a/>text'],
    ['a declared entity', '<!DOCTYPE a [<!ENTITY e "text">]><a>&e;</a>'],
  ])('rejects %s', (_, text) => {
    expect(() => parseXml(text)).toThrow('xmlSyntax');
  });

  it('names the line of the error wherever the input is split', () => {
    const text = DOCUMENT.replace('<Höhe/>', '\n</b>\n');
    fc.assert(
      fc.property(splitIndexesArbitrary, splitIndexes => {
        expect(() => parsePieces(text, splitIndexes)).toThrow(
          expect.objectContaining({parameters: {line: 5}}),
        );
      }),
      {seed: 1},
    );
  });

  it('refuses an element past the size limit', () => {
    const parser = createXmlParser(() => false);
    parser.write('<a><b/>');
    expect(() => parser.write(' '.repeat(50_000_000))).toThrow('recordSize');
  });

  it('refuses nesting past the depth limit', () => {
    expect(() => parseXml('<a>'.repeat(201))).toThrow('xmlDepth');
  });
});
