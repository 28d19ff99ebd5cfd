// macOS has no `O_DIRECT`, and Node exposes neither `fcntl` nor `mmap`, so these calls use an FFI.
import { closeSync, fstatSync, openSync } from 'node:fs';
import { constants } from 'node:os';
import { getSystemErrorName } from 'node:util';
import { loadKoffi } from './load-koffi.cjs';

const F_NOCACHE = 48;
const PROT_READ = 1;
const MAP_SHARED = 1;
const MAP_FAILED = -1;
const MS_INVALIDATE = 2;

const { ENODEV, ENOTSUP, EOPNOTSUPP } = constants.errno;
const MMAP_UNSUPPORTED_ERRNOS = [ENODEV, ENOTSUP, EOPNOTSUPP];

type Address = number | bigint;

interface LibSystem {
  fcntl(descriptor: number, command: number, argumentType: 'int', argument: number): number;
  mmap(
    address: null,
    byteCount: number,
    protection: number,
    flags: number,
    descriptor: number,
    offset: number,
  ): Address;
  msync(address: Address, byteCount: number, flags: number): number;
  munmap(address: Address, byteCount: number): number;
  getErrno(): number;
}

let loadedLibSystem: LibSystem | undefined;

export function openUncachedOnMacOs(filePath: string): number {
  const libSystem = (loadedLibSystem ??= loadLibSystem());
  const descriptor = openSync(filePath, 'r');
  try {
    if (libSystem.fcntl(descriptor, F_NOCACHE, 'int', 1) === -1) {
      throw createSystemError('fcntl', libSystem.getErrno(), filePath);
    }
    evictCachedPages(libSystem, descriptor, filePath);
    return descriptor;
  } catch (error) {
    closeSync(descriptor);
    throw error;
  }
}

/**
 * `F_NOCACHE` still reads the pages that are already cached, as they are after a write. The mapping
 * is never accessed, so it uses no memory and an unplugged disk cannot cause a fault.
 */
function evictCachedPages(libSystem: LibSystem, descriptor: number, filePath: string): void {
  const byteSize = fstatSync(descriptor).size;
  if (byteSize === 0) return;
  const address = libSystem.mmap(null, byteSize, PROT_READ, MAP_SHARED, descriptor, 0);
  if (address === MAP_FAILED) {
    const errno = libSystem.getErrno();
    if (MMAP_UNSUPPORTED_ERRNOS.includes(errno)) return;
    throw createSystemError('mmap', errno, filePath);
  }
  try {
    if (libSystem.msync(address, byteSize, MS_INVALIDATE) === -1) {
      throw createSystemError('msync', libSystem.getErrno(), filePath);
    }
  } finally {
    libSystem.munmap(address, byteSize);
  }
}

function loadLibSystem(): LibSystem {
  const koffi = loadKoffi();
  const library = koffi.load('/usr/lib/libSystem.B.dylib');
  return {
    // The prototype must be variadic: Apple arm64 passes variadic arguments on the stack.
    fcntl: library.func('int fcntl(int, int, ...)'),
    // Addresses are declared as `intptr_t`, so that `MAP_FAILED` is returned as -1.
    mmap: library.func('intptr_t mmap(void *, size_t, int, int, int, int64_t)'),
    msync: library.func('int msync(intptr_t, size_t, int)'),
    munmap: library.func('int munmap(intptr_t, size_t)'),
    getErrno: () => koffi.errno(),
  };
}

/** Returns an error whose `code` is the errno name, like those of `node:fs`. */
function createSystemError(systemCall: string, errno: number, filePath: string): Error {
  const code = getSystemErrorName(-errno);
  return Object.assign(new Error(`${code}: ${systemCall} failed for '${filePath}'`), {
    code,
    syscall: systemCall,
  });
}
