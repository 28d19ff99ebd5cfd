import { join, resolve } from 'node:path';
import type { Contact, Services, StorageCapacity } from '@portside/core';
import { createFakeBackground } from './background';
import { createFakeCamera } from './camera';
import { createFakeBattery, createFakeLifecycle, createFakePhoneInfo } from './device-state';
import { createFakeDrive } from './drive';
import type { DriveSettings } from './drive/settings';
import { createEmitter } from './emitter';
import { createFakeFeedback } from './feedback';
import { createFakeLibrary } from './library';
import { createFakeMediaInspector } from './media/inspector';
import { createFakeDiscovery } from './network/discovery';
import { createFakeTransport } from './network/transport';
import { createFakePermissions, type PermissionStatuses } from './permissions';
import { createFakeContacts, createFakeDocuments } from './personal-data';
import { createFakePrompts, type PromptModes } from './prompts';
import { createFakeSources } from './sources';
import { createFakeStorage } from './storage';

export interface FakePhoneOptions {
  /** The phone's storage. An empty or missing directory is a fresh install. */
  stateDirectory: string;
  libraryDirectory: string;
  /** Attached from the start. Without it, `drive.plug()` attaches one in the state directory. */
  driveDirectory?: string;
  drive?: Partial<DriveSettings>;
  /** Each is `granted` by default. */
  permissions?: Partial<PermissionStatuses>;
  /** Each is `accept` by default. */
  prompts?: Partial<PromptModes>;
  name?: string;
  capacity?: StorageCapacity;
  contacts?: Partial<Contact>[];
  /** Also receives what `controls.getLoggedErrors` records. */
  logError?: (error: unknown) => void;
}

export type FakePhone = ReturnType<typeof createFakePhone>;
export type FakeControls = FakePhone['controls'];

const DEFAULT_CAPACITY: StorageCapacity = { totalBytes: 128e9, freeBytes: 24e9 };

/** Creates every service of a phone, and the controls that play its user and its hardware. */
export function createFakePhone(options: FakePhoneOptions) {
  const { name = 'iPhone', capacity = DEFAULT_CAPACITY } = options;
  const stateDirectory = resolve(options.stateDirectory);
  const documentsDirectory = join(stateDirectory, 'documents');
  const { subscribe, emit: onChange } = createEmitter();
  const loggedErrors: unknown[] = [];

  const prompts = createFakePrompts(options.prompts ?? {}, onChange);
  const { showPrompt } = prompts;
  const permissions = createFakePermissions(options.permissions ?? {}, showPrompt, (permission) => {
    if (permission === 'photos') library.controls.signalChange();
    onChange();
  });
  const library = createFakeLibrary({
    libraryDirectory: resolve(options.libraryDirectory),
    stateDirectory,
    getPermissionStatus: () => permissions.controls.getStatuses().photos,
    showPrompt,
  });
  const sources = createFakeSources(documentsDirectory, library.locateResource);
  const drive = createFakeDrive({
    directory: options.driveDirectory ?? join(stateDirectory, 'drive'),
    settings: options.drive ?? {},
    openSource: sources.openSource,
    showPrompt,
    onChange,
  });
  if (options.driveDirectory !== undefined) drive.controls.plug();
  const camera = createFakeCamera(drive.controls, onChange);
  const storage = createFakeStorage(stateDirectory);
  const phone = createFakePhoneInfo(name, capacity, onChange);
  const battery = createFakeBattery(onChange);
  const lifecycle = createFakeLifecycle(onChange);
  const background = createFakeBackground(onChange);
  const feedback = createFakeFeedback(permissions.permissions, onChange);
  const contacts = createFakeContacts(options.contacts ?? [], permissions.permissions);
  const documents = createFakeDocuments(documentsDirectory);
  const network = createFakeTransport(sources.openSource);
  const discovery = createFakeDiscovery(onChange);

  const services: Services = {
    driveAccess: drive.driveAccess,
    photoLibrary: library.photoLibrary,
    sourceReader: sources.sourceReader,
    storage: storage.storage,
    secrets: storage.secrets,
    phone: phone.phone,
    battery: battery.battery,
    permissions: permissions.permissions,
    lifecycle: lifecycle.lifecycle,
    background: background.background,
    ...feedback.services,
    mediaInspector: createFakeMediaInspector(join(stateDirectory, 'thumbnails')),
    contacts: contacts.contacts,
    documents: documents.documents,
    camera: camera.camera,
    transport: network.transport,
    discovery: discovery.discovery,
    logError(error) {
      loggedErrors.push(error);
      options.logError?.(error);
    },
  };

  const controls = {
    drive: drive.controls,
    library: library.controls,
    sources: sources.controls,
    prompts: prompts.controls,
    permissions: permissions.controls,
    storage: storage.controls,
    phone: phone.controls,
    battery: battery.controls,
    lifecycle: lifecycle.controls,
    background: background.controls,
    ...feedback.controls,
    contacts: contacts.controls,
    documents: documents.controls,
    camera: camera.controls,
    network: network.controls,
    discovery: discovery.controls,
    getLoggedErrors: () => [...loggedErrors],
    /** Calls `listener` when a prompt opens or closes, or the state of a device changes. */
    subscribe,
    /** Ends drive operations and connections, so that the process can exit. */
    dispose() {
      camera.controls.failRecording();
      drive.controls.remove();
      network.controls.closeConnections();
    },
  };

  return { services, controls };
}
