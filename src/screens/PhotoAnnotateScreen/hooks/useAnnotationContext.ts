import {Skia} from '@shopify/react-native-skia';
import type {UseQueryResult} from '@tanstack/react-query';
import {useQuery} from '@tanstack/react-query';

import {useRuntime} from '@/hooks/useRuntime';
import {usePainter} from '@/map/hooks/usePainter';
import {UserError} from '@/models/UserError';
import {resolvePhotoPath} from '@/photos/storePhoto';

import type {AnnotationContext} from '../annotations';

// Flattening holds the photo twice at 4 bytes a pixel. This admits the 50 MP sensors.
const MAX_MEGAPIXEL_COUNT = 52;

/** Loads the photo at `relativePath` in the project's directory. */
export function useAnnotationContext(
  projectId: string,
  relativePath: string,
): UseQueryResult<AnnotationContext> {
  const {files} = useRuntime().services;
  const fontProvider = usePainter()?.fontProvider;
  return useQuery({
    queryKey: ['annotationContext', projectId, relativePath],
    enabled: fontProvider !== undefined,
    gcTime: 0,
    structuralSharing: false,
    async queryFn() {
      const path = resolvePhotoPath(files, projectId, relativePath);
      const image =
        (await files.exists(path)) &&
        Skia.Image.MakeImageFromEncoded(
          await Skia.Data.fromURI(files.getUri(path)),
        );
      if (!image) {
        throw new UserError('photos:errors.unreadable');
      }
      if (image.width() * image.height() > MAX_MEGAPIXEL_COUNT * 1e6) {
        throw new UserError('photos:errors.tooLarge', {
          megapixels: MAX_MEGAPIXEL_COUNT,
        });
      }
      return {skia: Skia, fontProvider: fontProvider!, image};
    },
  });
}
