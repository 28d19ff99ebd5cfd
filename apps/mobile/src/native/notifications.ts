import notifee, { AuthorizationStatus } from '@notifee/react-native';
import type { Notifications } from '@portside/core';
import { awaitLibraryCall } from './library-call';

const PERMITTED_STATUSES = [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL];

async function postIfPermitted(notification: { title: string; body: string }): Promise<void> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (PERMITTED_STATUSES.includes(authorizationStatus)) {
    await notifee.displayNotification(notification);
  }
}

export function createNotifications(): Notifications {
  return {
    post: (notification) => awaitLibraryCall('Local notification', postIfPermitted(notification)),
  };
}
