import {useImperativeHandle} from 'react';
import {Platform, StyleSheet} from 'react-native';
import type {CameraDevice} from 'react-native-vision-camera';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import {toDegrees} from '@/models/angles';
import type {CameraPreviewProps} from '@/services/CameraService';
import {TYPICAL_FIELD_OF_VIEW_DEG} from '@/services/CameraService';

// The long side of a 4:3 frame that has the diagonal of 35 mm film.
const EQUIVALENT_FRAME_WIDTH_MM = 34.6;

/** Only iOS 26 and later report a 35 mm equivalent. Android's focal length is physical, without the sensor size. */
function getFieldOfViewDeg({focalLength}: CameraDevice): number {
  if (Platform.OS !== 'ios' || !focalLength) {
    return TYPICAL_FIELD_OF_VIEW_DEG;
  }
  const halfAngleRad = Math.atan(EQUIVALENT_FRAME_WIDTH_MM / 2 / focalLength);
  return toDegrees(2 * halfAngleRad);
}

export function CameraPreview({
  isActive,
  onStarted,
  onError,
  ref,
}: CameraPreviewProps) {
  const device = useCameraDevice('back', {physicalDevices: ['wide-angle']});
  // The default on iOS is HEIC, which Skia and most GIS software cannot read.
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});

  useImperativeHandle(ref, () => ({
    async takePhoto({usesFlash}) {
      const {filePath} = await photoOutput.capturePhotoToFile(
        {flashMode: usesFlash ? 'on' : 'off'},
        {},
      );
      return filePath;
    },
  }));

  return device ? (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="cover"
      enableNativeTapToFocusGesture
      onError={onError}
      onStarted={() =>
        onStarted?.({
          fieldOfViewDeg: getFieldOfViewDeg(device),
          hasFlash: device.hasFlash,
        })
      }
    />
  ) : null;
}
