import { createPhoneInfo } from './phone';

jest.mock('react-native-device-info', () => ({
  getModel: () => 'iPhone 15 Pro',
  getTotalDiskCapacity: async () => 128e9,
  getFreeDiskStorage: async (storageType) => (storageType === 'important' ? 9e9 : 2e9),
}));

test('the phone is named after its model', async () => {
  expect(await createPhoneInfo().getName()).toBe('iPhone 15 Pro');
});

test('free space includes what iOS can purge', async () => {
  expect(await createPhoneInfo().getCapacity()).toEqual({ totalBytes: 128e9, freeBytes: 9e9 });
});
