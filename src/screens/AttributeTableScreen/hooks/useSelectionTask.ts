import {useEffect} from 'react';

import {listFeatureIds} from '@/database/features/tableQuery';
import {useRuntime} from '@/hooks/useRuntime';
import {useTask} from '@/hooks/useTask';
import {useToast} from '@/hooks/useToast';
import type {TaskOptions} from '@/models/task';

type SelectionAction = (featureIds: string[], options: TaskOptions) => unknown;

/** Runs an action on the selected features, with progress and cancellation. A failure shows a toast. */
export function useSelectionTask(
  selectedRowIds: number[],
): ReturnType<typeof useTask<unknown, SelectionAction>> {
  const {database} = useRuntime();
  const {showErrorToast} = useToast();
  const task = useTask(async (action: SelectionAction, options) =>
    action(await listFeatureIds(database, selectedRowIds), options),
  );
  useEffect(() => {
    if (task.failure) {
      showErrorToast(task.failure);
    }
  }, [showErrorToast, task.failure]);
  return task;
}
