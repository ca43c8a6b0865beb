import type {FileService} from '@/services/FileService';

import {hasZipSignature} from '../isProjectArchive';
import {readFileHead} from '../text/TextChunkReader';
import type {SourceFormat} from './ImportSource';
import type {InputFile} from './InputFiles';
import {getExtension} from './InputFiles';

export type FileKind =
  Exclude<SourceFormat, 'geopackage' | 'mbtiles'> | 'zip' | 'sqlite';

const SHAPEFILE_CODE = [0x00, 0x00, 0x27, 0x0a];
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
  if (/^\s*<[?!a-z]/i.test(text)) {
    return detectXmlFormat(text, file);
  }
  if (JSON_START.test(text)) {
    return 'geojson';
  }
  return text.trim() === '' || text.includes('\0') || text.startsWith('%PDF')
    ? null
    : 'csv';
}
