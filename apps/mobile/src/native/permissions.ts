import type { PermissionName, Permissions, PermissionStatus } from '@portside/core';
import {
  check,
  checkNotifications,
  openPhotoPicker,
  openSettings,
  PERMISSIONS,
  type PermissionStatus as LibraryStatus,
  request,
  requestNotifications,
} from 'react-native-permissions';
import { awaitLibraryCall } from './library-call';

/** Each needs its handler in the Podfile's `setup_permissions`. */
const LIBRARY_PERMISSIONS = {
  photos: PERMISSIONS.IOS.PHOTO_LIBRARY,
  camera: PERMISSIONS.IOS.CAMERA,
  microphone: PERMISSIONS.IOS.MICROPHONE,
  contacts: PERMISSIONS.IOS.CONTACTS,
};

/** The library's `denied` means not asked yet, and its `unavailable` includes a restriction. */
const STATUS_BY_LIBRARY_STATUS: Record<LibraryStatus, PermissionStatus> = {
  denied: 'undetermined',
  granted: 'granted',
  limited: 'limited',
  blocked: 'denied',
  unavailable: 'denied',
};

async function checkPermission(name: PermissionName): Promise<LibraryStatus> {
  if (name === 'notifications') return (await checkNotifications()).status;
  return check(LIBRARY_PERMISSIONS[name]);
}

async function requestPermission(name: PermissionName): Promise<LibraryStatus> {
  if (name === 'notifications') return (await requestNotifications(['alert', 'sound'])).status;
  return request(LIBRARY_PERMISSIONS[name]);
}

export function createPermissions(): Permissions {
  return {
    async getStatus(name) {
      const status = await awaitLibraryCall(`Check of ${name} access`, checkPermission(name));
      return STATUS_BY_LIBRARY_STATUS[status];
    },
    async request(name) {
      const status = await awaitLibraryCall(`Request for ${name} access`, requestPermission(name));
      return STATUS_BY_LIBRARY_STATUS[status];
    },
    selectMorePhotos: () => awaitLibraryCall('openPhotoPicker', openPhotoPicker()),
    openSettings: () => awaitLibraryCall('openSettings', openSettings()),
  };
}
