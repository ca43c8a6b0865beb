import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';

import packageJson from '../../package.json';

// Usage: checkAutolinking.ts CONFIG_JSON, the output of `react-native config`.
const ANDROID_ONLY_PACKAGES = ['react-native-bluetooth-classic'];

interface AutolinkingConfig {
  dependencies: Record<
    string,
    {platforms: {android: unknown; ios: unknown}} | undefined
  >;
}

const config: AutolinkingConfig = JSON.parse(
  readFileSync(process.argv[2], 'utf8'),
);
const nativePackageNames = Object.keys(packageJson.dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
);

for (const name of nativePackageNames) {
  const platforms = config.dependencies[name]?.platforms;
  assert.ok(platforms?.android, `${name} is not linked on Android`);
  assert.equal(
    Boolean(platforms.ios),
    !ANDROID_ONLY_PACKAGES.includes(name),
    `${name} has the wrong iOS linking`,
  );
  const gradlePath = `node_modules/${name}/android/build.gradle`;
  const usesJcenter =
    existsSync(gradlePath) &&
    /^\s*jcenter\(\)/m.test(readFileSync(gradlePath, 'utf8'));
  assert.ok(!usesJcenter, `${name} uses jcenter(), which Gradle 9 has removed`);
}
console.log(`${nativePackageNames.length} native packages are linked`);
