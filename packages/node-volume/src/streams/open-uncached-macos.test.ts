// `mmap`, `msync` and `munmap` call the host's C library: Linux shares their prototypes and flags.
// `fcntl` is a stub, because only macOS has `F_NOCACHE`.
import {
  closeSync,
  fstatSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { constants, tmpdir } from 'node:os';
import { join } from 'node:path';
import koffi from 'koffi';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { openUncached } from './open-uncached';

const CONTENT = 'photo bytes';
const F_NOCACHE = 48;
const MS_INVALIDATE = 2;
const hostPlatform = process.platform;
const systemCalls = { fcntl: vi.fn(), mmap: vi.fn(), msync: vi.fn(), munmap: vi.fn() };
type SystemCallName = keyof typeof systemCalls;

vi.mock('./load-koffi.cjs', () => ({
  loadKoffi: () => ({ errno: koffi.errno, load: () => ({ func: bindSystemCall }) }),
}));

function bindSystemCall(prototype: string) {
  const hostFunction = koffi.load(null).func(prototype);
  const name = hostFunction.info.name as SystemCallName;
  return systemCalls[name].mockImplementation(name === 'fcntl' ? () => 0 : hostFunction);
}

function failNextCall(name: SystemCallName, code: keyof typeof constants.errno) {
  systemCalls[name].mockImplementationOnce(() => {
    koffi.errno(constants.errno[code]);
    return -1;
  });
}

describe.skipIf(hostPlatform === 'win32')('when process.platform is darwin', () => {
  let directory: string;
  let filePath: string;

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'portside-uncached-'));
    filePath = join(directory, 'IMG_0001.HEIC');
    writeFileSync(filePath, CONTENT);
    Object.defineProperty(process, 'platform', { value: 'darwin' });
    vi.clearAllMocks();
  });

  afterEach(() => {
    Object.defineProperty(process, 'platform', { value: hostPlatform });
    rmSync(directory, { recursive: true });
  });

  function openTestFile() {
    const descriptor = openUncached(filePath);
    onTestFinished(() => closeSync(descriptor));
    return descriptor;
  }

  it('F_NOCACHE is set on the descriptor', () => {
    const descriptor = openTestFile();
    expect(systemCalls.fcntl).toHaveBeenCalledExactlyOnceWith(descriptor, F_NOCACHE, 'int', 1);
  });

  it('every page of a file over 4 GiB is invalidated', () => {
    const byteSize = 2 ** 32 + 1;
    truncateSync(filePath, byteSize);
    openTestFile();
    const address = systemCalls.mmap.mock.results[0]?.value;
    expect(systemCalls.msync).toHaveBeenCalledExactlyOnceWith(address, byteSize, MS_INVALIDATE);
  });

  it('the mapping is released', () => {
    openTestFile();
    const address = systemCalls.mmap.mock.results[0]?.value;
    expect(systemCalls.munmap).toHaveBeenCalledExactlyOnceWith(address, CONTENT.length);
  });

  it('an empty file is not mapped', () => {
    truncateSync(filePath, 0);
    openTestFile();
    expect(systemCalls.mmap).not.toHaveBeenCalled();
  });

  it.each(['ENODEV', 'ENOTSUP'] as const)(
    'a filesystem that refuses mmap with %s is still read',
    (code) => {
      failNextCall('mmap', code);
      expect(readFileSync(openTestFile(), 'utf8')).toBe(CONTENT);
    },
  );

  it.each([
    ['fcntl', 'EBADF'],
    ['mmap', 'ENOMEM'],
    ['mmap', 'EINVAL'],
    ['msync', 'EIO'],
    ['msync', 'EINVAL'],
  ] as const)('a failure of %s with %s is thrown', (name, code) => {
    failNextCall(name, code);
    expect(() => openUncached(filePath)).toThrow(expect.objectContaining({ code }));
  });

  it('a failed eviction closes the descriptor', () => {
    failNextCall('msync', 'EIO');
    expect(() => openUncached(filePath)).toThrow('EIO');
    expect(() => fstatSync(systemCalls.fcntl.mock.calls[0]?.[0])).toThrow('EBADF');
  });

  it('a failed eviction releases the mapping', () => {
    failNextCall('msync', 'EIO');
    expect(() => openUncached(filePath)).toThrow('EIO');
    expect(systemCalls.munmap).toHaveReturnedWith(0);
  });
});
