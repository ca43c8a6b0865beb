import fc from 'fast-check';

import {createNtripRequest} from './request';

// The credentials of RFC 7617's example.
const LOGIN = {
  host: 'caster.example',
  port: 2101,
  user: 'Aladdin',
  password: 'open sesame',
};

function listLines(request: Uint8Array): string[] {
  return Buffer.from(request)
    .toString()
    .split(/\r\n|\r|\n/);
}

it('requests the mountpoint over HTTP/1.0 with Basic authentication', () => {
  expect(listLines(createNtripRequest(LOGIN, 'VRS_3'))).toEqual([
    'GET /VRS_3 HTTP/1.0',
    'Host: caster.example:2101',
    expect.stringMatching(/^User-Agent: NTRIP \S+$/),
    'Accept: */*',
    'Authorization: Basic QWxhZGRpbjpvcGVuIHNlc2FtZQ==',
    '',
    '',
  ]);
});

it('lets no typed text add a header', () => {
  const typedText = fc.string().map(text => `${text}\r\nX-Injected: 1`);
  fc.assert(
    fc.property(typedText, text => {
      const login = {...LOGIN, user: text, password: text};
      expect(listLines(createNtripRequest(login, text))).toHaveLength(7);
    }),
    {seed: 1},
  );
});

it('refuses a host that contains a line break', () => {
  expect(() => createNtripRequest({...LOGIN, host: 'a\r\nX: 1'}, 'M')).toThrow(
    RangeError,
  );
});
