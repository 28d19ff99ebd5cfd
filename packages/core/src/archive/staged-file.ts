import { PortsideError } from '../model/errors';
import { hasSameDigest, type FileDigest, type ResourceType } from '../model/media';
import { settleAll } from '../support/scheduling';
import type { WorkContext } from '../support/work-context';
import type { ArchiveIo } from './archive-io';
import type { StoredResource } from './manifest-entry';

/** Bytes on their way into an archive: a source on the phone, or an upload on a computer. */
export interface IncomingFile {
  type: ResourceType;
  filename: string;
  /** The size that the source reported. A different byte count fails the copy. */
  byteSize: number | null;
  /** Set when the digest is known without reading the bytes. */
  digest?: FileDigest;
  /** Reads the bytes without storing them. */
  getDigest(): Promise<FileDigest>;
  /** Creates the file at `temporaryPath`, and resolves to the digest of the source's bytes. */
  writeTo(temporaryPath: string): Promise<FileDigest>;
}

/** A file whose content is known, and which can be given a final name. */
export interface PreparedFile {
  type: ResourceType;
  filename: string;
  digest: FileDigest;
  /** Ensures that a flushed, read-back copy is waiting under a temporary name. */
  stage(): Promise<void>;
  /** Gives the staged copy its final name, without overwriting. */
  moveTo(path: string): Promise<void>;
}

export function describeStoredFile(file: PreparedFile, path: string): StoredResource {
  const { byteSize, contentHash, sha256 } = file.digest;
  return { type: file.type, path, filename: file.filename, byteSize, contentHash, sha256 };
}

/** Throws `sourceTruncated` unless the source delivered the size that it reported. */
export function checkByteCount(
  file: Pick<IncomingFile, 'filename' | 'byteSize'>,
  digest: FileDigest,
): FileDigest {
  const isComplete =
    file.byteSize === null ? digest.byteSize > 0 : digest.byteSize === file.byteSize;
  if (isComplete) return digest;
  throw new PortsideError(
    'sourceTruncated',
    `byte count mismatch for ${file.filename}: expected ${file.byteSize ?? 'more than 0'}, actual ${digest.byteSize}`,
  );
}

function describeMismatch(file: IncomingFile, expected: FileDigest, actual: FileDigest): string {
  return `sha256 mismatch for ${file.filename}: expected ${expected.sha256}, actual ${actual.sha256}`;
}

async function prepareFile(
  io: ArchiveIo,
  file: IncomingFile,
  isDuplicateCandidate: boolean,
  temporaryPaths: Set<string>,
  context: WorkContext,
): Promise<PreparedFile> {
  async function writeVerifiedCopy(): Promise<{ path: string; digest: FileDigest }> {
    const path = io.allocateTemporaryPath();
    temporaryPaths.add(path);
    const written = checkByteCount(file, await file.writeTo(path));
    await io.volume.flush(path);
    const readBack = await io.readBack(path, context);
    if (!hasSameDigest(readBack, written)) {
      throw new PortsideError('verificationFailed', describeMismatch(file, written, readBack));
    }
    return { path, digest: written };
  }

  let staged = isDuplicateCandidate || file.digest ? null : await writeVerifiedCopy();
  const digest = staged?.digest ?? checkByteCount(file, file.digest ?? (await file.getDigest()));

  async function stageCopy(): Promise<string> {
    staged ??= await writeVerifiedCopy();
    if (!hasSameDigest(staged.digest, digest)) {
      throw new PortsideError('sourceUnreadable', describeMismatch(file, digest, staged.digest));
    }
    return staged.path;
  }

  return {
    type: file.type,
    filename: file.filename,
    digest,
    async stage() {
      await stageCopy();
    },
    async moveTo(path) {
      const temporaryPath = await stageCopy();
      await io.volume.moveFile(temporaryPath, path);
      temporaryPaths.delete(temporaryPath);
      staged = null;
    },
  };
}

/**
 * Learns the content of `files`, runs `placeFiles` on them, and removes whatever is still staged.
 * A new file is hashed while it is written. A duplicate candidate is only hashed, at first.
 */
export async function withPreparedFiles<Result>(
  io: ArchiveIo,
  request: { files: IncomingFile[]; isDuplicateCandidate: boolean; context: WorkContext },
  placeFiles: (files: PreparedFile[]) => Promise<Result>,
): Promise<Result> {
  const { files, isDuplicateCandidate, context } = request;
  const temporaryPaths = new Set<string>();
  try {
    const preparations = files.map((file) =>
      prepareFile(io, file, isDuplicateCandidate, temporaryPaths, context),
    );
    return await placeFiles(await settleAll(preparations));
  } finally {
    // Removal fails when the drive is gone; its next connection removes these files instead.
    await Promise.allSettled([...temporaryPaths].map((path) => io.volume.removeFile(path)));
  }
}
