import {Buffer} from 'node:buffer';

import {strToU8, zipSync} from 'fflate';

import {createTestStorage} from '../../dev/testing/createTestStorage';
import {extractZip} from './extractZip';

async function prepareZip(bytes: Uint8Array) {
  const {services, storage} = await createTestStorage();
  const zipPath = `${storage.cacheDirectory}/input.zip`;
  const outputDirectory = `${storage.cacheDirectory}/output`;
  await services.files.writeFile(zipPath, bytes);
  return {
    storage,
    hasOutput: () => services.files.exists(outputDirectory),
    extract: () => extractZip(services, zipPath, outputDirectory),
  };
}

function createZipDeclaring(byteCount: number): Uint8Array {
  const bytes = Buffer.from(zipSync({'a.txt': new Uint8Array(1000)}));
  bytes.writeUInt32LE(byteCount, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

describe('extractZip', () => {
  it("lists the files in the archive's order", async () => {
    const {extract} = await prepareZip(
      zipSync({'z/b.txt': strToU8('b'), 'a.txt': strToU8('a')}),
    );
    const names = (await extract()).map(file => file.name);
    expect(names).toEqual(['z/b.txt', 'a.txt']);
  });

  it('refuses an entry that leaves the directory', async () => {
    const {extract} = await prepareZip(zipSync({'../a.txt': strToU8('a')}));
    await expect(extract()).rejects.toThrow('damagedZip');
  });

  it('refuses an expansion past the limit', async () => {
    const {extract} = await prepareZip(createZipDeclaring(200_000_000));
    await expect(extract()).rejects.toThrow('expansionRatio');
  });

  it('leaves nothing behind when an entry is larger than declared', async () => {
    const {extract, hasOutput} = await prepareZip(createZipDeclaring(10));
    await expect(extract()).rejects.toThrow('damagedZip');
    expect(await hasOutput()).toBe(false);
  });

  it('refuses an archive that does not fit the free space', async () => {
    const {extract, storage} = await prepareZip(zipSync({a: strToU8('a')}));
    storage.isDiskFull = true;
    await expect(extract()).rejects.toThrow('storageFull');
  });
});
