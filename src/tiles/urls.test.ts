import {
  createAuthorizationHeaders,
  createCredentials,
  parseUserInfo,
} from './credentials';
import {
  createTileUrl,
  findTemplateProblem,
  joinUrl,
  setQueryParameters,
  splitUrl,
} from './urls';

// The example of Microsoft's "Bing Maps Tile System".
const TILE = {z: 3, x: 3, y: 5};

describe('createTileUrl', () => {
  it.each([
    [
      'https://t.test/{z}/{x}/{y}.png?key=a%20b',
      'https://t.test/3/3/5.png?key=a%20b',
    ],
    ['https://t.test/{z}/{x}/{-y}.png', 'https://t.test/3/3/2.png'],
    ['https://t.test/{quadkey}.jpg', 'https://t.test/213.jpg'],
    ['https://{s}.t.test/{z}/{x}/{y}', 'https://c.t.test/3/3/5'],
    ['https://{one,two}.t.test/{z}/{x}/{y}', 'https://one.t.test/3/3/5'],
  ])('fills %s', (template, expectedUrl) => {
    expect(createTileUrl(template, TILE)).toBe(expectedUrl);
  });
});

describe('findTemplateProblem', () => {
  it.each([
    ['file:///{z}/{x}/{y}.png', 'baseMaps:errors.address'],
    ['https://t.test/3/3/5.png', 'baseMaps:errors.placeholders'],
    [
      'https://t.test/{z}/{x}/{y}?key={apikey}',
      'baseMaps:errors.unknownPlaceholder',
    ],
  ])('refuses %s', (template, expectedKey) => {
    expect(findTemplateProblem(template)?.messageKey).toBe(expectedKey);
  });

  it('accepts a complete template', () => {
    expect(
      findTemplateProblem('https://{a,b,c}.t.test/{z}/{x}/{-y}'),
    ).toBeNull();
  });
});

describe('setQueryParameters', () => {
  it('replaces a parameter in any letter case and keeps the others', () => {
    expect(
      setQueryParameters('https://t.test/wms?map=a.map&layers=old', {
        LAYERS: 'new',
      }),
    ).toBe('https://t.test/wms?map=a.map&LAYERS=new');
  });

  it('keeps a value with reserved characters in its own parameter', () => {
    const url = setQueryParameters('https://t.test/wms', {LAYERS: 'a&b=c#ñ'});
    expect([...new URL(url).searchParams]).toEqual([['LAYERS', 'a&b=c#ñ']]);
  });
});

describe('credentials', () => {
  const credentials = createCredentials(
    {username: 'Aladdin', password: 'open sesame'},
    'https://{s}.t.test/{z}/{x}/{y}',
  );

  it('sends the header of RFC 7617 to each subdomain of the template', () => {
    expect(
      createAuthorizationHeaders(credentials, 'https://B.t.test:443/1/0/0'),
    ).toEqual({
      Authorization: 'Basic QWxhZGRpbjpvcGVuIHNlc2FtZQ==',
    });
  });

  it.each([
    'https://d.t.test/1/0/0',
    'http://a.t.test/1/0/0',
    'https://a.t.test:8443/1/0/0',
    'https://a.t.test.other.test/1/0/0',
    'https://a.t.test@other.test/1/0/0',
  ])('sends nothing to %s', url => {
    expect(createAuthorizationHeaders(credentials, url)).toEqual({});
  });

  it('reads the login of a pasted address', () => {
    const {userInfo} = splitUrl('https://ana:p%40ss:1@t.test/wms');
    expect(parseUserInfo(userInfo!)).toEqual({
      username: 'ana',
      password: 'p@ss:1',
    });
  });

  it('leaves the login out of a joined address', () => {
    expect(joinUrl(splitUrl('https://ana:secret@t.test/wms'))).toBe(
      'https://t.test/wms',
    );
  });
});
