import iconv from 'iconv-lite';

import {decodeBinaryString, wrapInBuffer} from '@/formats/text/encodings';
import {createXmlParser} from '@/formats/xml/parseXml';
import type {XmlElement} from '@/formats/xml/XmlElement';
import {getDeclaredXmlEncoding} from '@/formats/xml/XmlFileReader';
import {createTimeSlicer} from '@/models/task';
import {UserError} from '@/models/UserError';

import {throwIfServiceException} from '../serverRequests';
import type {Capabilities} from './capabilities';
import {readWmsCapabilities} from './readWmsCapabilities';
import {readWmtsCapabilities} from './readWmtsCapabilities';

const CHUNK_BYTE_COUNT = 16_384;
const DECLARATION_BYTE_COUNT = 200;
const TAG_START_BYTE = 0x3c;
const UNUSED_ELEMENT_NAMES = new Set([
  'Abstract',
  'BoundingBox',
  'KeywordList',
  'Keywords',
  'LegendURL',
  'MetadataURL',
]);

async function parseDocument(
  bytes: Uint8Array,
  signal?: AbortSignal,
): Promise<XmlElement> {
  // Some servers put a byte order mark of another encoding before the declaration.
  const content = bytes.subarray(bytes.indexOf(TAG_START_BYTE));
  const head = decodeBinaryString(content.subarray(0, DECLARATION_BYTE_COUNT));
  const decoder = iconv.getDecoder(getDeclaredXmlEncoding(head));
  const parser = createXmlParser(({name}) => UNUSED_ELEMENT_NAMES.has(name));
  const slicer = createTimeSlicer(signal);
  for (let start = 0; start < content.length; start += CHUNK_BYTE_COUNT) {
    const chunk = content.subarray(start, start + CHUNK_BYTE_COUNT);
    parser.write(decoder.write(wrapInBuffer(chunk)));
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
  return parser.close();
}

/** Reads a WMS 1.1.1, WMS 1.3.0 or WMTS 1.0.0 document. Rejects with a `UserError` for anything else. */
export async function parseCapabilities(
  bytes: Uint8Array,
  signal?: AbortSignal,
): Promise<Capabilities> {
  const root = await parseDocument(bytes, signal).catch((error: unknown) => {
    throw error instanceof UserError
      ? new UserError('baseMaps:errors.notCapabilities', {}, {cause: error})
      : error;
  });
  switch (root.name) {
    case 'WMT_MS_Capabilities':
    case 'WMS_Capabilities':
      return readWmsCapabilities(root);
    case 'Capabilities':
      return readWmtsCapabilities(root);
    default:
      throwIfServiceException(bytes);
      throw new UserError('baseMaps:errors.notCapabilities');
  }
}
