import {
  catchErrorCode,
  checkByteCount,
  extractMetadata,
  getErrorCode,
  PortsideError,
  settleAll,
  sortResources,
  throwIfCancelled,
  type AssetCopyRequest,
  type CopyContext,
  type ErrorCode,
  type FileSource,
  type SourceFile,
  type SourceReader,
  type StoredAsset,
} from '@portside/core';
import { MAX_HOLD_MS, ROUTES } from '../constants';
import { assetStatusSchema, type AssetStatus, type DeclaredFile } from '../schemas';
import type { DeclareAsset } from './declarer';
import type { HttpClient } from './http-client';
import { uploadRange, type UploadRange } from './upload-range';

/** Consecutive attempts that may leave the offset where it was before the asset is given up. */
const MAX_STALL_COUNT = 2;
/** A dropped connection, a restarted companion, and a partial file that has shrunk or expired. */
const RESUMABLE_CODES: readonly ErrorCode[] = ['network', 'notFound', 'interrupted'];
/** Short, because the request that failed may have waited for a whole idle timeout already. */
const RESUME_TIMEOUT_MS = 2 * MAX_HOLD_MS;

interface SendScope {
  client: HttpClient;
  declareAsset: DeclareAsset;
  sourceReader: SourceReader;
  context: CopyContext;
}

type HashedFile = DeclaredFile & { source: FileSource };

async function hashFile(
  { sourceReader, context }: SendScope,
  file: SourceFile,
): Promise<HashedFile> {
  const digest = await context.readSource((options) =>
    sourceReader.hashSource(file.source, options),
  );
  return { ...file, ...checkByteCount(file, digest) };
}

function listMissingRanges(status: AssetStatus, files: HashedFile[]): UploadRange[] {
  if (status.state !== 'incomplete') return [];
  return status.missing.map(({ hash, offset }) => {
    const file = files.find(({ sha256, byteSize }) => sha256 === hash && offset < byteSize);
    if (file) return { hash, offset, source: file.source, byteSize: file.byteSize };
    throw new PortsideError('protocolMismatch', `undeclared range: ${hash} from offset ${offset}`);
  });
}

function countMissingBytes(status: AssetStatus, files: HashedFile[]): number {
  const ranges = listMissingRanges(status, files);
  return ranges.reduce((total, { byteSize, offset }) => total + byteSize - offset, 0);
}

/** The phone may delete its originals on this acknowledgement, so every file has to be in it. */
function checkAcknowledgement(
  { resources, isDuplicate }: StoredAsset,
  files: HashedFile[],
): StoredAsset {
  const describeFiles = (list: readonly DeclaredFile[]) =>
    list.map(({ type, sha256, byteSize }) => `${type} ${sha256} ${byteSize}`).join(', ');
  const [expected, actual] = [describeFiles(files), describeFiles(resources)];
  if (expected === actual) return { resources, isDuplicate };
  throw new PortsideError(
    'verificationFailed',
    `acknowledgement mismatch: expected ${expected}, actual ${actual}`,
  );
}

/** Has the contract of `BackupTarget.storeAsset`. A new one-file asset takes two round trips. */
export async function sendAsset(scope: SendScope, request: AssetCopyRequest): Promise<StoredAsset> {
  const { client, declareAsset, context } = scope;
  const { signal } = context;
  const { assetId, month } = request;
  if (request.files.length === 0) {
    throw new PortsideError('sourceMissing', `asset ${assetId} has no resource`);
  }
  const files = await settleAll(sortResources(request.files).map((file) => hashFile(scope, file)));

  const metadata = extractMetadata(request.metadata);
  const asset = { assetId, metadata, month, files: files.map(({ source, ...file }) => file) };

  async function fetchStatus({ declarationId }: AssetStatus, idleTimeoutMs?: number) {
    const path = `${ROUTES.assets}/${declarationId}`;
    const query = client.sendJson(
      { method: 'GET', path, signal, idleTimeoutMs },
      assetStatusSchema,
    );
    return (await catchErrorCode(query, 'notFound', null))?.value ?? declareAsset(asset, signal);
  }

  let status = await declareAsset(asset, signal);
  let stallCount = 0;
  while (status.state !== 'stored') {
    throwIfCancelled(signal);
    const [range] = listMissingRanges(status, files);
    const previousCount = countMissingBytes(status, files);
    let failure: unknown = null;
    try {
      status = await (range
        ? uploadRange(scope, status.declarationId, range)
        : fetchStatus(status));
    } catch (error) {
      if (!RESUMABLE_CODES.includes(getErrorCode(error))) throw error;
      failure = error;
      status = await fetchStatus(status, RESUME_TIMEOUT_MS);
    }
    if (range) stallCount = countMissingBytes(status, files) < previousCount ? 0 : stallCount + 1;
    if (stallCount > MAX_STALL_COUNT) {
      const message = `upload of ${assetId} is not advancing: ${previousCount} bytes missing`;
      throw new PortsideError('network', message, { cause: failure });
    }
  }
  return checkAcknowledgement(status, files);
}
