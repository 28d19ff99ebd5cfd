import { createHash, randomBytes } from 'node:crypto';

/** 256 random bits in hex. */
export function createToken(): string {
  return randomBytes(32).toString('hex');
}

/** Tokens are stored and compared as hashes, so that neither a file nor timing reveals one. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function hashAuthorizationHeader(header: string | undefined): string | null {
  const token = /^Bearer (\S+)$/i.exec(header ?? '')?.[1];
  return token === undefined ? null : hashToken(token);
}
