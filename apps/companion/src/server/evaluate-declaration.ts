import {
  createDetachedContext,
  getErrorCode,
  settleAll,
  type IncomingFile,
  type StoredAsset,
} from '@portside/core';
import type { AssetStatus, DeclaredFile } from '@portside/protocol';
import type { Activity } from './activity';
import { getUpload, type Declaration } from './declaration';
import type { ReceivedLog } from './received-log';
import type { Storage } from './storage';
import type { UploadStore } from './upload-store';

export interface ReceiverScope {
  storage: Storage;
  uploads: UploadStore;
  activity: Activity;
  receivedLog: ReceivedLog;
}

async function listMissingRanges({ storage, uploads }: ReceiverScope, declaration: Declaration) {
  const { asset, needsAllFiles } = declaration;
  const newFiles = needsAllFiles
    ? asset.files
    : await storage.getArchive().findMissingFiles(asset.files);
  const ranges = await Promise.all(
    asset.files.map(async (file) => {
      const upload = getUpload(declaration, file);
      const offset = await uploads.getSettledOffset(upload);
      // An upload that has begun is for a file that an earlier declaration found missing.
      const isMissing = (offset > 0 || newFiles.includes(file)) && offset < file.byteSize;
      return isMissing ? [{ ...upload, hash: file.sha256, offset }] : [];
    }),
  );
  return ranges.flat();
}

/** The archive flushes each upload and reads it back, which is where a wrong hash is found. */
async function storeUploads(scope: ReceiverScope, declaration: Declaration): Promise<StoredAsset> {
  const { storage, uploads, activity, receivedLog } = scope;
  const { asset, phone } = declaration;
  const modifiedAt = new Date(asset.metadata.createdAt);
  const writtenHashes = new Set<string>();
  const isShared = (file: DeclaredFile) =>
    asset.files.some((other) => other !== file && other.sha256 === file.sha256);

  const files = asset.files.map((file): IncomingFile => ({
    ...file,
    digest: file,
    getDigest: async () => file,
    async writeTo(temporaryPath) {
      const options = { modifiedAt, isShared: isShared(file) };
      await uploads.extractUpload(getUpload(declaration, file), temporaryPath, options);
      writtenHashes.add(file.sha256);
      return file;
    },
  }));
  function removeUnmovedUploads() {
    const unmoved = asset.files.filter((file) => isShared(file) || !writtenHashes.has(file.sha256));
    return settleAll(unmoved.map((file) => uploads.removeUpload(getUpload(declaration, file))));
  }

  const storedAsset = await storage
    .getArchive()
    .storeAsset({ ...asset, installationId: phone.id, files }, createDetachedContext())
    .catch(async (error: unknown) => {
      if (getErrorCode(error) === 'verificationFailed') await removeUnmovedUploads();
      throw error;
    });
  await removeUnmovedUploads();
  const newFiles = storedAsset.resources.filter(({ sha256 }) => writtenHashes.has(sha256));
  activity.addStoredFiles(phone, newFiles.length);
  receivedLog.addFiles(phone.name, asset.metadata.mediaType, newFiles);
  return storedAsset;
}

/** Names the bytes that are missing. Null when there are none. */
export async function findMissingBytes(
  scope: ReceiverScope,
  declaration: Declaration,
): Promise<AssetStatus | null> {
  scope.storage.getArchive().assertWritable();
  const ranges = await listMissingRanges(scope, declaration);
  if (ranges.length === 0) return null;
  await scope.uploads.assertCapacity(ranges);
  const missing = ranges.map(({ hash, offset }) => ({ hash, offset }));
  return { declarationId: declaration.declarationId, state: 'incomplete', missing };
}

/** Names the bytes that are missing, or stores the asset when there are none. */
export async function evaluateDeclaration(
  scope: ReceiverScope,
  declaration: Declaration,
): Promise<AssetStatus> {
  const { declarationId, phone } = declaration;
  const incompleteStatus = await findMissingBytes(scope, declaration);
  if (incompleteStatus) return incompleteStatus;
  try {
    const storedAsset = await scope.activity.trackWork(phone, () =>
      storeUploads(scope, declaration),
    );
    return { declarationId, state: 'stored', ...storedAsset };
  } catch (error) {
    if (getErrorCode(error) !== 'copyMissing' || declaration.needsAllFiles) throw error;
    declaration.needsAllFiles = true;
    return evaluateDeclaration(scope, declaration);
  }
}
