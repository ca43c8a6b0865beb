import {readFileSync} from 'node:fs';

import fc from 'fast-check';

import {createTestStorage} from '../../dev/testing/createTestStorage';
import {readPhotoMetadata} from './readPhotoMetadata';

// Written by GDAL: taken 2026:07:04 14:30:05 at 33°30'36" S, 70°15'00" W.
const GEOTAGGED_JPEG = readFileSync(`${__dirname}/fixtures/geotagged.jpg`);

async function readMetadata(bytes: Uint8Array) {
  const {files} = (await createTestStorage()).services;
  const path = `${files.documentsDirectory}/photo`;
  await files.writeFile(path, bytes);
  return readPhotoMetadata(files, path);
}

it('reads the local time and the signed position', async () => {
  expect(await readMetadata(GEOTAGGED_JPEG)).toEqual({
    takenAt: new Date(2026, 6, 4, 14, 30, 5).getTime(),
    lat: expect.closeTo(-33.51, 9),
    lon: expect.closeTo(-70.25, 9),
  });
});

it.each([
  ['another format', new Uint8Array([0x89, 0x50, 0x4e, 0x47])],
  [
    'a JPEG without Exif data',
    new Uint8Array([0xff, 0xd8, 0xff, 0xdb, 0, 2, 0xff, 0xd9]),
  ],
  ['a JPEG cut off in its Exif data', GEOTAGGED_JPEG.subarray(0, 50)],
])('invents no time or position for %s', async (_title, bytes) => {
  expect(await readMetadata(bytes)).toEqual({
    takenAt: null,
    lat: null,
    lon: null,
  });
});

it('accepts a photo whose Exif data is damaged', async () => {
  const {files} = (await createTestStorage()).services;
  const path = `${files.documentsDirectory}/photo`;
  const change = fc.tuple(fc.integer({min: 3, max: 300}), fc.nat(255));
  await fc.assert(
    fc.asyncProperty(fc.array(change, {minLength: 1}), async changes => {
      const bytes = Uint8Array.from(GEOTAGGED_JPEG);
      changes.forEach(([offset, value]) => (bytes[offset] = value));
      await files.writeFile(path, bytes);
      const {lat, lon} = await readPhotoMetadata(files, path);
      expect(lat === null).toBe(lon === null);
    }),
    {seed: 1, numRuns: 300},
  );
});
