import { access, mkdir, readFile, rename, unlink } from 'node:fs/promises';
import { PortsideError, type DriveVolume, type FileSource } from '@portside/core';
import { assertNotAborted, catchMissing, toPortsideError } from './errors';
import { appendAndFlush, flushPath, listEntries, renameExclusively } from './file-operations';
import { createPathResolver, type PathAccess } from './resolve-path';
import { openTextReader, type ByteSource } from './streams/byte-reader';
import { runStreamTask } from './workers/worker-pool';
import { getVolumeInfo } from './volume-info';

/** A read that can block indefinitely must reject when `signal` aborts. */
export type OpenSource = (
  source: Exclude<FileSource, { kind: 'text' }>,
  signal: AbortSignal | undefined,
) => ByteSource;

export interface NodeVolumeOptions {
  /** An existing directory. It is never created, so an unmounted disk is not written around. */
  rootDirectory: string;
  /** Opens the sources other than `text`. Without it they reject with `sourceMissing`. */
  openSource?: OpenSource;
}

const rejectSource: OpenSource = (source) => {
  throw new PortsideError('sourceMissing', `no openSource for a source of kind ${source.kind}`);
};

export function createNodeVolume(options: NodeVolumeOptions): DriveVolume {
  const { rootDirectory, openSource = rejectSource } = options;
  const resolvePath = createPathResolver(rootDirectory);

  const createRunner =
    (pathAccess: PathAccess) =>
    async <Result>(path: string, operation: (absolutePath: string) => Result | Promise<Result>) => {
      try {
        return await operation(resolvePath(path, pathAccess));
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
        // A recursive `mkdir` would create a missing root.
        await access(rootDirectory);
        await mkdir(directory, { recursive: true });
      }),
    readText: (path) => withContent(path, (filePath) => readFile(filePath, 'utf8')),
    appendText: (path, text) => withContent(path, (filePath) => appendAndFlush(filePath, text)),
    writeFile: (source, path, { modifiedAt, ...streamOptions }) =>
      withEntry(path, (filePath) => {
        const { signal } = streamOptions;
        assertNotAborted(signal);
        const input =
          source.kind === 'text' ? openTextReader(source.text) : openSource(source, signal);
        const target = { filePath, modifiedAt };
        return runStreamTask({ kind: 'copy', source: input, target }, streamOptions);
      }),
    flush: (path) => withContent(path, flushPath),
    hashFile: (path, streamOptions) =>
      withContent(path, (filePath) => runStreamTask({ kind: 'readBack', filePath }, streamOptions)),
    moveFile: (sourcePath, targetPath) =>
      withEntry(sourcePath, (source) =>
        withEntry(targetPath, (target) => renameExclusively(source, target)),
      ),
    replaceFile: (sourcePath, targetPath) =>
      withEntry(sourcePath, (source) => withEntry(targetPath, (target) => rename(source, target))),
    removeFile: (path) => withEntry(path, (filePath) => catchMissing(unlink(filePath))),
  };
}
