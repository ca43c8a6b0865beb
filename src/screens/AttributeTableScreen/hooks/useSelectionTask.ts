import {listFeatureIds} from '@/database/features/tableQuery';
import {useRuntime} from '@/hooks/useRuntime';
import type {Task} from '@/hooks/useTask';
import {useTask} from '@/hooks/useTask';
import type {TaskOptions} from '@/models/task';

type SelectionAction = (featureIds: string[], options: TaskOptions) => unknown;

/** Runs an action on the selected features, with progress and cancellation. A failure shows a toast. */
export function useSelectionTask(
  selectedRowIds: number[],
): Task<unknown, SelectionAction> {
  const {database} = useRuntime();
  return useTask(
    async (action: SelectionAction, options) =>
      action(await listFeatureIds(database, selectedRowIds), options),
    {showsErrorToast: true},
  );
}
