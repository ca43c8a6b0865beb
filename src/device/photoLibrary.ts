import {launchImageLibrary} from 'react-native-image-picker';

import type {PhotoLibraryService} from '@/services/PhotoLibraryService';

import {convertFileUriToPath} from './fileUri';

const UNLIMITED_SELECTION = 0;

export function createPhotoLibraryService(): PhotoLibraryService {
  return {
    async pick() {
      const response = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: UNLIMITED_SELECTION,
        // Converts HEIC, which Skia cannot decode, to JPEG.
        assetRepresentationMode: 'compatible',
      });
      if (response.errorCode) {
        throw new Error(
          `launchImageLibrary failed with ${response.errorCode}: ${response.errorMessage}`,
        );
      }
      return (response.assets ?? []).flatMap(({uri}) =>
        uri ? [convertFileUriToPath(uri)] : [],
      );
    },
  };
}
