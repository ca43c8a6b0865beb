import type {UseQueryResult} from '@tanstack/react-query';

import {getSettingTable} from '@/database/settings';
import type {ProjectSources} from '@/database/tileSources';
import {getBaseMapSetting, readProjectSources} from '@/database/tileSources';

import {useStoredQuery} from './useStoredQuery';

const NO_SOURCES: ProjectSources = {
  baseMaps: [],
  baseMap: null,
  sourcesByLayerId: {},
};

export function useProjectSources(
  projectId: string,
): UseQueryResult<ProjectSources> {
  return useStoredQuery({
    queryKey: ['projectSources', projectId],
    tables: [
      'baseMaps',
      'rasterSources',
      'layers',
      getSettingTable(getBaseMapSetting(projectId)),
    ],
    read: sql => readProjectSources(sql, projectId),
  });
}

/** Has no sources until they are loaded. */
export function useRasterSources(projectId: string): ProjectSources {
  return useProjectSources(projectId).data ?? NO_SOURCES;
}
