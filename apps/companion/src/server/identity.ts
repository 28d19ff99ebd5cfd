import { randomUUID, X509Certificate } from 'node:crypto';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { z } from 'zod';
import { readJsonFile, writeJsonFile } from './json-file';

/** The phone ignores this name and pins the fingerprint; clients such as curl need one to check. */
const CERTIFICATE_HOSTNAME = 'portside.invalid';
/** RFC 5280's value for "no expiry": a renewed certificate would unpair every phone. */
const NO_EXPIRY_DATE = new Date('9999-12-31T23:59:59Z');

const identitySchema = z.object({
  computerId: z.uuid(),
  privateKey: z.string(),
  certificate: z.string(),
});
export type Identity = z.infer<typeof identitySchema>;

async function createIdentity(): Promise<Identity> {
  const keys = await generate([{ name: 'commonName', value: CERTIFICATE_HOSTNAME }], {
    keyType: 'ec',
    curve: 'P-256',
    algorithm: 'sha256',
    notAfterDate: NO_EXPIRY_DATE,
    extensions: [
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames: [{ type: 2, value: CERTIFICATE_HOSTNAME }] },
    ],
  });
  return { computerId: randomUUID(), privateKey: keys.private, certificate: keys.cert };
}

/** Reads the computer's identifier and TLS key pair, and creates them on the first run. */
export async function loadIdentity(configurationDirectory: string): Promise<Identity> {
  const path = join(configurationDirectory, 'identity.json');
  const storedIdentity = await readJsonFile(path, identitySchema);
  if (storedIdentity) return storedIdentity;
  const identity = await createIdentity();
  await writeJsonFile(path, identity);
  return identity;
}

export function getCertificateFingerprint({ certificate }: Identity): string {
  return new X509Certificate(certificate).fingerprint256.replaceAll(':', '').toLowerCase();
}
