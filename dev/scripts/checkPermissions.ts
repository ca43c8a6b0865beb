import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';

import packageJson from '../../package.json';

// Fails if a library's manifest adds an Android permission that the app's manifest neither declares nor removes.
const PERMISSION_NAME = /<uses-permission\s[^>]*?android:name="([^"]+)"/g;

function listPermissions(manifestPath: string): string[] {
  const matches = readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_NAME);
  return [...matches].map(([, name]) => name);
}

const appPermissions = listPermissions(
  'android/app/src/main/AndroidManifest.xml',
);
const libraryManifestPaths = Object.keys(packageJson.dependencies)
  .flatMap(name => [
    `node_modules/${name}/android/src/main/AndroidManifest.xml`,
    `node_modules/${name}/android/src/main/AndroidManifestNew.xml`,
  ])
  .filter(path => existsSync(path));

for (const path of libraryManifestPaths) {
  for (const permission of listPermissions(path)) {
    assert.ok(
      appPermissions.includes(permission),
      `${path} adds ${permission}, which the app neither declares nor removes`,
    );
  }
}
console.log('The libraries add no Android permission');
