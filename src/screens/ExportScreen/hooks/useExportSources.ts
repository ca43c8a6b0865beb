import type {UseQueryResult} from '@tanstack/react-query';

import {countFeaturesByFolder, folderTable} from '@/database/folders';
import {countFeaturesByLayer, listLayers} from '@/database/layers';
import {projectTable} from '@/database/projects';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import type {Layer} from '@/models/layer';
import type {Project} from '@/models/project';
import type {FolderNode} from '@/survey/forms/folderTree';
import {listFolderTree} from '@/survey/forms/folderTree';

export interface ExportSources {
  project: Project;
  /** The layers that have features, top first. */
  layers: Layer[];
  folders: FolderNode[];
  /** By layer or folder ID. */
  featureCounts: Record<string, number>;
}

export function useExportSources(
  projectId: string,
): UseQueryResult<ExportSources> {
  return useStoredQuery({
    queryKey: ['exportSources', projectId],
    tables: ['projects', 'layers', 'folders', 'features'],
    async read(sql) {
      const featureCounts = {
        ...(await countFeaturesByLayer(sql, projectId)),
        ...(await countFeaturesByFolder(sql, projectId)),
      };
      return {
        project: await projectTable.get(sql, projectId),
        layers: (await listLayers(sql, projectId))
          .filter(layer => featureCounts[layer.id] > 0)
          .reverse(),
        folders: listFolderTree(await folderTable.list(sql, projectId)),
        featureCounts,
      };
    },
  });
}
