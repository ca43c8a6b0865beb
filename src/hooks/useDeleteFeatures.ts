import {useTranslation} from 'react-i18next';

import {updateFeatures} from '@/database/features/editFeatures';

import {useRuntime} from './useRuntime';
import {useToast} from './useToast';

/** The function deletes at once and offers Undo. It shows a failure itself, and then resolves to false. */
export function useDeleteFeatures(): (ids: string[]) => Promise<boolean> {
  const {t} = useTranslation('editor');
  const {database} = useRuntime();
  const {showUndoToast, showErrorToast} = useToast();
  return async ids => {
    const setDeletedAt = (deletedAt: number | null) =>
      database.write(transaction =>
        updateFeatures(transaction, ids, {deletedAt}),
      );
    try {
      await setDeletedAt(Date.now());
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    showUndoToast(t('deleted', {count: ids.length}), () => setDeletedAt(null));
    return true;
  };
}
