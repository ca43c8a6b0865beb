import {existsSync, readdirSync} from 'node:fs';
import {basename, join, resolve} from 'node:path';

import {initializeTranslations} from '@/locales/translations';

export interface CorpusCheck {
  name: string;
  run(): Promise<void>;
}

type ListChecks = (corpusDirectory: string) => CorpusCheck[];

const CHECKS_DIRECTORY = join(__dirname, 'checks');

async function checkCorpus(
  directory?: string,
  topic?: string,
): Promise<boolean> {
  if (!directory || !existsSync(directory)) {
    console.error('Usage: npm run test:corpus -- DIRECTORY [TOPIC]');
    return false;
  }
  await initializeTranslations();
  const topics = readdirSync(CHECKS_DIRECTORY)
    .map(fileName => basename(fileName, '.ts'))
    .filter(name => topic === undefined || name === topic);
  let passedCount = 0;
  let failedCount = 0;
  for (const name of topics) {
    const listChecks: ListChecks = require(
      join(CHECKS_DIRECTORY, name),
    ).default;
    for (const check of listChecks(resolve(directory))) {
      try {
        await check.run();
        passedCount++;
        console.log(`ok      ${name}: ${check.name}`);
      } catch (error) {
        failedCount++;
        console.log(`FAILED  ${name}: ${check.name}\n${String(error)}`);
      }
    }
  }
  console.log(`${passedCount} passed, ${failedCount} failed`);
  return passedCount > 0 && failedCount === 0;
}

checkCorpus(process.argv[2], process.argv[3]).then(hasPassed => {
  process.exitCode = hasPassed ? 0 : 1;
});
