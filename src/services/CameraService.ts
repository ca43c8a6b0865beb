import type {ComponentType, Ref} from 'react';

/** The angle across the long side of a 4:3 frame at 26 mm equivalent, the usual main camera. */
export const TYPICAL_FIELD_OF_VIEW_DEG = 67;

export interface CameraHandle {
  /** Returns the path of a temporary JPEG file, which the caller removes. */
  takePhoto(options: {usesFlash: boolean}): Promise<string>;
}

export interface CameraDetails {
  /** The angle across the long side of the 4:3 frame, before the view crops it. */
  fieldOfViewDeg: number;
  hasFlash: boolean;
}

export interface CameraPreviewProps {
  /** False releases the camera. */
  isActive: boolean;
  onStarted?: (details: CameraDetails) => void;
  onError: (error: Error) => void;
  ref?: Ref<CameraHandle>;
}

export interface CameraService {
  /** The back camera. It fills its parent, cropping the frame. Mount it only with the camera permission. */
  Preview: ComponentType<CameraPreviewProps>;
}
