import type {UseQueryResult} from '@tanstack/react-query';

import {measureProjectByteCount} from '@/archive/createProjectArchive';
import {measureMapByteCount, selectAllMaps} from '@/archive/maps/packMaps';
import type {ProjectSummary} from '@/database/projects';
import {listProjectSummaries} from '@/database/projects';
import {useRuntime} from '@/hooks/useRuntime';
import {useStoredQuery} from '@/hooks/useStoredQuery';

interface StorageUse {
  /** Largest first. */
  projects: (ProjectSummary & {byteCount: number})[];
  tileByteCount: number;
  cacheByteCount: number;
  freeByteCount: number;
}

export function useStorageUse(): UseQueryResult<StorageUse> {
  const runtime = useRuntime();
  return useStoredQuery({
    queryKey: ['storageUse'],
    tables: ['offlineRegions'],
    async read(sql) {
      const projects = await Promise.all(
        (await listProjectSummaries(sql)).map(async project => ({
          ...project,
          byteCount: await measureProjectByteCount(runtime, project.id),
        })),
      );
      return {
        projects: projects.sort(
          (first, second) => second.byteCount - first.byteCount,
        ),
        tileByteCount: await measureMapByteCount(
          runtime,
          await selectAllMaps(sql),
        ),
        cacheByteCount: await runtime.tiles.cache.readByteCount(),
        freeByteCount: await runtime.services.files.getFreeByteCount(),
      };
    },
  });
}
