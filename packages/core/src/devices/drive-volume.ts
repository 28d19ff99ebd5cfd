import type { FileDigest } from '../model/media';
import type { FileSource, StreamOptions, Unsubscribe } from './io';

export interface VolumeInfo {
  name: string;
  totalBytes: number;
  freeBytes: number;
  clusterBytes: number;
  /** Largest file that the filesystem holds (FAT32), or null when there is no practical limit. */
  maxFileBytes: number | null;
  isReadOnly: boolean;
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  byteSize: number;
  modifiedAt: number;
}

export interface WriteOptions extends StreamOptions {
  /** Modification time of the new file. */
  modifiedAt: number;
}

/**
 * One mount of a drive. After the drive is removed every call rejects, even once it is plugged in
 * again: a new mount is a new `DriveVolume`.
 *
 * Paths are relative to the root, separated by `/`; the root is `''`. A path that leaves the root,
 * through `..` or a symbolic link, rejects with `invalidPath`. Every rejection is a `PortsideError`;
 * a missing file or directory is `notFound`.
 */
export interface DriveVolume {
  getInfo(): Promise<VolumeInfo>;
  /** Lists regular files and directories, hidden ones included, in no particular order. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Creates missing parents too. Succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Decodes UTF-8, replacing invalid sequences with U+FFFD. */
  readText(path: string): Promise<string>;
  /** Creates the file if necessary, appends, and flushes the file before resolving. */
  appendText(path: string, text: string): Promise<void>;
  /**
   * Streams `source` into a new file, hashing the bytes on their way, in constant memory. Rejects
   * with `alreadyExists` instead of overwriting. Does not flush. After a rejection the caller
   * removes the partial file. Source failures have the codes of `SourceReader.hashSource`.
   */
  writeFile(source: FileSource, path: string, options: WriteOptions): Promise<FileDigest>;
  /** Resolves when the file's bytes, or the directory's entries, are on the storage medium. */
  flush(path: string): Promise<void>;
  /** Reads the whole file from the storage medium, bypassing the system's cache. */
  hashFile(path: string, options?: StreamOptions): Promise<FileDigest>;
  /** Renames a file. Rejects with `alreadyExists` instead of overwriting. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Renames a file over `targetPath`. For Portside's own index files, never for media. */
  replaceFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  removeFile(path: string): Promise<void>;
}

/** A volume on the phone, whose files the phone's other services can be given by URI. */
export interface MountedVolume extends DriveVolume {
  /** The persistent access grant, renewed if it was stale. */
  readonly bookmark: string;
  /** Percent-encoded URI for images, the video player, sharing, import and the camera. */
  getFileUri(path: string): string;
  /** Releases the access grant. Every later call rejects. */
  close(): Promise<void>;
}

export interface DriveAccess {
  /**
   * Opens the system's directory picker. Resolves to a bookmark, or to null when it is dismissed.
   * Rejects with `notExternalDrive` for the phone's own storage and for cloud providers.
   */
  pickDrive(): Promise<string | null>;
  /** Opens the first of `bookmarks` whose drive is attached, or resolves to null. */
  openVolume(bookmarks: readonly string[]): Promise<MountedVolume | null>;
  /** Calls `listener` whenever a drive may have been attached or removed. */
  subscribe(listener: () => void): Unsubscribe;
}
