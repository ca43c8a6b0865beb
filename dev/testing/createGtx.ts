/** A GTX grid with 1° cells whose south-west node is at 14° E, 50° N. The first row is the southernmost. */
export function createGtx(rowsM: number[][]): Buffer {
  const nodesM = rowsM.flat();
  const bytes = Buffer.alloc(40 + nodesM.length * 4);
  [50, 14, 1, 1].forEach((value, index) =>
    bytes.writeDoubleBE(value, index * 8),
  );
  bytes.writeInt32BE(rowsM.length, 32);
  bytes.writeInt32BE(rowsM[0].length, 36);
  nodesM.forEach((valueM, index) => bytes.writeFloatBE(valueM, 40 + index * 4));
  return bytes;
}
