import {UserError} from '@/models/UserError';

// Android reads ranges only below 2 GiB.
const MAX_FILE_BYTE_COUNT = 2_000_000_000;
const MAX_FEATURE_COUNT = 5_000_000;
const MAX_FIELD_COUNT = 1000;
const MAX_RECORD_BYTE_COUNT = 50_000_000;

export function checkFileSize(fileName: string, byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new UserError('importing:limits.fileSize', {
      fileName,
      limit: MAX_FILE_BYTE_COUNT / 1e9,
    });
  }
}

export function checkFeatureCount(featureCount: number): void {
  if (featureCount > MAX_FEATURE_COUNT) {
    throw new UserError('importing:limits.featureCount', {
      limit: MAX_FEATURE_COUNT,
    });
  }
}

export function checkFieldCount(fieldCount: number): void {
  if (fieldCount > MAX_FIELD_COUNT) {
    throw new UserError('importing:limits.fieldCount', {
      limit: MAX_FIELD_COUNT,
    });
  }
}

/** One feature is held in memory whole. */
export function checkRecordSize(byteCount: number): void {
  if (byteCount > MAX_RECORD_BYTE_COUNT) {
    throw new UserError('importing:limits.recordSize', {
      limit: MAX_RECORD_BYTE_COUNT / 1e6,
    });
  }
}
