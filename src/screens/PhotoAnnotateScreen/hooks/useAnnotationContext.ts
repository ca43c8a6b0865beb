import {Skia, useTypeface} from '@shopify/react-native-skia';
import type {UseQueryResult} from '@tanstack/react-query';
import {useQuery} from '@tanstack/react-query';

import boldFont from '@/assets/fonts/Pretendard-Bold.otf';
import {fonts} from '@/constants/theme';
import {useRuntime} from '@/hooks/useRuntime';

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
  const typeface = useTypeface(boldFont);
  return useQuery({
    queryKey: ['annotationContext', projectId, relativePath],
    enabled: typeface !== null,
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
      const fontProvider = Skia.TypefaceFontProvider.Make();
      fontProvider.registerFont(typeface!, fonts.bold);
      return {skia: Skia, fontProvider, image};
    },
  });
}
