import {useEffect} from 'react';

import {createProjectArchive} from '@/archive/createProjectArchive';
import {ARCHIVE_MIME_TYPE} from '@/archive/manifest';
import {useRuntime} from '@/hooks/useRuntime';
import type {Task} from '@/hooks/useTask';
import {useTask} from '@/hooks/useTask';
import {useToast} from '@/hooks/useToast';

export function useProjectSharing(
  projectId: string,
): Task<boolean, {includesTiles: boolean}> {
  const runtime = useRuntime();
  const {showErrorToast} = useToast();
  const task = useTask(
    async ({includesTiles}: {includesTiles: boolean}, options) => {
      const path = await createProjectArchive(runtime, projectId, {
        ...options,
        includesTiles,
      });
      return runtime.services.documents.share(path, ARCHIVE_MIME_TYPE);
    },
  );
  useEffect(() => {
    if (task.failure) {
      showErrorToast(task.failure);
    }
  }, [task.failure, showErrorToast]);
  return task;
}
