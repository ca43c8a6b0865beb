import {sanitizeFileName} from './sanitizeFileName';

describe('sanitizeFileName', () => {
  it.each([
    ['Działki 北', 'Działki 北'],
    ['../../etc/passwd', '_.._etc_passwd'],
    ['a:b\\c\n', 'a_b_c_'],
    ['..', '_'],
    ['CON', '_CON'],
    ['ż'.repeat(100), 'ż'.repeat(60)],
  ])('turns %j into one safe path segment', (name, expectedName) => {
    expect(sanitizeFileName(name)).toBe(expectedName);
  });
});
