import { createHash, type Hash } from 'node:crypto';
import type { FileDigest } from '@portside/core';
import { CONTENT_HASH_PREFIX_BYTES } from '@portside/core/content-hash';

export interface Digester {
  update(chunk: Uint8Array): void;
  /** Returns the digest of the bytes so far. More chunks may follow. */
  getDigest(): FileDigest;
}

/** Hashes each byte once: `contentHash` continues from the hash state at the end of the prefix. */
export function createDigester(): Digester {
  const hash = createHash('sha256');
  let prefixHash: Hash | undefined;
  let byteSize = 0;
  return {
    update(chunk) {
      const remainingPrefixBytes = CONTENT_HASH_PREFIX_BYTES - byteSize;
      byteSize += chunk.length;
      if (prefixHash || chunk.length <= remainingPrefixBytes) {
        hash.update(chunk);
        return;
      }
      prefixHash = hash.update(chunk.subarray(0, remainingPrefixBytes)).copy();
      hash.update(chunk.subarray(remainingPrefixBytes));
    },
    getDigest: () => ({
      byteSize,
      contentHash: (prefixHash ?? hash).copy().update(String(byteSize)).digest('hex'),
      sha256: hash.copy().digest('hex'),
    }),
  };
}
