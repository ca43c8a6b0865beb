import type {DeviceServices} from '@/services/DeviceServices';

import {createBackgroundService} from './background';
import {createBluetoothService} from './bluetooth';
import {createCameraService} from './camera';
import {createDocumentService} from './documents';
import {createFeedbackService} from './feedback';
import {createFileService} from './files';
import {createGraphicsService} from './graphics';
import {createHttpService} from './http';
import {createKeepAwakeService} from './keepAwake';
import {createLocaleService} from './locale';
import {createLocationService} from './location';
import {createMotionService} from './motion';
import {createNetworkService} from './network';
import {createNotificationService} from './notifications';
import {createPermissionService} from './permissions';
import {createPhotoLibraryService} from './photoLibrary';
import {createSecretService} from './secrets';
import {createSoundService} from './sound';
import {createSqliteService} from './sqlite';
import {createTcpService} from './tcp';
import {createZipService} from './zip';

export function createDeviceServices(): DeviceServices {
  const files = createFileService();
  return {
    background: createBackgroundService(),
    bluetooth: createBluetoothService(),
    camera: createCameraService(),
    documents: createDocumentService(files),
    feedback: createFeedbackService(),
    files,
    graphics: createGraphicsService(),
    http: createHttpService(),
    keepAwake: createKeepAwakeService(),
    locale: createLocaleService(),
    location: createLocationService(),
    motion: createMotionService(),
    network: createNetworkService(),
    notifications: createNotificationService(),
    permissions: createPermissionService(),
    photoLibrary: createPhotoLibraryService(),
    secrets: createSecretService(),
    sound: createSoundService(),
    sqlite: createSqliteService(),
    tcp: createTcpService(),
    zip: createZipService(),
  };
}
