import type { CameraRecorder } from './camera-recorder';
import type { DriveAccess } from './drive-volume';
import type { PinnedTransport, ServiceDiscovery } from './network';
import type { ContactBook, DocumentDirectory } from './personal-data';
import type {
  AppLifecycle,
  BackgroundExecution,
  BatteryState,
  Haptics,
  KeyValueStorage,
  MediaInspector,
  Notifications,
  Permissions,
  PhoneInfo,
  SecretStorage,
  Sharing,
} from './phone';
import type { PhotoLibrary, SourceReader } from './photo-library';

export type * from './backup-target';
export type * from './camera-recorder';
export type * from './computer-link';
export type * from './drive-volume';
export type * from './io';
export type * from './network';
export type * from './personal-data';
export type * from './phone';
export type * from './photo-library';

/** Everything that needs a device. The entry point creates these and passes them in. */
export interface Services {
  driveAccess: DriveAccess;
  photoLibrary: PhotoLibrary;
  sourceReader: SourceReader;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  phone: PhoneInfo;
  battery: BatteryState;
  permissions: Permissions;
  lifecycle: AppLifecycle;
  background: BackgroundExecution;
  notifications: Notifications;
  haptics: Haptics;
  sharing: Sharing;
  mediaInspector: MediaInspector;
  contacts: ContactBook;
  documents: DocumentDirectory;
  camera: CameraRecorder;
  transport: PinnedTransport;
  discovery: ServiceDiscovery;
  /** Receives failures that the app survives, for the device's local log. */
  logError: (error: unknown) => void;
}
