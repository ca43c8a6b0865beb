import type {CameraService} from '@/services/CameraService';

import {CameraPreview} from './CameraPreview';

export function createCameraService(): CameraService {
  return {Preview: CameraPreview};
}
