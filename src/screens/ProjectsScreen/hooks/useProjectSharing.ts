import {createProjectArchive} from '@/archive/createProjectArchive';
import {ARCHIVE_MIME_TYPE} from '@/archive/manifest';
import {useRuntime} from '@/hooks/useRuntime';
import type {Task} from '@/hooks/useTask';
import {useTask} from '@/hooks/useTask';

interface ShareRequest {
  projectId: string;
  includesTiles: boolean;
}

export type ProjectSharing = Task<boolean, ShareRequest>;

export function useProjectSharing(): ProjectSharing {
  const runtime = useRuntime();
  return useTask(
    async ({projectId, includesTiles}: ShareRequest, options) => {
      const path = await createProjectArchive(runtime, projectId, {
        ...options,
        includesTiles,
      });
      return runtime.services.documents.share(path, ARCHIVE_MIME_TYPE);
    },
    {showsErrorToast: true},
  );
}
