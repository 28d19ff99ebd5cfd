import { mkdir, readFile, rename, unlink } from 'node:fs/promises';
import { PortsideError, type DriveVolume } from '@portside/core';
import { openTextReader, type OpenSource } from './byte-reader';
import { assertNotAborted, catchMissing, toPortsideError } from './errors';
import {
  appendAndFlush,
  flushPath,
  hashUncached,
  listEntries,
  renameExclusively,
  writeNewFile,
} from './file-operations';
import { resolvePath, type PathAccess } from './resolve-path';
import { getVolumeInfo } from './volume-info';

export interface NodeVolumeOptions {
  /** An existing directory. It is never created, so an unmounted disk is not written around. */
  rootDirectory: string;
  /** Opens the sources other than `text`. Without it they reject with `sourceMissing`. */
  openSource?: OpenSource;
}

const rejectSource: OpenSource = async (source) => {
  throw new PortsideError('sourceMissing', `no openSource for a source of kind ${source.kind}`);
};

export function createNodeVolume(options: NodeVolumeOptions): DriveVolume {
  const { rootDirectory, openSource = rejectSource } = options;

  const createRunner =
    (access: PathAccess) =>
    async <Result>(path: string, operation: (absolutePath: string) => Result | Promise<Result>) => {
      try {
        return await operation(resolvePath(rootDirectory, path, access));
      } catch (error) {
        throw toPortsideError(error);
      }
    };
  const withContent = createRunner('content');
  const withEntry = createRunner('entry');

  return {
    getInfo: () => withContent('', getVolumeInfo),
    listDirectory: (path) => withContent(path, listEntries),
    createDirectory: (path) =>
      withContent(path, async (directory) => {
        await mkdir(directory, { recursive: true });
      }),
    readText: (path) => withContent(path, (filePath) => readFile(filePath, 'utf8')),
    appendText: (path, text) => withContent(path, (filePath) => appendAndFlush(filePath, text)),
    writeFile: (source, path, writeOptions) =>
      withEntry(path, async (filePath) => {
        assertNotAborted(writeOptions.signal);
        const reader =
          source.kind === 'text'
            ? openTextReader(source.text)
            : await openSource(source, writeOptions.signal);
        try {
          return await writeNewFile(reader, filePath, writeOptions);
        } finally {
          await reader.close();
        }
      }),
    flush: (path) => withContent(path, flushPath),
    hashFile: (path, streamOptions) =>
      withContent(path, (filePath) => hashUncached(filePath, streamOptions)),
    moveFile: (sourcePath, targetPath) =>
      withEntry(sourcePath, (source) =>
        withEntry(targetPath, (target) => renameExclusively(source, target)),
      ),
    replaceFile: (sourcePath, targetPath) =>
      withEntry(sourcePath, (source) => withEntry(targetPath, (target) => rename(source, target))),
    removeFile: (path) => withEntry(path, (filePath) => catchMissing(unlink(filePath))),
  };
}
