import {chooseZipMethod} from './chooseZipMethod';

const PHOTO = {path: 'photos/1.jpg', byteCount: 3_000_000};

it('stores files that are nearly all photos', () => {
  expect(chooseZipMethod([PHOTO, {path: 'doc.kml', byteCount: 900}])).toBe(
    'store',
  );
});

it('deflates a large table beside a photo', () => {
  expect(
    chooseZipMethod([PHOTO, {path: 'Poles.dbf', byteCount: 2_000_000}]),
  ).toBe('deflate');
});
