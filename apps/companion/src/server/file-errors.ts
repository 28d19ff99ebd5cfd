import { toPortsideError } from '@portside/node-volume';

/** Gives a rejection from `node:fs` its `PortsideError` code. */
export function convertFileErrors<Result>(operation: Promise<Result>): Promise<Result> {
  return operation.catch((error: unknown) => Promise.reject(toPortsideError(error)));
}
