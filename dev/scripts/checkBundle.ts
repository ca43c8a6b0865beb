import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {relative} from 'node:path';

// Usage: checkBundle.ts SOURCE_MAP. Fails if a release bundle holds preview or test code.
const FORBIDDEN_SOURCE =
  /^(dev|e2e|bench)\/|^src\/.*\.test\.|^node_modules\/react-native-web\//;

const sourceMap: {sources: string[]} = JSON.parse(
  readFileSync(process.argv[2], 'utf8'),
);
const sourcePaths = sourceMap.sources.map(source => relative('.', source));

assert.ok(
  sourcePaths.includes('src/device/createDeviceServices.ts'),
  'The bundle lacks the device services',
);
assert.deepEqual(
  sourcePaths.filter(path => FORBIDDEN_SOURCE.test(path)),
  [],
);
