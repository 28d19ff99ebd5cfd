import { createHash, randomUUID } from 'node:crypto';
import type { AssetStatus, DeclareAssetRequest, DeclaredFile } from '@portside/protocol';
import type { PhoneSummary } from '../state';
import type { Upload } from './upload-store';

/** One request to store an asset. It is kept in memory only; its uploads are on the disk. */
export interface Declaration {
  declarationId: string;
  phone: PhoneSummary;
  asset: DeclareAssetRequest;
  /** Equal for all declarations of one asset by one phone, and safe in a filename. */
  assetKey: string;
  /** Set when an older copy turns out to be missing or changed. */
  needsAllFiles: boolean;
  /** The running or final evaluation. Null while the declaration waits for bytes. */
  evaluation: Promise<AssetStatus> | null;
  isFinished: boolean;
}

export function createDeclaration(phone: PhoneSummary, asset: DeclareAssetRequest): Declaration {
  const assetKey = createHash('sha256')
    .update(`${phone.id}\n${asset.assetId}`)
    .digest('hex')
    .slice(0, 32);
  const declarationId = randomUUID();
  return {
    declarationId,
    phone,
    asset,
    assetKey,
    needsAllFiles: false,
    evaluation: null,
    isFinished: false,
  };
}

export function getUpload({ assetKey }: Declaration, { sha256, byteSize }: DeclaredFile): Upload {
  return { name: `${assetKey}-${sha256}-${byteSize}`, byteSize };
}
