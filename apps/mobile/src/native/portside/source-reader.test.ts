import { PortsideError } from '@portside/core';
import { createNativeError, NativeStreams } from './native-mock';
import { createSourceReader } from './source-reader';

jest.mock('portside-native', () => require('./native-mock'));

const SOURCE = { kind: 'resource', assetId: 'a', resourceId: 'r', allowsDownload: false };
const DIGEST = { byteSize: 9, contentHash: 'c', sha256: 's' };
const { hashSource } = createSourceReader();

function startHashing(options) {
  let settle;
  NativeStreams.hashSource.mockReturnValueOnce(
    new Promise((resolve, reject) => (settle = { resolve, reject })),
  );
  const result = hashSource(SOURCE, options);
  return { ...settle, result, operationId: NativeStreams.hashSource.mock.lastCall[0] };
}

beforeEach(() => jest.resetAllMocks());

test('resolves to the digest of the source', async () => {
  NativeStreams.hashSource.mockResolvedValue(DIGEST);
  await expect(hashSource(SOURCE)).resolves.toEqual(DIGEST);
  expect(NativeStreams.hashSource).toHaveBeenCalledWith(expect.any(Number), SOURCE);
});

test('keeps the text after a NUL', async () => {
  await hashSource({ kind: 'text', text: 'a\0b' });
  expect(NativeStreams.hashSource.mock.lastCall[1]).toEqual({ kind: 'text', text: 'a\uFFFDb' });
});

test.each([
  [createNativeError('cloudOnly'), 'cloudOnly'],
  [createNativeError('EUNSPECIFIED'), 'unknown'],
  [new TypeError('bad argument'), 'unknown'],
])('maps %s to %s', async (cause, code) => {
  NativeStreams.hashSource.mockRejectedValue(cause);
  const error = await hashSource(SOURCE).catch((error) => error);
  expect(error).toBeInstanceOf(PortsideError);
  expect(error).toMatchObject({ code, cause });
});

test('reports its own progress only, and ends with the full size', async () => {
  const onProgress = jest.fn();
  const { operationId, resolve, result } = startHashing({ onProgress });
  NativeStreams.onProgress.emit({ operationId, byteCount: 4 });
  NativeStreams.onProgress.emit({ operationId: operationId + 1, byteCount: 5 });
  resolve(DIGEST);
  await result;
  NativeStreams.onProgress.emit({ operationId, byteCount: 6 });
  expect(onProgress.mock.calls).toEqual([[4], [9]]);
});

test('an abort cancels its own operation, and rejects when that has stopped', async () => {
  const controller = new AbortController();
  const { operationId, reject, result } = startHashing({ signal: controller.signal });
  startHashing({});
  controller.abort();
  expect(NativeStreams.cancelOperation.mock.calls).toEqual([[operationId]]);
  reject(createNativeError('cancelled'));
  await expect(result).rejects.toMatchObject({ code: 'cancelled', message: 'native cancelled' });
});

test('an aborted signal starts nothing', async () => {
  const controller = new AbortController();
  controller.abort();
  const result = hashSource(SOURCE, { signal: controller.signal });
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(NativeStreams.hashSource).not.toHaveBeenCalled();
});
