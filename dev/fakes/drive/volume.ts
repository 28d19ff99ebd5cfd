import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { PortsideError, type MountedVolume, type StreamOptions } from '@portside/core';
import { createNodeVolume, openReader, type ByteReader } from '@portside/node-volume';
import type { OpenPhoneSource } from '../sources';
import { matchCase } from './match-case';
import type { Mount } from './mount';
import { getFileSize } from './space';

/** Adds the mount's speed, limits and removal to a `DriveVolume` on its directory. */
export function createFakeVolume(
  mount: Mount,
  bookmark: string,
  openSource: OpenPhoneSource,
): MountedVolume {
  const { directory, settings, space, throttle } = mount;
  const isThrottled = () => settings.bytesPerSecond !== null || settings.holdAfterBytes !== null;
  const hasSizeLimit = () => settings.totalBytes !== null || settings.maxFileBytes !== null;
  const base = createNodeVolume({
    rootDirectory: directory,
    openSource(source, signal) {
      const bytes = openSource(source, signal);
      return isThrottled() || hasSizeLimit() ? limitWrites(openReader(bytes), signal) : bytes;
    },
  });
  let isClosed = false;

  const mapPath = (path: string) => (settings.isCaseSensitive ? path : matchCase(directory, path));

  const run: Mount['runOperation'] = async (access, operation, signal) => {
    if (isClosed) throw new PortsideError('permissionDenied', `volume is closed: ${directory}`);
    return mount.runOperation(access, operation, signal);
  };

  async function admitBytes(byteSize: number, byteCount: number, signal?: AbortSignal) {
    await throttle.waitForTransfer(byteCount, signal);
    space.allocate(byteSize, byteCount);
  }

  function limitWrites(reader: ByteReader, signal: AbortSignal | undefined): ByteReader {
    let byteSize = 0;
    return {
      async read(buffer) {
        const byteCount = await reader.read(buffer.subarray(0, throttle.getSliceBytes()));
        if (byteCount > 0) await admitBytes(byteSize, byteCount, signal);
        byteSize += byteCount;
        return byteCount;
      },
      close: reader.close,
    };
  }

  /** Takes as long as reading the file at the drive's speed, and reports that progress. */
  async function paceRead(path: string, { signal, onProgress }: StreamOptions) {
    const byteSize = getFileSize(join(directory, path));
    for (let byteCount = 0; byteCount < byteSize;) {
      const sliceBytes = Math.min(byteSize - byteCount, throttle.getSliceBytes());
      await throttle.waitForTransfer(sliceBytes, signal);
      byteCount += sliceBytes;
      onProgress?.(byteCount);
    }
  }

  async function hashFile(path: string, options: StreamOptions) {
    if (!isThrottled()) return base.hashFile(path, options);
    const [digest] = await Promise.all([
      base.hashFile(path, { signal: options.signal }),
      paceRead(path, options),
    ]);
    return digest;
  }

  async function getInfo() {
    const info = await base.getInfo();
    const { name, totalBytes, clusterBytes } = settings;
    return {
      ...info,
      ...(totalBytes !== null && {
        totalBytes,
        clusterBytes,
        freeBytes: space.getFreeBytes(totalBytes),
      }),
      name,
      maxFileBytes: settings.maxFileBytes ?? info.maxFileBytes,
      isReadOnly: settings.isReadOnly || info.isReadOnly,
    };
  }

  return {
    bookmark,
    getFileUri: (path) => pathToFileURL(join(directory, mapPath(path))).href,
    async close() {
      isClosed = true;
    },
    getInfo: () => run('read', getInfo),
    listDirectory: (path) => run('read', () => base.listDirectory(mapPath(path))),
    createDirectory: (path) => run('write', () => base.createDirectory(mapPath(path))),
    readText: (path) => run('read', () => base.readText(mapPath(path))),
    appendText: (path, text) =>
      run('write', async (signal) => {
        const byteSize = getFileSize(join(directory, mapPath(path)));
        await admitBytes(byteSize, Buffer.byteLength(text), signal);
        await base.appendText(mapPath(path), text);
      }),
    writeFile: (source, path, options) =>
      run(
        'write',
        async (signal) => {
          if (source.kind === 'text') await admitBytes(0, Buffer.byteLength(source.text), signal);
          return base.writeFile(source, mapPath(path), { ...options, signal });
        },
        options.signal,
      ),
    flush: (path) => run('read', () => base.flush(mapPath(path))),
    hashFile: (path, options) =>
      run('read', (signal) => hashFile(mapPath(path), { ...options, signal }), options?.signal),
    moveFile: (sourcePath, targetPath) =>
      run('write', () => base.moveFile(mapPath(sourcePath), mapPath(targetPath))),
    replaceFile: (sourcePath, targetPath) =>
      run('write', () => base.replaceFile(mapPath(sourcePath), mapPath(targetPath))),
    removeFile: (path) => run('write', () => base.removeFile(mapPath(path))),
  };
}
