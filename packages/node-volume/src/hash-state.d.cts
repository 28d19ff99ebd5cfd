import type { FileDigest } from '@portside/core';

export interface Digester {
  update(chunk: Uint8Array): void;
  /** Returns the digest of the bytes so far. More chunks may follow. */
  getDigest(): FileDigest;
}

export function createHashState(prefixBytes: number): Digester;
