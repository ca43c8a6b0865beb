import {readFileSync, writeFileSync} from 'node:fs';

import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';

import {TestPhone} from '../../dev/testing/TestPhone';

async function createArchive() {
  const phone = await TestPhone.create();
  const {projectId, featureIds} = await phone.createPoleProject();
  await phone.addPhoto(projectId, featureIds[0], 'north side');
  return {phone, projectId, path: await phone.share(projectId)};
}

function rewriteZip(
  path: string,
  editEntries: (entries: Record<string, Uint8Array>) => void,
): void {
  const entries = unzipSync(readFileSync(path));
  editEntries(entries);
  writeFileSync(path, zipSync(entries));
}

const describeRefusal = (cause: string) => ({
  messageKey: `archive:errors.${cause}`,
  parameters: {name: 'North ridge.backsight'},
});

it('refuses a file that is not a zip', async () => {
  const {phone, path} = await createArchive();
  writeFileSync(path, 'name,x,y');
  await expect(phone.unpack(path)).rejects.toMatchObject(
    describeRefusal('foreign'),
  );
});

it('refuses a zip from another app', async () => {
  const {phone, path} = await createArchive();
  writeFileSync(path, zipSync({'project.qgs': strToU8('<qgis/>')}));
  await expect(phone.unpack(path)).rejects.toMatchObject(
    describeRefusal('foreign'),
  );
});

it('refuses a newer format version', async () => {
  const {phone, path} = await createArchive();
  rewriteZip(path, entries => {
    const manifest = JSON.parse(strFromU8(entries['backsight.json']));
    entries['backsight.json'] = strToU8(
      JSON.stringify({...manifest, formatVersion: 2}),
    );
  });
  await expect(phone.unpack(path)).rejects.toMatchObject(
    describeRefusal('newer'),
  );
});

it('refuses a truncated file', async () => {
  const {phone, path} = await createArchive();
  writeFileSync(path, readFileSync(path).subarray(0, -100));
  await expect(phone.unpack(path)).rejects.toMatchObject(
    describeRefusal('damaged'),
  );
});

it('refuses a photo whose checksum does not match', async () => {
  const {phone, path} = await createArchive();
  rewriteZip(path, entries => {
    entries[Object.keys(entries).find(name => name.endsWith('.jpg'))!] =
      strToU8('south side');
  });
  await expect(phone.unpack(path)).rejects.toMatchObject(
    describeRefusal('damaged'),
  );
});

it('refuses an entry whose path leaves the archive', async () => {
  const {phone, path} = await createArchive();
  rewriteZip(path, entries => {
    entries['../note.txt'] = strToU8('text');
  });
  await expect(phone.unpack(path)).rejects.toMatchObject(
    describeRefusal('damaged'),
  );
});

it('refuses an entry that is larger than it declares', async () => {
  const {phone, path} = await createArchive();
  const bytes = readFileSync(path);
  const uncompressedSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(1, uncompressedSizeOffset);
  writeFileSync(path, bytes);
  await expect(phone.unpack(path)).rejects.toMatchObject(
    describeRefusal('damaged'),
  );
});

it('refuses a stored photo path that leaves its project', async () => {
  const {phone, projectId} = await createArchive();
  await phone.database.execute(
    "UPDATE photos SET filePath = '../../backsight.sqlite'",
  );
  await expect(
    phone.unpack(await phone.share(projectId)),
  ).rejects.toMatchObject(describeRefusal('damaged'));
});
