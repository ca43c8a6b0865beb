/** @jest-environment-options {"customExportConditions": ["react-native"]} */
import type * as ImportFilesModule from '@/formats/import/importFiles';

import {readImportedLayers} from '../../dev/node/readImportedLayers';
import type {TestShapefile} from '../../dev/testing/buildShapefile';
import {buildShapefile, ESRI_PRJ} from '../../dev/testing/buildShapefile';
import {prepareImport} from '../../dev/testing/importTestFiles';

// Its only part is native: a source of random bytes, which Node has already.
jest.mock('react-native-get-random-values', () => ({}));

const MISSING_GLOBALS = [
  'TextDecoder',
  'DOMParser',
  'DecompressionStream',
  'structuredClone',
  'WebAssembly',
  'Buffer',
];

/** Loads the import and its libraries anew, as the phone does. The stand-ins for storage stay loaded. */
function loadImportWithoutNodeGlobals(): typeof ImportFilesModule {
  jest.resetModules();
  // Metro resolves these names to the npm packages, where Jest would take Node's own modules.
  jest.doMock('buffer', () => jest.requireActual('buffer/'));
  jest.doMock('string_decoder', () => jest.requireActual('string_decoder/'));
  MISSING_GLOBALS.forEach(name => Reflect.deleteProperty(globalThis, name));
  Reflect.deleteProperty(Array.prototype, 'toSorted');
  Reflect.deleteProperty(Object, 'groupBy');
  Reflect.deleteProperty(Intl, 'PluralRules');
  require('./polyfills');
  return require('@/formats/import/importFiles');
}

function describeTree(name: string | Uint8Array, cpg?: string): TestShapefile {
  const records = [{parts: [[[501234.567, 5812345.678]]], cells: [name]}];
  return {prj: ESRI_PRJ.utm33n, columns: [['NAME', 'C', 20]], records, cpg};
}

it("imports shapefiles with the app's polyfills in place of what Hermes lacks", async () => {
  const {context, projectId, paths} = await prepareImport({
    ...buildShapefile('utf8', describeTree('Ñandú Żółw')),
    ...buildShapefile(
      'ansi',
      describeTree(Uint8Array.of(0xaf, 0xf3, 0xb3, 0x77), '1250'),
    ),
  });

  await loadImportWithoutNodeGlobals().importFiles(context, projectId, paths);

  const geometry = {
    coordinates: [
      expect.closeTo(15.018170713, 8),
      expect.closeTo(52.461283755, 8),
    ],
  };
  expect(await readImportedLayers(context.database, projectId)).toMatchObject([
    {features: [{name: 'Ñandú Żółw', geometry}]},
    {features: [{name: 'Żółw', geometry}]},
  ]);
});
