import type {UseQueryResult} from '@tanstack/react-query';

import {listFeaturePhotos} from '@/database/photos';
import {getSettingTable} from '@/database/settings';
import type {FormPhoto, PhotoOwner} from '@/photos/photoEdits';
import {getPhotoEditsSetting, listFormPhotos} from '@/photos/photoEdits';

import {useStoredQuery} from './useStoredQuery';

/** With `isEditing`, the photos include the unsaved changes of the feature's open form. */
export function usePhotos(
  {projectId, featureId}: PhotoOwner,
  isEditing: boolean,
): UseQueryResult<FormPhoto[]> {
  return useStoredQuery<FormPhoto[]>({
    queryKey: ['photos', featureId, isEditing],
    tables: ['photos', getSettingTable(getPhotoEditsSetting(projectId))],
    read: sql =>
      isEditing
        ? listFormPhotos(sql, {projectId, featureId})
        : listFeaturePhotos(sql, [featureId]),
  });
}
