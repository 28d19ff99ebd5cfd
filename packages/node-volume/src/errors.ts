import { PortsideError, type ErrorCode } from '@portside/core/errors';

const ERROR_CODES_BY_ERRNO: Record<string, ErrorCode> = {
  ENOENT: 'notFound',
  ENOTDIR: 'notFound',
  EEXIST: 'alreadyExists',
  ELOOP: 'invalidPath',
  ENAMETOOLONG: 'invalidPath',
  EILSEQ: 'invalidPath',
  ENOSPC: 'diskFull',
  EDQUOT: 'diskFull',
  EROFS: 'readOnly',
  EACCES: 'permissionDenied',
  EPERM: 'permissionDenied',
  EFBIG: 'fileTooLarge',
  ENOMEM: 'unknown',
  EMFILE: 'unknown',
  ENFILE: 'unknown',
};

/** Returns the errno name of an error from `node:fs`, such as `ENOENT`. */
export function getSystemErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

/** `ioError` makes a copy count as damaged, so a failure of this process is `unknown` instead. */
export function toPortsideError(error: unknown): PortsideError {
  if (error instanceof PortsideError) return error;
  const isSystemError = typeof error === 'object' && error !== null && 'syscall' in error;
  const code =
    ERROR_CODES_BY_ERRNO[getSystemErrorCode(error)] ?? (isSystemError ? 'ioError' : 'unknown');
  return new PortsideError(code, String(error), { cause: error });
}

/** Resolves to undefined when `operation` rejects because its file does not exist. */
export async function catchMissing<Result>(
  operation: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (getSystemErrorCode(error) === 'ENOENT') return undefined;
    throw error;
  }
}

export function assertNotAborted(signal: { readonly aborted: boolean } | undefined): void {
  if (signal?.aborted) throw new PortsideError('cancelled', 'signal is aborted');
}
