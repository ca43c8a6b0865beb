import type {Geometry} from '@/models/geometry';
import type {Steps} from '@/models/steps';
import type {SqlValue} from '@/services/SqliteService';

import {decodeCurvedWkb} from './decodeCurvedWkb';

const BLOB_HEADER_BYTE_COUNT = 8;
const ENVELOPE_BYTE_COUNTS = [0, 32, 48, 48, 64];
const EMPTY_GEOMETRY_FLAG = 0x10;

/** Throws `RangeError` for a damaged blob. */
export function* decodeGeometryBlob(blob: SqlValue): Steps<Geometry | null> {
  if (blob === null) {
    return null;
  }
  const envelopeByteCount =
    typeof blob === 'object'
      ? ENVELOPE_BYTE_COUNTS[(blob[3] >> 1) & 7]
      : undefined;
  if (
    typeof blob !== 'object' ||
    blob[0] !== 0x47 ||
    blob[1] !== 0x50 ||
    envelopeByteCount === undefined
  ) {
    throw new RangeError('The value is not a GeoPackage geometry blob');
  }
  return blob[3] & EMPTY_GEOMETRY_FLAG
    ? null
    : yield* decodeCurvedWkb(
        blob.subarray(BLOB_HEADER_BYTE_COUNT + envelopeByteCount),
      );
}
