/** Cuts `bytes` into chunks whose sizes cycle through `chunkSizes`. */
export function splitBytes(
  bytes: Uint8Array,
  chunkSizes: number[],
): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const chunkSize = chunkSizes[chunks.length % chunkSizes.length];
    chunks.push(bytes.subarray(offset, offset + chunkSize));
    offset += chunkSize;
  }
  return chunks;
}
