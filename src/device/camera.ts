import type {CameraService} from '@/services/CameraService';

export function createCameraService(): CameraService {
  return {};
}
