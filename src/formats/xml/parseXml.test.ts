import fc from 'fast-check';

import {createXmlParser, parseXml} from './parseXml';
import {findChild, getChildText} from './XmlElement';

const DOCUMENT =
  '<?xml version="1.0"?><k:a xmlns:k="k"><k:b id="1">x &amp; <![CDATA[<y>]]></k:b></k:a>';

describe('parseXml', () => {
  it('finds an element whatever its namespace prefix', () => {
    expect(findChild(parseXml(DOCUMENT), 'b')?.attributes.id).toBe('1');
  });

  it('reads the same text wherever the input is split', () => {
    fc.assert(
      fc.property(fc.nat(DOCUMENT.length), index => {
        const parser = createXmlParser(() => false);
        parser.write(DOCUMENT.slice(0, index));
        parser.write(DOCUMENT.slice(index));
        expect(getChildText(parser.close(), 'b')).toBe('x & <y>');
      }),
      {seed: 1},
    );
  });

  it('rejects every truncation', () => {
    fc.assert(
      fc.property(fc.nat(DOCUMENT.length - 1), length => {
        expect(() => parseXml(DOCUMENT.slice(0, length))).toThrow('xmlSyntax');
      }),
      {seed: 1},
    );
  });

  it('does not expand a declared entity', () => {
    expect(() =>
      parseXml('<!DOCTYPE a [<!ENTITY e "text">]><a>&e;</a>'),
    ).toThrow('xmlSyntax');
  });

  it('refuses nesting past the depth limit', () => {
    expect(() => parseXml('<a>'.repeat(201))).toThrow('xmlDepth');
  });
});
