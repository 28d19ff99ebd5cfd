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
import { resolvePath } from './resolve-path';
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

  async function withPath<Result>(
    path: string,
    operation: (absolutePath: string) => Result | Promise<Result>,
  ): Promise<Result> {
    try {
      return await operation(resolvePath(rootDirectory, path));
    } catch (error) {
      throw toPortsideError(error);
    }
  }

  return {
    getInfo: () => withPath('', getVolumeInfo),
    listDirectory: (path) => withPath(path, listEntries),
    createDirectory: (path) =>
      withPath(path, async (directory) => {
        await mkdir(directory, { recursive: true });
      }),
    readText: (path) => withPath(path, (filePath) => readFile(filePath, 'utf8')),
    appendText: (path, text) => withPath(path, (filePath) => appendAndFlush(filePath, text)),
    writeFile: (source, path, writeOptions) =>
      withPath(path, async (filePath) => {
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
    flush: (path) => withPath(path, flushPath),
    hashFile: (path, streamOptions) =>
      withPath(path, (filePath) => hashUncached(filePath, streamOptions)),
    moveFile: (sourcePath, targetPath) =>
      withPath(sourcePath, (source) =>
        withPath(targetPath, (target) => renameExclusively(source, target)),
      ),
    replaceFile: (sourcePath, targetPath) =>
      withPath(sourcePath, (source) => withPath(targetPath, (target) => rename(source, target))),
    removeFile: (path) => withPath(path, (filePath) => catchMissing(unlink(filePath))),
  };
}
