import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';

import {LANGUAGES} from '@/locales/languages';

import {createInfoPlistStrings} from '../locales/infoPlistStrings';

for (const {path, text} of LANGUAGES.map(createInfoPlistStrings)) {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, text);
}
