import type {BackgroundService} from './BackgroundService';
import type {BluetoothService} from './BluetoothService';
import type {CameraService} from './CameraService';
import type {DocumentService} from './DocumentService';
import type {FeedbackService} from './FeedbackService';
import type {FileService} from './FileService';
import type {GraphicsService} from './GraphicsService';
import type {HttpService} from './HttpService';
import type {KeepAwakeService} from './KeepAwakeService';
import type {LocaleService} from './LocaleService';
import type {LocationService} from './LocationService';
import type {MotionService} from './MotionService';
import type {NetworkService} from './NetworkService';
import type {NotificationService} from './NotificationService';
import type {PermissionService} from './PermissionService';
import type {PhotoLibraryService} from './PhotoLibraryService';
import type {SecretService} from './SecretService';
import type {SoundService} from './SoundService';
import type {SqliteService} from './SqliteService';
import type {TcpService} from './TcpService';
import type {ZipService} from './ZipService';

/** Everything outside JavaScript. The entry point passes the implementations to `App`. */
export interface DeviceServices {
  background: BackgroundService;
  bluetooth: BluetoothService;
  camera: CameraService;
  documents: DocumentService;
  feedback: FeedbackService;
  files: FileService;
  graphics: GraphicsService;
  http: HttpService;
  keepAwake: KeepAwakeService;
  locale: LocaleService;
  location: LocationService;
  motion: MotionService;
  network: NetworkService;
  notifications: NotificationService;
  permissions: PermissionService;
  photoLibrary: PhotoLibraryService;
  secrets: SecretService;
  sound: SoundService;
  sqlite: SqliteService;
  tcp: TcpService;
  zip: ZipService;
}
