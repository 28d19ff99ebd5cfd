import { randomBytes } from 'node:crypto';
import {
  closeSync,
  constants,
  mkdtempSync,
  openSync,
  readSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { loadKoffi } from './load-koffi.cjs';
import { openUncached } from './open-uncached';

vi.mock('node:fs', { spy: true });
vi.mock('./load-koffi.cjs', { spy: true });

const WASM_PAGE_BYTES = 65_536;
const hostPlatform = process.platform;
const content = randomBytes(50_001);

let directory: string;
let filePath: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'portside-uncached-'));
  filePath = join(directory, 'IMG_0001.HEIC');
  writeFileSync(filePath, content, { flush: true });
  vi.resetAllMocks();
});

afterEach(() => {
  setPlatform(hostPlatform);
  rmSync(directory, { recursive: true });
});

function setPlatform(platform: NodeJS.Platform) {
  Object.defineProperty(process, 'platform', { value: platform });
}

function openTestFile() {
  const descriptor = openUncached(filePath);
  onTestFinished(() => closeSync(descriptor));
  return descriptor;
}

function readAligned(descriptor: number) {
  const buffer = Buffer.from(new WebAssembly.Memory({ initial: 1 }).buffer);
  return buffer.subarray(0, readSync(descriptor, buffer, 0, WASM_PAGE_BYTES, 0));
}

function failNextOpen(code: string) {
  vi.mocked(openSync).mockImplementationOnce(() => {
    throw Object.assign(new Error(code), { code });
  });
}

function countCachedPages() {
  const libc = loadKoffi().load(null);
  const mmap = libc.func('void *mmap(void *, size_t, int, int, int, int64_t)');
  const mincore = libc.func('int mincore(void *, size_t, _Out_ uint8_t *)');
  const munmap = libc.func('int munmap(void *, size_t)');
  const [PROT_READ, MAP_SHARED, MINCORE_INCORE] = [1, 1, 1];
  const pageStates = new Uint8Array(Math.ceil(content.length / 4096));
  const descriptor = openSync(filePath, 'r');
  const address = mmap(null, content.length, PROT_READ, MAP_SHARED, descriptor, 0);
  expect(mincore(address, content.length, pageStates)).toBe(0);
  munmap(address, content.length);
  closeSync(descriptor);
  return pageStates.filter((state) => state & MINCORE_INCORE).length;
}

it('an aligned read returns a file whose size is not aligned', () => {
  expect(readAligned(openTestFile())).toEqual(content);
});

it('an empty file has no bytes', () => {
  writeFileSync(filePath, '');
  expect(readAligned(openTestFile())).toHaveLength(0);
});

it('a missing file throws ENOENT', () => {
  expect(() => openUncached(join(directory, 'missing'))).toThrow('ENOENT');
});

it.runIf(hostPlatform === 'darwin')('on macOS, opening a file evicts its cached pages', () => {
  expect(countCachedPages()).toBeGreaterThan(0);
  openTestFile();
  expect(countCachedPages()).toBe(0);
});

describe.each([
  { platform: 'linux', directFlag: constants.O_DIRECT },
  { platform: 'win32', directFlag: 0x02000000 },
] as const)('when process.platform is $platform', ({ platform, directFlag }) => {
  beforeEach(() => setPlatform(platform));

  it('the file is opened for direct I/O', () => {
    vi.mocked(openSync).mockReturnValueOnce(7);
    expect(openUncached(filePath)).toBe(7);
    expect(openSync).toHaveBeenCalledExactlyOnceWith(filePath, constants.O_RDONLY | directFlag);
  });

  it('the FFI library is not loaded', () => {
    vi.mocked(openSync).mockReturnValueOnce(7);
    openUncached(filePath);
    expect(loadKoffi).not.toHaveBeenCalled();
  });

  it('a filesystem with no direct I/O is still read', () => {
    failNextOpen('EINVAL');
    expect(readAligned(openTestFile())).toEqual(content);
  });

  it('any other failure to open is thrown', () => {
    failNextOpen('EIO');
    expect(() => openUncached(filePath)).toThrow('EIO');
  });
});
