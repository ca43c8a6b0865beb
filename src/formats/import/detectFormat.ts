import {getExtension} from '@/models/filePath';
import type {FileService} from '@/services/FileService';

import {hasZipSignature} from '../isProjectArchive';
import {readFileHead} from '../text/TextChunkReader';
import type {SourceFormat} from './ImportSource';
import type {InputFile} from './InputFiles';

export type FileKind =
  Exclude<SourceFormat, 'geopackage' | 'mbtiles'> | 'zip' | 'sqlite';

const SHAPEFILE_CODE = [0x00, 0x00, 0x27, 0x0a];
const MAX_CONTROL_FRACTION = 0.01;
const XML_ROOT = /<(?:[\w.-]+:)?([a-z][\w.-]*)[\s/>]/i;
const KML_ROOTS = ['kml', 'Document', 'Folder', 'Placemark', 'GroundOverlay'];
const JSON_START = /^\W{0,64}?\{\s*["}]/;

function detectXmlFormat(text: string, file: InputFile): FileKind | null {
  const rootName = XML_ROOT.exec(text.replace(/<!--[\s\S]*?(-->|$)/g, ''))?.[1];
  // A long comment can push the root element out of the text that is sampled.
  const name = rootName ?? getExtension(file.name);
  if (KML_ROOTS.includes(name)) {
    return 'kml';
  }
  return name === 'gpx' ? 'gpx' : null;
}

/** Text from a data logger can hold a stray zero byte, but not a stream of control characters. */
function isBinary(bytes: Uint8Array, text: string): boolean {
  const controlCount = [...text].filter(character => character < '\t').length;
  return (
    text.startsWith('%PDF') ||
    controlCount > bytes.length * MAX_CONTROL_FRACTION
  );
}

/** Decides by content. Any text that is neither XML nor JSON counts as CSV. */
export async function detectFileKind(
  files: FileService,
  file: InputFile,
): Promise<FileKind | null> {
  const {bytes, text} = await readFileHead(files, file);
  if (hasZipSignature(bytes)) {
    return 'zip';
  }
  if (SHAPEFILE_CODE.every((byte, index) => bytes[index] === byte)) {
    return 'shapefile';
  }
  if (text.startsWith('SQLite format 3')) {
    return 'sqlite';
  }
  const extension = getExtension(file.name);
  if (/^\s*<[?!a-z]/i.test(text)) {
    return (
      detectXmlFormat(text, file) ??
      (extension === 'csv' || extension === 'txt' ? 'csv' : null)
    );
  }
  if (
    JSON_START.test(text) ||
    (extension.endsWith('json') && text.includes('{'))
  ) {
    return 'geojson';
  }
  return text.trim() === '' || isBinary(bytes, text) ? null : 'csv';
}
