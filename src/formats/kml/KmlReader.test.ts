import {Buffer} from 'node:buffer';

import {kml} from '@tmcw/togeojson';
import {DOMParser} from '@xmldom/xmldom';
import fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';

import {importTestFiles} from '../../../dev/testing/importTestFiles';

const POINT = '<Point><coordinates>1,2</coordinates></Point>';
const LINE = '<LineString><coordinates>1,2 3,4</coordinates></LineString>';
const RED_LINE_STYLE =
  '<Style id="red"><LineStyle><color>ff0000cc</color><width>3</width></LineStyle></Style>';
const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

function createKml(body: string): string {
  return `<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2"><Document>${body}</Document></kml>`;
}

function importKml(body: string) {
  return importTestFiles({'site.kml': createKml(body)});
}

function importKmz(body: string, members: Record<string, Uint8Array>) {
  return importTestFiles({
    'site.kmz': zipSync({...members, 'doc.kml': strToU8(createKml(body))}),
  });
}

async function readPlacemark(content: string, otherElements = '') {
  return (await importKml(`${otherElements}<Placemark>${content}</Placemark>`))
    .features[0];
}

describe('geometry', () => {
  it('reads the same polygons as togeojson', async () => {
    const degrees = fc
      .integer({min: -80e6, max: 80e6})
      .map(value => value / 1e6);
    const ring = fc
      .array(fc.tuple(degrees, degrees, degrees), {minLength: 3, maxLength: 6})
      .map(
        positions =>
          `<LinearRing><coordinates>\n${[...positions, positions[0]].join('\n\t')}</coordinates></LinearRing>`,
      );
    await fc.assert(
      fc.asyncProperty(ring, ring, async (outer, inner) => {
        const body = `<Placemark><Polygon><outerBoundaryIs>${outer}</outerBoundaryIs><innerBoundaryIs>${inner}</innerBoundaryIs></Polygon></Placemark>`;
        const expected = kml(
          new DOMParser().parseFromString(createKml(body), 'text/xml'),
        );
        expect((await importKml(body)).features[0].geometry).toEqual(
          expected.features[0].geometry,
        );
      }),
      {seed: 1, numRuns: 10},
    );
  });

  it('accepts spaces after the commas of a tuple', async () => {
    const {geometry} = await readPlacemark(
      '<LineString><coordinates>1, 2, 3 4, 5, 6</coordinates></LineString>',
    );
    expect(geometry).toEqual({
      type: 'LineString',
      coordinates: [
        [1, 2, 3],
        [4, 5, 6],
      ],
    });
  });

  it('keeps every member of a mixed MultiGeometry', async () => {
    const {geometry} = await readPlacemark(
      `<MultiGeometry>${POINT}${LINE}</MultiGeometry>`,
    );
    expect(geometry).toMatchObject({
      geometries: [{type: 'Point'}, {type: 'LineString'}],
    });
  });

  it('keeps track times with their vertices around an empty coordinate', async () => {
    const whens = [1, 2, 3]
      .map(second => `<when>1970-01-01T00:00:0${second}Z</when>`)
      .join('');
    const track = await readPlacemark(
      `<gx:Track>${whens}<gx:coord/><gx:coord>1 2 3</gx:coord><gx:coord>4 5 6</gx:coord></gx:Track>`,
    );
    expect(track).toMatchObject({kind: 'track', vertexTimes: [2000, 3000]});
  });

  it('reports a placemark whose coordinates have decimal commas', async () => {
    const {summary} = await importKml(
      `<Placemark>${POINT}</Placemark><Placemark><name>B</name><Point><coordinates>15,01,52,46</coordinates></Point></Placemark>`,
    );
    expect(summary.problems).toMatchObject([
      {reason: 'damagedGeometry', items: ['B']},
    ]);
  });
});

describe('content', () => {
  it('nests folders', async () => {
    const {features} = await importKml(
      `<Folder><name>A</name><Folder><name>B</name><Placemark>${POINT}</Placemark></Folder></Folder>`,
    );
    expect(features[0].folderPath).toEqual(['A', 'B']);
  });

  it('takes the normal style of a StyleMap', async () => {
    const styleMap =
      '<StyleMap id="map"><Pair><key>highlight</key><styleUrl>#other</styleUrl></Pair><Pair><key>normal</key><styleUrl>#red</styleUrl></Pair></StyleMap>';
    const feature = await readPlacemark(
      `<styleUrl>#map</styleUrl>${LINE}`,
      styleMap + RED_LINE_STYLE,
    );
    expect(feature).toMatchObject({color: '#CC0000', strokeWidth: 3});
  });

  it('applies a style that is defined far below its placemark', async () => {
    const {features} = await importKml(
      `<Placemark><styleUrl>#red</styleUrl>${LINE}</Placemark>${' '.repeat(100_000)}${RED_LINE_STYLE}`,
    );
    expect(features[0].color).toBe('#CC0000');
  });

  it('types SimpleData by its schema and keeps Data as text', async () => {
    const {values} = await readPlacemark(
      '<ExtendedData><Data name="lot"><value>007</value></Data><SchemaData schemaUrl="#s"><SimpleData name="age">85</SimpleData></SchemaData></ExtendedData>',
      '<Schema id="s"><SimpleField name="age" type="int"/></Schema>',
    );
    expect(values).toEqual({lot: '007', age: 85});
  });

  it('turns an HTML table into the lines of a note', async () => {
    const table =
      '<table><tr><td>Owner</td><td>M&uuml;ller</td></tr><tr><td>Lot</td><td>12</td></tr></table>';
    expect(
      (await readPlacemark(`<description><![CDATA[${table}]]></description>`))
        .note,
    ).toBe('Owner: Müller\nLot: 12');
  });

  it('follows the encoding in the XML declaration', async () => {
    const text = `<?xml version="1.0" encoding="ISO-8859-1"?>${createKml('<Placemark><name>Süd</name></Placemark>')}`;
    const {features} = await importTestFiles({
      'site.kml': Buffer.from(text, 'latin1'),
    });
    expect(features[0].name).toBe('Süd');
  });
});

describe('links', () => {
  it('attaches the photos of a description', async () => {
    const body = `<Placemark><description><![CDATA[<img src="files/a%20b.png">]]></description>${POINT}</Placemark>`;
    expect(
      (await importKmz(body, {'files/a b.png': PNG})).summary.photoCount,
    ).toBe(1);
  });

  it('reads documents that link to each other once', async () => {
    const createLink = (href: string) =>
      `<NetworkLink><Link><href>${href}</href></Link></NetworkLink>`;
    const linked = createKml(
      `${createLink('../doc.kml')}${createLink('b.kml')}<Placemark>${POINT}</Placemark>`,
    );
    expect(
      (await importKmz(createLink('a/b.kml'), {'a/b.kml': strToU8(linked)}))
        .features,
    ).toHaveLength(1);
  });

  it('reports a remote link', async () => {
    const {summary} = await importKml(
      `<NetworkLink><Link><href>https://maps.invalid/a.kml</href></Link></NetworkLink><Placemark>${POINT}</Placemark>`,
    );
    expect(summary.problems).toMatchObject([
      {reason: 'missingLink', items: ['https://maps.invalid/a.kml']},
    ]);
  });

  it('makes a raster layer of a ground overlay', async () => {
    const box =
      '<LatLonBox><north>53</north><south>52</south><east>16</east><west>15</west></LatLonBox>';
    const {summary} = await importKmz(
      `<GroundOverlay><Icon><href>a.png</href></Icon>${box}</GroundOverlay>`,
      {'a.png': PNG},
    );
    expect(summary).toMatchObject({
      layers: [{layer: {kind: 'raster', isStaged: false}}],
      bounds: [15, 52, 16, 53],
    });
  });
});

it('reads MultiPoint as MultiGeometry', async () => {
  const {features} = await importKml(
    `<Placemark><MultiPoint>${POINT}${POINT}</MultiPoint></Placemark>`,
  );
  expect(features[0].geometry).toEqual({
    type: 'MultiPoint',
    coordinates: [
      [1, 2],
      [1, 2],
    ],
  });
});
