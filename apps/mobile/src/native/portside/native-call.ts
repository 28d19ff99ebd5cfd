import {
  errorCodeSchema,
  PortsideError,
  type FileSource,
  type StreamOptions,
} from '@portside/core';
import { NativeStreams } from 'portside-native';
import { z } from 'zod';

const nativeErrorSchema = z.object({ code: errorCodeSchema, message: z.string() });

let lastOperationId = 0;

/** Runs a native method, and turns its failure into a `PortsideError` with the same code. */
export async function callNative<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    if (error instanceof PortsideError) throw error;
    const { code, message } = nativeErrorSchema.safeParse(error).data ?? {
      code: 'unknown',
      message: String(error),
    };
    throw new PortsideError(code, message, { cause: error });
  }
}

/**
 * Runs a cancellable native method. After an abort it still waits for the native result, so the
 * caller never removes a file that is being written.
 */
export async function runOperation<Result>(
  { signal, onProgress }: StreamOptions,
  call: (operationId: number) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) throw new PortsideError('cancelled', 'signal was aborted before the call');
  const operationId = ++lastOperationId;
  const cancelOperation = () => NativeStreams.cancelOperation(operationId);
  const subscription =
    onProgress &&
    NativeStreams.onProgress((event) => {
      if (event.operationId === operationId) onProgress(event.byteCount);
    });
  signal?.addEventListener('abort', cancelOperation);
  try {
    return await callNative(() => call(operationId));
  } finally {
    signal?.removeEventListener('abort', cancelOperation);
    subscription?.remove();
  }
}

/** Native progress is throttled, so the final byte count is reported from the result. */
export async function runDigestOperation<Digest extends { byteSize: number }>(
  options: StreamOptions,
  call: (operationId: number) => Promise<Digest>,
): Promise<Digest> {
  const digest = await runOperation(options, call);
  options.onProgress?.(digest.byteSize);
  return digest;
}

/** React Native ends a string argument at its first NUL, which would silently drop the rest. */
export function encodeText(text: string): string {
  return text.split('\0').join('\uFFFD');
}

export function encodeSource(source: FileSource): FileSource {
  return source.kind === 'text' ? { kind: 'text', text: encodeText(source.text) } : source;
}
