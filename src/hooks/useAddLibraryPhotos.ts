import type {UseMutationResult} from '@tanstack/react-query';
import {useMutation} from '@tanstack/react-query';

import {addFormPhoto} from '@/photos/addFormPhoto';
import type {PhotoOwner} from '@/photos/photoEdits';
import {readPhotoMetadata} from '@/photos/readPhotoMetadata';

import {useRuntime} from './useRuntime';

/** Opens the photo library and adds the chosen photos to the open form. The result is their count. */
export function useAddLibraryPhotos(
  owner: PhotoOwner,
): UseMutationResult<number, Error, void> {
  const runtime = useRuntime();
  const {files, photoLibrary} = runtime.services;
  return useMutation({
    async mutationFn() {
      const paths = await photoLibrary.pick();
      for (const path of paths) {
        const metadata = await readPhotoMetadata(files, path);
        await addFormPhoto(runtime, owner, path, metadata);
      }
      return paths.length;
    },
  });
}
