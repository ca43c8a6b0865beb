import type {UseMutationResult} from '@tanstack/react-query';
import {useMutation} from '@tanstack/react-query';

import {useLeaveScreen} from '@/hooks/useLeaveScreen';
import {useRuntime} from '@/hooks/useRuntime';
import {attachPhotoFile} from '@/photos/addFormPhoto';
import type {FormPhoto} from '@/photos/photoEdits';
import {createTemporaryDirectory} from '@/runtime/storagePaths';

import type {Annotation, AnnotationContext} from '../annotations';
import {flattenAnnotations} from '../annotations';

const CHUNK_BYTE_COUNT = 512 * 1024;

/** Gives the photo a flattened copy in the open form, then leaves the screen. The original is not touched. */
export function useSaveAnnotations(
  projectId: string,
  photo: FormPhoto,
  context: AnnotationContext,
): UseMutationResult<void, Error, Annotation[]> {
  const runtime = useRuntime();
  const {files, graphics} = runtime.services;
  const saving = useMutation({
    async mutationFn(annotations: Annotation[]) {
      const directory = await createTemporaryDirectory(files);
      const path = `${directory}/annotated.jpg`;
      try {
        const bytes = await flattenAnnotations(graphics, context, annotations);
        for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
          await files.appendFile(
            path,
            bytes.subarray(start, start + CHUNK_BYTE_COUNT),
          );
        }
        await attachPhotoFile(runtime, projectId, path, annotatedPath => ({
          ...photo,
          annotatedPath,
        }));
      } finally {
        await files.remove(directory);
      }
    },
  });
  useLeaveScreen(saving.isSuccess);
  return saving;
}
