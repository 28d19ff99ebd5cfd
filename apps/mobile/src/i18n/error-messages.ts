import { getErrorCode, type ErrorCode } from '@portside/core';
import { i18n } from '.';

/** Typed keys make a code that is missing from `errors.json` a compile error. */
export function describeErrorCode(code: ErrorCode): string {
  return i18n.t(code, { ns: 'errors' });
}

export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
