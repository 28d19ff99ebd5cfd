import type { Haptics, Notifications, Permissions, Sharing } from '@portside/core';

/** The services whose only effect is outside the app. Each keeps a record, oldest first. */
export function createFakeFeedback(permissions: Permissions, onChange: () => void) {
  const posted: Parameters<Notifications['post']>[0][] = [];
  const triggered: Parameters<Haptics['trigger']>[0][] = [];
  const shared: string[][] = [];

  const notifications: Notifications = {
    async post(notification) {
      if ((await permissions.getStatus('notifications')) !== 'granted') return;
      posted.push(notification);
      onChange();
    },
  };
  const haptics: Haptics = { trigger: (kind) => void triggered.push(kind) };
  const sharing: Sharing = {
    async shareFiles(fileUris) {
      shared.push([...fileUris]);
      onChange();
    },
  };

  return {
    services: { notifications, haptics, sharing },
    controls: {
      notifications: { getPosted: () => [...posted] },
      haptics: { getTriggered: () => [...triggered] },
      sharing: { getShared: () => [...shared] },
    },
  };
}
