import dayjs from 'dayjs';
import {createReader} from 'exifreader/core';
import {jpeg} from 'exifreader/formats';
import {gps} from 'exifreader/groups';
import {DateTimeOriginal, OffsetTimeOriginal} from 'exifreader/tags/exif';

import {detectImageFormat} from '@/models/imageFormat';
import type {Photo} from '@/models/photo';
import type {FileService} from '@/services/FileService';

export type PhotoMetadata = Pick<Photo, 'takenAt' | 'lat' | 'lon'>;

// The Exif segment is near the start of a JPEG file and at most 64 KiB long.
const HEADER_BYTE_COUNT = 128 * 1024;

/** Without an offset, the time is read in the phone's time zone. */
function parseExifTime(text = '', offset = ''): number | null {
  const parts = /^([12]\d{3}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/.exec(text);
  if (!parts) {
    return null;
  }
  const [, year, month, day, clockTime] = parts;
  const zone = /^[+-]\d\d:\d\d$/.test(offset) ? offset : '';
  const time = dayjs(`${year}-${month}-${day}T${clockTime}${zone}`);
  return time.isValid() ? time.valueOf() : null;
}

/** Reads when and where a JPEG photo was taken. What its Exif data lacks is null. */
export async function readPhotoMetadata(
  files: FileService,
  path: string,
): Promise<PhotoMetadata> {
  const header = await files.readRange(path, 0, HEADER_BYTE_COUNT);
  if (detectImageFormat(header) !== 'jpg') {
    return {takenAt: null, lat: null, lon: null};
  }
  const reader = createReader({
    formats: [jpeg],
    groups: [gps],
    tags: [DateTimeOriginal, OffsetTimeOriginal],
  });
  const tags = await reader.load(new Uint8Array(header).buffer);
  const {Latitude: lat = NaN, Longitude: lon = NaN} = tags.gps ?? {};
  // Android's photo picker withholds a position by zeroing it.
  const hasPosition =
    Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return {
    takenAt: parseExifTime(
      tags.exif?.DateTimeOriginal?.description,
      tags.exif?.OffsetTimeOriginal?.description,
    ),
    lat: hasPosition ? lat : null,
    lon: hasPosition ? lon : null,
  };
}
