import {join} from 'node:path';

import type {CorpusCheck} from '../checkCorpus';
import {checkVectorFile} from '../checkVectorFile';
import {listFileChecks} from '../importChecks';

export default function listChecks(corpusDirectory: string): CorpusCheck[] {
  return listFileChecks(join(corpusDirectory, 'geojson'), checkVectorFile);
}
