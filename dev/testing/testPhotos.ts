import type {CameraService} from '@/services/CameraService';
import type {FileService} from '@/services/FileService';
import type {PhotoLibraryService} from '@/services/PhotoLibraryService';

export function createTestCamera(_files: FileService): CameraService {
  return {Preview: () => null};
}

export function createTestPhotoLibrary(
  _files: FileService,
): PhotoLibraryService {
  return {pick: async () => []};
}
