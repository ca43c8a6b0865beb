import {sumByteCounts} from '@/models/sumByteCounts';
import type {ZipMethod} from '@/services/ZipService';

const COMPRESSED_FILE = /\.(jpe?g|png|webp|heic|mbtiles)$/i;
const MIN_COMPRESSED_FRACTION = 0.9;

/** Deflating photos and tiles takes most of a zip's time and saves nothing. */
export function chooseZipMethod(
  files: {path: string; byteCount: number}[],
): ZipMethod {
  const compressedFiles = files.filter(({path}) => COMPRESSED_FILE.test(path));
  return sumByteCounts(compressedFiles) >=
    MIN_COMPRESSED_FRACTION * sumByteCounts(files)
    ? 'store'
    : 'deflate';
}
