import {createProject} from '@/database/projects';
import {initializeTranslations} from '@/locales/translations';

import type {TemporaryStorage} from '../node/openTemporaryStorage';
import {createTestStorage} from './createTestStorage';

/** A new database with one empty project. */
export async function createTestProject(
  name = 'Plot A',
): Promise<{context: TemporaryStorage; projectId: string}> {
  await initializeTranslations();
  const context = await createTestStorage();
  const project = await context.database.write(transaction =>
    createProject(transaction, name),
  );
  return {context, projectId: project.id};
}
