import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';

import {describeError} from '@/locales/translateMessage';
import {initializeTranslations} from '@/locales/translations';
import {UserError} from '@/models/UserError';
import {listServerLayers} from '@/tiles/services/listServerLayers';
import {parseCapabilities} from '@/tiles/services/parseCapabilities';

/** Stands for the address of the file. A static document's own endpoints are used, and none is requested. */
const DOCUMENT_URL = 'https://file.invalid/capabilities.xml';

/** Prints the layers of a WMS or WMTS capabilities file as JSON. */
async function printLayers(path: string | undefined): Promise<void> {
  await initializeTranslations();
  if (!path) {
    throw new Error('Usage: npm run -s read-capabilities -- FILE');
  }
  const capabilities = await parseCapabilities(
    readFileSync(resolve(process.env.INIT_CWD ?? '', path)),
  );
  const layers = await listServerLayers(capabilities, DOCUMENT_URL);
  const rows = layers.map(({drawing, ...layer}) =>
    drawing instanceof UserError
      ? {...layer, problem: describeError(drawing)}
      : {
          ...layer,
          service: capabilities.service,
          projection: drawing.definition.projection,
          minZoom: drawing.minZoom,
          maxZoom: drawing.maxZoom,
        },
  );
  console.log(JSON.stringify(rows, null, 2));
}

printLayers(process.argv[2]).catch((error: Error) => {
  console.error(
    error instanceof UserError ? describeError(error) : error.message,
  );
  process.exitCode = 1;
});
