import {createElement} from 'react';

import type {CameraService} from '@/services/CameraService';
import type {FileService} from '@/services/FileService';
import type {PhotoLibraryService} from '@/services/PhotoLibraryService';

import {pickBrowserFiles} from './browserDocuments';
import {GeneratedCameraPreview} from './GeneratedCameraPreview';

export function createBrowserCamera(files: FileService): CameraService {
  return {
    Preview: props => createElement(GeneratedCameraPreview, {...props, files}),
  };
}

export function createBrowserPhotoLibrary(
  files: FileService,
): PhotoLibraryService {
  return {
    async pick() {
      const documents = await pickBrowserFiles(files, {
        multiple: true,
        accept: 'image/*',
      });
      return documents.map(({path}) => path);
    },
  };
}
