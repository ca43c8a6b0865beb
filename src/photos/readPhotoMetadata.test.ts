import {readFileSync} from 'node:fs';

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
  ['a JPEG cut off in its Exif data', GEOTAGGED_JPEG.subarray(0, 50)],
])('invents no time or position for %s', async (_title, bytes) => {
  expect(await readMetadata(bytes)).toEqual({
    takenAt: null,
    lat: null,
    lon: null,
  });
});
