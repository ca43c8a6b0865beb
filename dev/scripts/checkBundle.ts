import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {relative} from 'node:path';

// Usage: checkBundle.ts BUNDLE, with its source map in BUNDLE.map.
// Fails if a release bundle holds preview or test code, or the URL of a host that is not listed here.
const FORBIDDEN_SOURCE =
  /^(dev|e2e|bench)\/|^src\/.*\.test\.|^node_modules\/react-native-web\//;
const URL_LITERAL = /["'`](?:https?|wss?):\/\/([\w-]+(?:\.[\w-]+)+)/g;
const EXAMPLE_HOST = /(^|\.)example\.(com|org)$/;
const UNCONTACTED_HOSTS = [
  // XML namespaces and schema identifiers.
  'fallback.namespace',
  'json-schema.org',
  'ns.adobe.com',
  'purl.org',
  'www.google.com',
  'www.opengis.net',
  'www.topografix.com',
  'www.w3.org',
  // Links in the libraries' error messages and comments.
  'a.com',
  'docs.swmansion.com',
  'github.com',
  'react.dev',
  // The default of netinfo's reachability check, which src/device/network.ts turns off.
  'clients3.google.com',
];

const bundlePath = process.argv[2];
const sourceMap: {sources: string[]} = JSON.parse(
  readFileSync(`${bundlePath}.map`, 'utf8'),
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

const urlMatches = readFileSync(bundlePath, 'utf8').matchAll(URL_LITERAL);
const hosts = new Set([...urlMatches].map(([, host]) => host));
const unknownHosts = [...hosts].filter(
  host => !EXAMPLE_HOST.test(host) && !UNCONTACTED_HOSTS.includes(host),
);
assert.deepEqual(
  unknownHosts,
  [],
  `The bundle names hosts that are not in UNCONTACTED_HOSTS: ${unknownHosts.join(', ')}`,
);
