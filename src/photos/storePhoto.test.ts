import {createTestStorage} from '../../dev/testing/createTestStorage';
import {resolvePhotoPath, storePhoto} from './storePhoto';

const BYTES = new Uint8Array([0xff, 0xd8, 0xff, 1, 2, 3]);

async function writeSource() {
  const {files} = (await createTestStorage()).services;
  const sourcePath = `${files.documentsDirectory}/Żółw 1.JPG`;
  await files.writeFile(sourcePath, BYTES);
  return {files, sourcePath};
}

it('copies a photo under an ASCII name', async () => {
  const {files, sourcePath} = await writeSource();
  const path = await storePhoto(files, 'project', sourcePath);
  expect(path).toMatch(/^photos\/[0-9a-f-]+\.jpg$/);
  const copy = await files.readFile(resolvePhotoPath(files, 'project', path));
  expect([...copy]).toEqual([...BYTES]);
});

it('refuses and removes a copy that was cut short', async () => {
  const {files, sourcePath} = await writeSource();
  const copyFile = (_sourcePath: string, targetPath: string) =>
    files.writeFile(targetPath, BYTES.subarray(0, 4));
  await expect(
    storePhoto({...files, copyFile}, 'project', sourcePath),
  ).rejects.toThrow('photos:errors.copyFailed');
  expect(
    await files.listDirectory(resolvePhotoPath(files, 'project', 'photos')),
  ).toEqual([]);
});
