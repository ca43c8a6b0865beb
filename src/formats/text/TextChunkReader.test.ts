import {Buffer} from 'node:buffer';

import {createTestStorage} from '../../../dev/testing/createTestStorage';
import {TextChunkReader} from './TextChunkReader';
import {UndecodableTextError} from './UndecodableTextError';

async function readText(bytes: Uint8Array, encoding: string): Promise<string> {
  const {files} = (await createTestStorage()).services;
  const path = `${files.cacheDirectory}/text`;
  await files.writeFile(path, bytes);
  const reader = new TextChunkReader(
    files,
    {name: 'text', path, byteCount: bytes.length},
    encoding,
  );
  let text = '';
  while (!reader.isAtEnd) {
    text += await reader.readChunk();
  }
  return text;
}

it.each(['utf-8', 'utf-16le'] as const)(
  'decodes %s characters that span chunks and reads',
  async encoding => {
    const text = 'a🌲'.repeat(60_000);
    expect(await readText(Buffer.from(text, encoding), encoding)).toBe(text);
  },
);

it('drops a byte order mark', async () => {
  expect(await readText(Buffer.from('\ufeffa'), 'utf-8')).toBe('a');
});

it('refuses a file that ends inside a character', async () => {
  await expect(
    readText(Buffer.from('až').subarray(0, 2), 'utf-8'),
  ).rejects.toThrow(UndecodableTextError);
});
