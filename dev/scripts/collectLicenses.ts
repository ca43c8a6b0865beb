import {readdirSync, readFileSync, writeFileSync} from 'node:fs';

import packageJson from '../../package.json';

// Usage: collectLicenses.ts SOURCE_MAP... Writes the licence of each package in the given release bundles.
const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE = /^(licen[sc]e|copying)/i;
// These are compiled into the app, or are files rather than modules.
const OTHER_LICENSES = [
  {
    name: 'Pretendard',
    license: 'OFL-1.1',
    text: readFileSync('src/assets/fonts/LICENSE.txt', 'utf8'),
  },
  {
    name: 'Natural Earth',
    license: 'Public domain',
    text: 'Made with Natural Earth, whose map data is in the public domain.',
  },
];

function readLicense(directory: string) {
  const {name, license} = JSON.parse(
    readFileSync(`${directory}/package.json`, 'utf8'),
  );
  const fileName = readdirSync(directory).find(file => LICENSE_FILE.test(file));
  const text = fileName
    ? readFileSync(`${directory}/${fileName}`, 'utf8')
    : String(license);
  return {name: String(name), license: String(license), text};
}

const sourcePaths: string[] = process.argv
  .slice(2)
  .flatMap(path => JSON.parse(readFileSync(path, 'utf8')).sources);
const directories = new Set([
  ...sourcePaths.flatMap(path => PACKAGE_DIRECTORY.exec(path)?.[0] ?? []),
  // A dependency with only native code is in no bundle.
  ...Object.keys(packageJson.dependencies).map(name => `node_modules/${name}`),
]);
const licensesByName = new Map(
  [...[...directories].map(readLicense), ...OTHER_LICENSES].map(entry => [
    entry.name,
    entry,
  ]),
);
const licenses = [...licensesByName.values()]
  .map(entry => ({
    ...entry,
    text: entry.text.replace(/(?<=\S)[ \r]*\n *(?=\w)/g, ' ').trim(),
  }))
  .sort((first, second) => first.name.localeCompare(second.name));

writeFileSync(
  'src/assets/licenses.json',
  `${JSON.stringify(licenses, null, 1)}\n`,
);
