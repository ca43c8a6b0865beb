import {createProject} from '@/database/projects';
import type {ExportRequest} from '@/formats/export/exportFeatures';
import {exportFeatures} from '@/formats/export/exportFeatures';

import type {TestLayer} from './createTestLayer';
import {createTestLayer} from './createTestLayer';
import {createTestStorage} from './createTestStorage';

/** Stores `layers` in a new project, exports them and returns the file's path. */
export async function exportTestLayers(
  layers: TestLayer[],
  options: Pick<ExportRequest, 'format' | 'system'>,
): Promise<string> {
  const context = await createTestStorage();
  const project = await context.database.write(transaction =>
    createProject(transaction, 'Survey'),
  );
  for (const layer of layers) {
    await createTestLayer(context, project.id, layer);
  }
  const {path} = await exportFeatures(context, {
    projectId: project.id,
    name: project.name,
    ...options,
  });
  return path;
}
