import { join } from 'node:path';
import { PortsideError, type FileSource, type SourceReader } from '@portside/core';
import {
  getSystemErrorCode,
  openFileReader,
  openTextReader,
  streamBytes,
  type ByteReader,
} from '@portside/node-volume';
import { sleep } from './sleep';

/** `error` and `truncate` take effect after the first byte; `stall` delivers none. */
export type SourceFault = 'error' | 'truncate' | 'stall';

export type ResourceSource = Extract<FileSource, { kind: 'resource' }>;

export type OpenPhoneSource = (
  source: FileSource,
  signal: AbortSignal | undefined,
  offset?: number,
) => Promise<ByteReader>;

/** Opens the bytes behind a `FileSource`, for the drive, the transport and the `SourceReader`. */
export function createFakeSources(
  documentsDirectory: string,
  locateResource: (source: ResourceSource) => string,
) {
  const faults = new Map<string, SourceFault>();
  let openCount = 0;

  const openSource: OpenPhoneSource = async (source, signal, offset) => {
    if (source.kind === 'text') return openTextReader(source.text, offset);
    if (source.kind === 'filler') return openFillerReader(source.byteCount - (offset ?? 0));
    const isResource = source.kind === 'resource';
    const filePath = isResource ? locateResource(source) : join(documentsDirectory, source.path);
    const reader = await openFileReader(filePath, offset).catch(throwSourceError);
    const fault = faults.get(isResource ? source.resourceId : source.path);
    const read = (buffer: Uint8Array) => reader.read(buffer).catch(throwSourceError);
    openCount += 1;
    return { read: fault ? injectFault(read, fault, signal) : read, close: reader.close };
  };

  const sourceReader: SourceReader = {
    async hashSource(source, options) {
      const reader = await openSource(source, options?.signal);
      try {
        return await streamBytes(reader, options);
      } finally {
        await reader.close();
      }
    },
  };

  const controls = {
    /** `path` is relative to the library directory or the documents directory. */
    setFault(path: string, fault: SourceFault | null) {
      if (fault) faults.set(path, fault);
      else faults.delete(path);
    },
    /** How many times a resource or a document has been opened. */
    getOpenCount: () => openCount,
  };

  return { openSource, sourceReader, controls };
}

function openFillerReader(byteCount: number): ByteReader {
  let remainingBytes = byteCount;
  return {
    async read(buffer) {
      const chunk = buffer.subarray(0, remainingBytes).fill(0xa5);
      remainingBytes -= chunk.length;
      return chunk.length;
    },
    async close() {},
  };
}

function throwSourceError(error: unknown): never {
  const code = getSystemErrorCode(error) === 'ENOENT' ? 'sourceMissing' : 'sourceUnreadable';
  throw new PortsideError(code, String(error), { cause: error });
}

function injectFault(
  read: ByteReader['read'],
  fault: SourceFault,
  signal: AbortSignal | undefined,
): ByteReader['read'] {
  let hasDelivered = false;
  return async (buffer) => {
    if (fault === 'stall') await sleep(Infinity, signal);
    if (!hasDelivered) {
      hasDelivered = true;
      return read(buffer.subarray(0, 1));
    }
    if (fault === 'truncate') return 0;
    throw new PortsideError('sourceUnreadable', 'injected source fault');
  };
}
