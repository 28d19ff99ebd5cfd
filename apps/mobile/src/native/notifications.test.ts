import notifee from '@notifee/react-native';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: { getNotificationSettings: jest.fn(), displayNotification: jest.fn() },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
}));

const notification = { title: 'Backup finished', body: '20 items copied' };

beforeEach(() => jest.resetAllMocks());

test.each([
  [-1, []],
  [0, []],
  [1, [[notification]]],
  [2, [[notification]]],
])('authorization status %d posts %j', async (authorizationStatus, expectedCalls) => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  await createNotifications().post(notification);
  expect(notifee.displayNotification.mock.calls).toEqual(expectedCalls);
});

test('a failed post rejects', async () => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
  notifee.displayNotification.mockRejectedValue(new Error('Notifications are not allowed'));
  await expect(createNotifications().post(notification)).rejects.toMatchObject({ code: 'unknown' });
});
