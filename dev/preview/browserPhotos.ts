import type {CameraService} from '@/services/CameraService';
import type {FileService} from '@/services/FileService';
import type {PhotoLibraryService} from '@/services/PhotoLibraryService';

export function createBrowserCamera(_files: FileService): CameraService {
  return {};
}

export function createBrowserPhotoLibrary(
  _files: FileService,
): PhotoLibraryService {
  return {};
}
