import { join } from 'node:path';
import { PortsideError, type FileSource, type SourceReader } from '@portside/core';
import {
  openReader,
  openTextReader,
  runStreamTask,
  type ByteReader,
  type ByteSource,
} from '@portside/node-volume';
import { sleep } from './sleep';

/** `error` and `truncate` take effect after the first byte; `stall` delivers none. */
export type SourceFault = 'error' | 'truncate' | 'stall';

export type ResourceSource = Extract<FileSource, { kind: 'resource' }>;

export type OpenPhoneSource = (
  source: FileSource,
  signal: AbortSignal | undefined,
  offset?: number,
) => ByteSource;

/** Opens the bytes behind a `FileSource`, for the drive, the transport and the `SourceReader`. */
export function createFakeSources(
  documentsDirectory: string,
  locateResource: (source: ResourceSource) => string,
) {
  const faults = new Map<string, SourceFault>();
  let openCount = 0;

  const openSource: OpenPhoneSource = (source, signal, offset) => {
    if (source.kind === 'text') return openTextReader(source.text, offset);
    if (source.kind === 'filler') return openFillerReader(source.byteCount - (offset ?? 0));
    const isResource = source.kind === 'resource';
    const filePath = isResource ? locateResource(source) : join(documentsDirectory, source.path);
    const fault = faults.get(isResource ? source.resourceId : source.path);
    openCount += 1;
    if (!fault) return { filePath, offset };
    const { read, close } = openReader({ filePath, offset });
    return { read: injectFault(read, fault, signal), close };
  };

  const sourceReader: SourceReader = {
    hashSource: async (source, options) =>
      runStreamTask({ kind: 'hash', source: openSource(source, options?.signal) }, options),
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
