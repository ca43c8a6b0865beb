import assert from 'node:assert/strict';
import {Buffer, isUtf8} from 'node:buffer';
import {join} from 'node:path';

import {WGS84} from '@/geodesy/systemProperties';

import type {CorpusCheck} from '../checkCorpus';
import type {ExpectedLayer} from '../checkVectorFile';
import {checkVectorFile} from '../checkVectorFile';
import {importCorpusFile, listFileChecks} from '../importChecks';

/** GDAL follows the language driver byte even when the text is valid UTF-8, and so records `Ã©` for `é`. */
function repairGarbledText(layer: ExpectedLayer): ExpectedLayer {
  const garbled = layer.non_ascii_sample?.value ?? '';
  const bytes = Buffer.from(garbled, 'latin1');
  return garbled !== '' && layer.encoding === 'ISO-8859-1' && isUtf8(bytes)
    ? JSON.parse(
        JSON.stringify(layer).replaceAll(garbled, bytes.toString('utf8')),
      )
    : layer;
}

async function checkShapefile(
  path: string,
  {layers}: {layers: ExpectedLayer[]},
): Promise<void> {
  const [{crs, encoding, is_encoding_declared}] = layers;
  const answers = {
    system: crs ? undefined : WGS84,
    encoding:
      encoding && !is_encoding_declared ? encoding.toLowerCase() : undefined,
  };
  if (answers.system || answers.encoding) {
    await assert.rejects(importCorpusFile(path), /importing:questions/);
  }
  await checkVectorFile(path, {layers: layers.map(repairGarbledText)}, answers);
}

export default function listChecks(corpusDirectory: string): CorpusCheck[] {
  return listFileChecks(join(corpusDirectory, 'shapefile'), checkShapefile);
}
