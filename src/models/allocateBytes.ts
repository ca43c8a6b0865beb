const POOL_BYTE_COUNT = 65_536;
const MAX_POOLED_BYTE_COUNT = POOL_BYTE_COUNT / 8;
const ALIGNMENT = 8;

let pool = new ArrayBuffer(0);
let usedByteCount = 0;

/**
 * Returns zeroed bytes at an offset that suits any typed array. Small ones share a buffer, as those of Node's
 * `Buffer` do: each `ArrayBuffer` is a native allocation that the garbage collector has to finalise.
 */
export function allocateBytes(byteCount: number): Uint8Array {
  if (byteCount > MAX_POOLED_BYTE_COUNT) {
    return new Uint8Array(byteCount);
  }
  if (usedByteCount + byteCount > pool.byteLength) {
    pool = new ArrayBuffer(POOL_BYTE_COUNT);
    usedByteCount = 0;
  }
  const bytes = new Uint8Array(pool, usedByteCount, byteCount);
  usedByteCount += Math.ceil(byteCount / ALIGNMENT) * ALIGNMENT;
  return bytes;
}
