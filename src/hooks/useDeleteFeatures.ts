import {useTranslation} from 'react-i18next';

import {editFeaturesInBulk} from '@/database/features/editFeaturesInBulk';
import type {TaskOptions} from '@/models/task';
import {CancellationError} from '@/models/task';

import {useRuntime} from './useRuntime';
import {useToast} from './useToast';

type DeleteFeatures = (
  ids: string[],
  options?: TaskOptions,
) => Promise<boolean>;

/** The function deletes at once and offers Undo. It shows a failure itself, and then resolves to false. */
export function useDeleteFeatures(): DeleteFeatures {
  const {t} = useTranslation('editor');
  const {database} = useRuntime();
  const {showUndoToast, showErrorToast} = useToast();
  const setDeletedAt = (
    ids: string[],
    deletedAt: number | null,
    options?: TaskOptions,
  ) =>
    database.write(transaction =>
      editFeaturesInBulk(transaction, ids, {deletedAt}, options),
    );
  return async (ids, options) => {
    try {
      await setDeletedAt(ids, Date.now(), options);
    } catch (error) {
      if (!(error instanceof CancellationError)) {
        showErrorToast(error);
      }
      return false;
    }
    showUndoToast(t('deleted', {count: ids.length}), () =>
      setDeletedAt(ids, null),
    );
    return true;
  };
}
