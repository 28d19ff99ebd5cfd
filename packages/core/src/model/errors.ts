// Worker threads load this file by itself, so it imports no value.
import type { ErrorCode } from './error-codes';

export type { ErrorCode };

/** `message` is technical English for logs; users only see the text for `code`. */
export class PortsideError extends Error {
  override readonly name = 'PortsideError';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: { cause: unknown }) {
    super(message, options);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof PortsideError ? error.code : 'unknown';
}

/** Resolves to `fallback` when `operation` rejects with `code`. Other rejections propagate. */
export async function catchErrorCode<Result, Fallback>(
  operation: Promise<Result>,
  code: ErrorCode,
  fallback: Fallback,
): Promise<Result | Fallback> {
  try {
    return await operation;
  } catch (error) {
    if (getErrorCode(error) === code) return fallback;
    throw error;
  }
}
