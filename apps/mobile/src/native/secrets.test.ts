import * as Keychain from 'react-native-keychain';
import { createSecretStorage } from './secrets';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const secrets = createSecretStorage();

test('a secret is stored for this phone only, readable while it is locked', async () => {
  await secrets.setSecret('computer-1', 'token');
  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('computer-1', 'token', {
    service: 'computer-1',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('a stored secret is read by its key', async () => {
  const item = { storage: 'keychain', service: 'a', username: 'a', password: 'token' };
  Keychain.getGenericPassword.mockImplementation(async ({ service }) => service === 'a' && item);
  expect(await secrets.getSecret('a')).toBe('token');
  expect(await secrets.getSecret('b')).toBeNull();
});

test('a keychain failure is not mistaken for a missing secret', async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));
  await expect(secrets.getSecret('a')).rejects.toMatchObject({ code: 'unknown' });
});

test('removal names only its own key', async () => {
  await secrets.removeSecret('a');
  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service: 'a' });
});
