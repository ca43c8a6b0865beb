import type {ExportRequest} from '@/formats/export/exportFeatures';
import {exportFeatures} from '@/formats/export/exportFeatures';

import type {TestLayer} from './createTestLayer';
import {createTestLayer} from './createTestLayer';
import {createTestProject} from './createTestProject';

/** Stores `layers` in a new project, exports them and returns the file's path. */
export async function exportTestLayers(
  layers: TestLayer[],
  options: Pick<ExportRequest, 'format' | 'system'>,
): Promise<string> {
  const {context, projectId} = await createTestProject();
  for (const layer of layers) {
    await createTestLayer(context, projectId, layer);
  }
  const {path} = await exportFeatures(context, {
    projectId,
    name: 'Survey',
    ...options,
  });
  return path;
}
