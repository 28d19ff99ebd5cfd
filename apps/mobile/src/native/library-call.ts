import { type ErrorCode, PortsideError } from '@portside/core';

/**
 * Awaits a call to a device library, and turns its rejection into a `PortsideError`.
 * `classifyMessage` chooses the code, because these libraries tell failures apart by message only.
 */
export async function awaitLibraryCall<Result>(
  callName: string,
  call: Promise<Result>,
  classifyMessage: (message: string) => ErrorCode = () => 'unknown',
): Promise<Result> {
  try {
    return await call;
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    throw new PortsideError(classifyMessage(message), `${callName} failed: ${message}`, {
      cause: error,
    });
  }
}
