import type {PhotoLibraryService} from '@/services/PhotoLibraryService';

export function createPhotoLibraryService(): PhotoLibraryService {
  return {};
}
