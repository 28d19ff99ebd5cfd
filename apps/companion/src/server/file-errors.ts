import { toPortsideError } from '@portside/node-volume';

/** Gives an error from `node:fs` its `PortsideError` code. */
export async function convertFileErrors<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toPortsideError(error);
  }
}
