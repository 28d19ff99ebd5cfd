import { createMediaInspector } from './media-inspector';
import { createNativeError, NativeMedia, NativeStreams } from './native-mock';

jest.mock('portside-native', () => require('./native-mock'));

const REQUEST = { fileUri: 'file:///a.mov', cacheKey: 'key', maxPixelSize: 359.5 };
const inspector = createMediaInspector();

beforeEach(() => jest.resetAllMocks());

test('requests a thumbnail at a whole pixel size', async () => {
  const thumbnail = { uri: 'file:///cache/a.jpg', durationSec: 2 };
  NativeMedia.createThumbnail.mockResolvedValue(thumbnail);
  await expect(inspector.createThumbnail(REQUEST)).resolves.toEqual(thumbnail);
  expect(NativeMedia.createThumbnail.mock.lastCall.slice(1)).toEqual(['file:///a.mov', 'key', 360]);
});

test('an abort cancels the thumbnail', async () => {
  const controller = new AbortController();
  NativeMedia.createThumbnail.mockRejectedValue(createNativeError('cancelled'));
  const result = inspector.createThumbnail({ ...REQUEST, signal: controller.signal });
  controller.abort();
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  const [operationId] = NativeMedia.createThumbnail.mock.lastCall;
  expect(NativeStreams.cancelOperation).toHaveBeenCalledWith(operationId);
});

test('any other thumbnail failure is sourceUnreadable', async () => {
  NativeMedia.createThumbnail.mockRejectedValue(createNativeError('sourceMissing'));
  const result = inspector.createThumbnail(REQUEST);
  await expect(result).rejects.toMatchObject({ code: 'sourceUnreadable' });
});

test.each([12.5, null])('a playable duration of %s passes through', async (durationSec) => {
  NativeMedia.getPlayableDuration.mockResolvedValue(durationSec);
  await expect(inspector.getPlayableDuration('file:///a.mov')).resolves.toBe(durationSec);
});

test('a check that could not run rejects instead of calling the clip unplayable', async () => {
  NativeMedia.getPlayableDuration.mockRejectedValue(createNativeError('ioError'));
  const result = inspector.getPlayableDuration('file:///a.mov');
  await expect(result).rejects.toMatchObject({ code: 'ioError' });
});
