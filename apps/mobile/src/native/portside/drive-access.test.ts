import { createDriveAccess } from './drive-access';
import { createNativeError, NativeDrive } from './native-mock';

jest.mock('portside-native', () => require('./native-mock'));

const SOURCE = { kind: 'document', path: 'notes.txt' };
const OPENED = { volumeId: 7, bookmark: 'renewed', rootUri: 'file:///LiveFiles/My%20Drive/' };

function createLifecycle(initialState = 'active') {
  const listeners = new Set();
  return {
    getState: () => initialState,
    subscribe: (listener) => (listeners.add(listener), () => listeners.delete(listener)),
    setState: (state) => listeners.forEach((listener) => listener(state)),
  };
}

const access = createDriveAccess(createLifecycle());

function openVolume() {
  NativeDrive.openVolume.mockResolvedValue(OPENED);
  return access.openVolume(['stale']);
}

beforeEach(() => jest.resetAllMocks());

describe('access', () => {
  test.each(['bookmark', null])('the picker resolves to %s', async (bookmark) => {
    NativeDrive.pickDrive.mockResolvedValue(bookmark);
    await expect(access.pickDrive()).resolves.toBe(bookmark);
  });

  test("the phone's own storage is refused", async () => {
    NativeDrive.pickDrive.mockRejectedValue(createNativeError('notExternalDrive'));
    await expect(access.pickDrive()).rejects.toMatchObject({ code: 'notExternalDrive' });
  });

  test('no attached drive resolves to null', async () => {
    NativeDrive.openVolume.mockResolvedValue(null);
    await expect(access.openVolume(['a', 'b'])).resolves.toBeNull();
    expect(NativeDrive.openVolume).toHaveBeenCalledWith(['a', 'b']);
  });

  test('a volume has the renewed bookmark', async () => {
    expect((await openVolume()).bookmark).toBe('renewed');
  });
});

describe('volume', () => {
  const calls = [
    ['close', [], 'closeVolume', []],
    ['getInfo', [], 'getInfo', []],
    ['listDirectory', [''], 'listDirectory', ['']],
    ['createDirectory', ['a/b'], 'createDirectory', ['a/b']],
    ['readText', ['a'], 'readText', ['a']],
    ['appendText', ['a', 'x\0y'], 'appendText', ['a', 'x\uFFFDy']],
    [
      'writeFile',
      [SOURCE, 'a', { modifiedAt: 5 }],
      'writeFile',
      ['a', SOURCE, 5, expect.any(Number)],
    ],
    ['flush', ['a'], 'flush', ['a']],
    ['hashFile', ['a'], 'hashFile', ['a', expect.any(Number)]],
    ['moveFile', ['a', 'b'], 'moveFile', ['a', 'b']],
    ['replaceFile', ['a', 'b'], 'replaceFile', ['a', 'b']],
    ['removeFile', ['a'], 'removeFile', ['a']],
  ];

  test.each(calls)('%s calls its own volume', async (name, args, nativeName, nativeArgs) => {
    const result = {};
    NativeDrive[nativeName].mockResolvedValue(result);
    await expect((await openVolume())[name](...args)).resolves.toBe(result);
    expect(NativeDrive[nativeName]).toHaveBeenCalledWith(7, ...nativeArgs);
  });

  test.each(calls)('%s rejects with a PortsideError', async (name, args, nativeName) => {
    NativeDrive[nativeName].mockRejectedValue(createNativeError('driveRemoved'));
    const expected = { name: 'PortsideError', code: 'driveRemoved' };
    await expect((await openVolume())[name](...args)).rejects.toMatchObject(expected);
  });

  test('a file URI is percent-encoded', async () => {
    expect((await openVolume()).getFileUri('Media/50% #é?.jpg')).toBe(
      'file:///LiveFiles/My%20Drive/Media/50%25%20%23%C3%A9%3F.jpg',
    );
  });

  test.each(['../a', 'a/../../b', '/a', 'a\0b'])('the path %j is refused', async (path) => {
    const volume = await openVolume();
    await expect(volume.removeFile(path)).rejects.toMatchObject({ code: 'invalidPath' });
    expect(() => volume.getFileUri(path)).toThrow('not a normalised relative path');
    expect(NativeDrive.removeFile).not.toHaveBeenCalled();
  });
});

describe('polling', () => {
  function subscribe(initialState) {
    const lifecycle = createLifecycle(initialState);
    const listener = jest.fn();
    return { lifecycle, listener, unsubscribe: createDriveAccess(lifecycle).subscribe(listener) };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('ticks every 1.5 s, under a system prompt too, and not in the background', () => {
    const { lifecycle, listener } = subscribe('active');
    jest.advanceTimersByTime(3000);
    lifecycle.setState('inactive');
    jest.advanceTimersByTime(1500);
    lifecycle.setState('background');
    jest.advanceTimersByTime(60_000);
    expect(listener).toHaveBeenCalledTimes(3);
  });

  test('after a background launch, ticks first on becoming active', () => {
    const { lifecycle, listener } = subscribe('background');
    jest.advanceTimersByTime(60_000);
    lifecycle.setState('active');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('stops when unsubscribed', () => {
    const { lifecycle, listener, unsubscribe } = subscribe('active');
    unsubscribe();
    lifecycle.setState('active');
    jest.advanceTimersByTime(60_000);
    expect(listener).not.toHaveBeenCalled();
  });
});
