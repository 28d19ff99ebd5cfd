import { createNativeError, NativeNetwork, NativeStreams } from './native-mock';
import { createPinnedTransport } from './pinned-transport';

jest.mock('portside-native', () => require('./native-mock'));

const REQUEST = {
  method: 'PUT',
  url: 'https://computer.local/files/9f2c',
  headers: { authorization: 'Bearer key' },
  certificateFingerprint: '11ab',
  idleTimeoutMs: 10_000,
};
const UPLOAD = { source: { kind: 'document', path: 'a' }, offset: 3, byteCount: 5 };
const { sendRequest } = createPinnedTransport();

beforeEach(() => jest.resetAllMocks());

test.each([
  [null, {}],
  ['{}', { text: '{}' }],
  [UPLOAD, { upload: UPLOAD }],
])('sends the body %j, and resolves for an error status', async (body, expected) => {
  const response = { status: 507, headers: {}, body: '', certificateFingerprint: '11ab' };
  NativeNetwork.sendRequest.mockResolvedValue(response);
  const { signal } = new AbortController();
  const result = sendRequest({ ...REQUEST, body, signal, onProgress: jest.fn() });
  await expect(result).resolves.toEqual(response);
  expect(NativeNetwork.sendRequest.mock.lastCall[1]).toStrictEqual({ ...REQUEST, ...expected });
});

test('reports the bytes sent', async () => {
  const onProgress = jest.fn();
  NativeNetwork.sendRequest.mockImplementation(async (operationId) =>
    NativeStreams.onProgress.emit({ operationId, byteCount: 2 }),
  );
  await sendRequest({ ...REQUEST, body: UPLOAD, onProgress });
  expect(onProgress).toHaveBeenCalledWith(2);
});

test.each(['network', 'certificateChanged', 'sourceMissing'])('rejects with %s', async (code) => {
  NativeNetwork.sendRequest.mockRejectedValue(createNativeError(code));
  const result = sendRequest({ ...REQUEST, body: UPLOAD });
  await expect(result).rejects.toMatchObject({ name: 'PortsideError', code });
});
