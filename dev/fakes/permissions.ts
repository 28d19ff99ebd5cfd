import type { PermissionName, Permissions, PermissionStatus } from '@portside/core';
import type { ShowPrompt } from './prompts';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

const STATUS_BY_ANSWER = { accept: 'granted', decline: 'denied', limit: 'limited' } as const;

export function createFakePermissions(
  initialStatuses: Partial<PermissionStatuses>,
  showPrompt: ShowPrompt,
  onChange: (name?: PermissionName) => void,
) {
  const statuses: PermissionStatuses = {
    photos: 'granted',
    camera: 'granted',
    microphone: 'granted',
    contacts: 'granted',
    notifications: 'granted',
    ...initialStatuses,
  };
  const openedScreens: ('settings' | 'photoSelection')[] = [];

  const controls = {
    setStatus(name: PermissionName, status: PermissionStatus) {
      statuses[name] = status;
      onChange(name);
    },
    getStatuses: (): PermissionStatuses => ({ ...statuses }),
    /** The system screens that the app opened, oldest first. */
    getOpenedScreens: () => [...openedScreens],
  };

  async function openScreen(screen: (typeof openedScreens)[number]) {
    openedScreens.push(screen);
    onChange();
  }

  const permissions: Permissions = {
    getStatus: async (name) => statuses[name],
    async request(name) {
      if (statuses[name] === 'undetermined') {
        controls.setStatus(name, STATUS_BY_ANSWER[await showPrompt({ kind: 'permission', name })]);
      }
      return statuses[name];
    },
    selectMorePhotos: () => openScreen('photoSelection'),
    openSettings: () => openScreen('settings'),
  };

  return { permissions, controls };
}
