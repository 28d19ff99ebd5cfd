import { getDirectoryPath, getFilename, PortsideError } from '@portside/core';
import type { CreateFaultTarget } from './fault-target';
import { createDirectoryNode, findNode, flushNode, losePower, readFiles } from './memory-medium';
import { createMemoryVolume } from './memory-volume';

export const createDriveTarget: CreateFaultTarget = async (scope) => {
  const { phone, injector, getRandomInteger } = scope;
  const root = createDirectoryNode();
  let mount: object | null = {};
  let readBackFiles = new Set();

  function openVolume(appProcess) {
    const openedMount = mount;
    // iOS does not document the error of a removed drive.
    const removalCode = getRandomInteger(2) === 0 ? 'ioError' : 'notFound';
    let isClosed = false;
    const volume = createMemoryVolume(() => {
      if (mount === openedMount && !isClosed) return root;
      throw new PortsideError(removalCode, 'volume is not attached');
    }, phone.readSource);
    readBackFiles = new Set();
    const methods = {
      ...volume,
      hashFile(path: string, options) {
        readBackFiles.add(findNode(root, path));
        return volume.hashFile(path, options);
      },
      close: async () => void (isClosed = true),
    };
    return { ...injector.wrapDevice('volume', methods, appProcess), bookmark: 'memory' };
  }

  function unplug() {
    mount = null;
    losePower(root, getRandomInteger);
  }

  return {
    createServices(appProcess) {
      const driveAccess = { openVolume: async () => mount && openVolume(appProcess) };
      const methods = injector.wrapDevice('driveAccess', driveAccess, appProcess);
      return { driveAccess: { ...methods, subscribe: () => () => {} } };
    },
    async connect({ drives }) {
      await drives.refresh();
      return drives.store.getState().connection?.driveId;
    },
    unplug,
    cutPower: unplug,
    plug: async () => void (mount ??= {}),
    canCorruptFile: (path) => !readBackFiles.has(findNode(root, path)),
    overwriteFile(path, bytes) {
      if (bytes) {
        const file = findNode(root, path);
        if (file.flushedBytes.length === file.bytes.length) file.flushedBytes = bytes;
        file.bytes = bytes;
        return;
      }
      const directory = findNode(root, getDirectoryPath(path));
      directory.entries.delete(getFilename(path));
      flushNode(directory);
    },
    readFiles: (view) => readFiles(root, view),
    close: async () => {},
  };
};
