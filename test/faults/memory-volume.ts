import { createHash } from 'node:crypto';
import {
  CONTENT_HASH_PREFIX_BYTES,
  getDirectoryPath,
  getFilename,
  PortsideError,
  throwIfCancelled,
  type DriveVolume,
  type FileDigest,
  type FileSource,
  type StreamOptions,
} from '@portside/core';
import {
  createDirectoryNode,
  createFileNode,
  findNode,
  flushNode,
  isDirectory,
  type MemoryDirectory,
  type MemoryFile,
} from './memory-medium';

export function hashBytes(bytes: Buffer, { signal, onProgress }: StreamOptions = {}): FileDigest {
  onProgress?.(bytes.length);
  if (signal) throwIfCancelled(signal);
  const prefixHash = createHash('sha256').update(bytes.subarray(0, CONTENT_HASH_PREFIX_BYTES));
  return {
    byteSize: bytes.length,
    contentHash: prefixHash.update(String(bytes.length)).digest('hex'),
    sha256: createHash('sha256').update(bytes).digest('hex'),
  };
}

/** A `DriveVolume` on the tree of `getRoot`, which throws when the volume is not attached. */
export function createMemoryVolume(
  getRoot: () => MemoryDirectory,
  readSource: (source: FileSource) => Buffer,
): DriveVolume {
  function checkPath(path: string): string {
    if (/^\/|(^|\/)\.\.(\/|$)|\0/.test(path)) throw new PortsideError('invalidPath', path);
    return path;
  }
  function getNode(path: string) {
    const node = findNode(getRoot(), checkPath(path));
    if (!node) throw new PortsideError('notFound', `${path} does not exist`);
    return node;
  }
  const getFile = (path: string) => getNode(path) as MemoryFile;
  const getEntries = (path: string) => (getNode(path) as MemoryDirectory).entries;
  const getSiblings = (path: string) => getEntries(getDirectoryPath(checkPath(path)));

  function addFile(path: string, file: MemoryFile): MemoryFile {
    const siblings = getSiblings(path);
    if (siblings.has(getFilename(path))) throw new PortsideError('alreadyExists', path);
    siblings.set(getFilename(path), file);
    return file;
  }

  return {
    async getInfo() {
      getRoot();
      const space = { totalBytes: 500e9, freeBytes: 400e9, clusterBytes: 4096 };
      return { name: 'Memory', ...space, maxFileBytes: null, isReadOnly: false };
    },
    listDirectory: async (path) =>
      [...getEntries(path)].map(([name, node]) =>
        isDirectory(node)
          ? { name, isDirectory: true, byteSize: 0, modifiedAt: 0 }
          : { name, isDirectory: false, byteSize: node.bytes.length, modifiedAt: node.modifiedAt },
      ),
    async createDirectory(path) {
      let directory = getRoot();
      for (const name of checkPath(path).split('/')) {
        if (!directory.entries.has(name)) directory.entries.set(name, createDirectoryNode());
        directory = directory.entries.get(name) as MemoryDirectory;
      }
    },
    readText: async (path) => getFile(path).bytes.toString(),
    async appendText(path, text) {
      const isPresent = getSiblings(path).has(getFilename(path));
      const file = isPresent ? getFile(path) : addFile(path, createFileNode(Buffer.alloc(0), 0));
      file.bytes = Buffer.concat([file.bytes, Buffer.from(text)]);
      file.modifiedAt = Date.now();
      flushNode(file);
    },
    async writeFile(source, path, options) {
      const file = addFile(path, createFileNode(Buffer.alloc(0), options.modifiedAt));
      file.bytes = source.kind === 'text' ? Buffer.from(source.text) : readSource(source);
      return hashBytes(file.bytes, options);
    },
    flush: async (path) => flushNode(getNode(path)),
    hashFile: async (path, options) => hashBytes(getFile(path).bytes, options),
    async moveFile(sourcePath, targetPath) {
      addFile(targetPath, getFile(sourcePath));
      getSiblings(sourcePath).delete(getFilename(sourcePath));
    },
    async replaceFile(sourcePath, targetPath) {
      getSiblings(targetPath).set(getFilename(targetPath), getFile(sourcePath));
      getSiblings(sourcePath).delete(getFilename(sourcePath));
    },
    async removeFile(path) {
      if (findNode(getRoot(), checkPath(path))) getSiblings(path).delete(getFilename(path));
    },
  };
}
