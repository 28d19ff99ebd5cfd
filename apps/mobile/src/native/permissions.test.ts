import * as library from 'react-native-permissions';
import { createPermissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const permissions = createPermissions();

test.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
  ['limited', 'limited'],
  ['granted', 'granted'],
])("the library's %s is %s", async (libraryStatus, expected) => {
  library.check.mockResolvedValue(libraryStatus);
  expect(await permissions.getStatus('photos')).toBe(expected);
});

test.each([
  ['photos', 'ios.permission.PHOTO_LIBRARY'],
  ['camera', 'ios.permission.CAMERA'],
  ['microphone', 'ios.permission.MICROPHONE'],
  ['contacts', 'ios.permission.CONTACTS'],
])('a request for %s asks for %s', async (name, libraryPermission) => {
  library.request.mockResolvedValue('blocked');
  expect(await permissions.request(name)).toBe('denied');
  expect(library.request).toHaveBeenLastCalledWith(libraryPermission);
});

test('notifications use their own check and request', async () => {
  library.checkNotifications.mockResolvedValue({ status: 'denied', settings: {} });
  library.requestNotifications.mockResolvedValue({ status: 'granted', settings: { alert: true } });
  expect(await permissions.getStatus('notifications')).toBe('undetermined');
  expect(await permissions.request('notifications')).toBe('granted');
});

test('selecting more photos without limited access rejects', async () => {
  library.openPhotoPicker.mockRejectedValue(new Error("Photo library permission isn't limited"));
  await expect(permissions.selectMorePhotos()).rejects.toMatchObject({ name: 'PortsideError' });
});

test('openSettings opens the Settings app', async () => {
  await permissions.openSettings();
  expect(library.openSettings).toHaveBeenCalled();
});
