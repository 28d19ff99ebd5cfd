import { createKeyValueStorage } from './storage';

const mockDatabase = {
  getAllKeys: jest.fn(),
  getItem: jest.fn(),
  setItem: jest.fn(),
  removeMany: jest.fn(),
};
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockDatabase,
}));

beforeEach(() => jest.resetAllMocks());

test('reads come from the SQLite database', async () => {
  mockDatabase.getAllKeys.mockResolvedValue(['settings']);
  mockDatabase.getItem.mockImplementation(async (key) => (key === 'settings' ? '{}' : null));
  const storage = createKeyValueStorage();
  expect(await storage.getAllKeys()).toEqual(['settings']);
  expect(await storage.getItem('settings')).toBe('{}');
  expect(await storage.getItem('history')).toBeNull();
});

test.each([
  ['Error code: 13, message: database or disk is full', 'phoneFull'],
  ['Error code: 11, message: database disk image is malformed', 'unknown'],
])('a write that fails with "%s" rejects with %s', async (message, code) => {
  const cause = new Error(message);
  mockDatabase.setItem.mockRejectedValue(cause);
  await expect(createKeyValueStorage().setItem('key', 'value')).rejects.toMatchObject({
    name: 'PortsideError',
    code,
    cause,
  });
  expect(mockDatabase.setItem).toHaveBeenCalledWith('key', 'value');
});

test('a large removal is split into batches that cover every key', async () => {
  const keys = Array.from({ length: 1201 }, (_, index) => `record/${index}`);
  await createKeyValueStorage().removeMany(keys);
  const batches = mockDatabase.removeMany.mock.calls.map(([batch]) => batch);
  expect(batches.map((batch) => batch.length)).toEqual([500, 500, 201]);
  expect(batches.flat()).toEqual(keys);
});
