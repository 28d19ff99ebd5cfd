import { PortsideError, type MountedVolume } from '@portside/core';
import { NativeDrive, type OpenedVolume } from 'portside-native';
import { callNative, encodeSource, encodeText, runDigestOperation } from './native-call';

/**
 * The native side confines paths too, but it never sees a URI, and it would receive a path that
 * contains NUL cut short.
 */
function checkPath(path: string): string {
  const isValid = path.split('/').every((name) => !['', '.', '..'].includes(name));
  if (path !== '' && (!isValid || path.includes('\0'))) {
    throw new PortsideError('invalidPath', `'${path}' is not a normalised relative path`);
  }
  return path;
}

export function createMountedVolume({ volumeId, bookmark, rootUri }: OpenedVolume): MountedVolume {
  return {
    bookmark,
    getFileUri: (path) => rootUri + checkPath(path).split('/').map(encodeURIComponent).join('/'),
    close: () => callNative(() => NativeDrive.closeVolume(volumeId)),
    getInfo: () => callNative(() => NativeDrive.getInfo(volumeId)),
    listDirectory: (path) => callNative(() => NativeDrive.listDirectory(volumeId, checkPath(path))),
    createDirectory: (path) =>
      callNative(() => NativeDrive.createDirectory(volumeId, checkPath(path))),
    readText: (path) => callNative(() => NativeDrive.readText(volumeId, checkPath(path))),
    appendText: (path, text) =>
      callNative(() => NativeDrive.appendText(volumeId, checkPath(path), encodeText(text))),
    writeFile: (source, path, options) =>
      runDigestOperation(options, (operationId) =>
        NativeDrive.writeFile(
          volumeId,
          checkPath(path),
          encodeSource(source),
          options.modifiedAt,
          operationId,
        ),
      ),
    flush: (path) => callNative(() => NativeDrive.flush(volumeId, checkPath(path))),
    hashFile: (path, options = {}) =>
      runDigestOperation(options, (operationId) =>
        NativeDrive.hashFile(volumeId, checkPath(path), operationId),
      ),
    moveFile: (sourcePath, targetPath) =>
      callNative(() =>
        NativeDrive.moveFile(volumeId, checkPath(sourcePath), checkPath(targetPath)),
      ),
    replaceFile: (sourcePath, targetPath) =>
      callNative(() =>
        NativeDrive.replaceFile(volumeId, checkPath(sourcePath), checkPath(targetPath)),
      ),
    removeFile: (path) => callNative(() => NativeDrive.removeFile(volumeId, checkPath(path))),
  };
}
