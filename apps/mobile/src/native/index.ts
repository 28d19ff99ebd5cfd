import type { Services } from '@portside/core';
import type { Views } from '../views';
import { createBackgroundExecution } from './background';
import { createBatteryState } from './battery';
import { createCamera } from './camera';
import { createContactBook } from './contacts';
import { createServiceDiscovery } from './discovery';
import { createDocumentDirectory } from './documents';
import { createHaptics } from './haptics';
import { createAppLifecycle } from './lifecycle';
import { logError } from './log-error';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createPhoneInfo } from './phone';
import {
  createDriveAccess,
  createMediaInspector,
  createPhotoLibrary,
  createPinnedTransport,
  createSourceReader,
} from './portside';
import { createSecretStorage } from './secrets';
import { createSharing } from './sharing';
import { createKeyValueStorage } from './storage';
import { VideoPlayer } from './VideoPlayer';

/** Everything that `App` needs from an iPhone. */
export function createNativePlatform(): { services: Services; views: Views } {
  const lifecycle = createAppLifecycle();
  const { recorder, Viewfinder } = createCamera();
  return {
    services: {
      driveAccess: createDriveAccess(lifecycle),
      photoLibrary: createPhotoLibrary(),
      sourceReader: createSourceReader(),
      storage: createKeyValueStorage(),
      secrets: createSecretStorage(),
      phone: createPhoneInfo(),
      battery: createBatteryState(),
      permissions: createPermissions(),
      lifecycle,
      background: createBackgroundExecution(lifecycle),
      notifications: createNotifications(),
      haptics: createHaptics(),
      sharing: createSharing(),
      mediaInspector: createMediaInspector(),
      contacts: createContactBook(),
      documents: createDocumentDirectory(),
      camera: recorder,
      transport: createPinnedTransport(),
      discovery: createServiceDiscovery(lifecycle),
      logError,
    },
    views: { Viewfinder, VideoPlayer },
  };
}
