import { join } from 'node:path';
import { sha256Schema, timestampSchema } from '@portside/core';
import { z } from 'zod';
import type { PhoneSummary } from '../state';
import { createToken, hashAuthorizationHeader, hashToken } from './bearer-token';
import { readJsonFile, writeJsonFile } from './json-file';

const pairedPhoneSchema = z.object({
  id: z.string(),
  name: z.string(),
  keyHash: sha256Schema,
  pairedAt: timestampSchema,
  lastSeenAt: timestampSchema,
});

export type PairedPhones = Awaited<ReturnType<typeof loadPairedPhones>>;

export async function loadPairedPhones(configurationDirectory: string, getTime: () => number) {
  const path = join(configurationDirectory, 'phones.json');
  let phones = (await readJsonFile(path, z.array(pairedPhoneSchema))) ?? [];
  const savePhones = () => writeJsonFile(path, phones);

  return {
    /** `lastSeenAt` changes with every request, so it is only saved by this call or the next change. */
    savePhones,

    listPhones: (): PhoneSummary[] => phones.map(({ keyHash, ...phone }) => phone),

    /** Resolves to the phone's new key. An earlier key of the same `id` stops working. */
    async addPhone(id: string, name: string): Promise<string> {
      const sharedKey = createToken();
      const time = getTime();
      const phone = { id, name, keyHash: hashToken(sharedKey), pairedAt: time, lastSeenAt: time };
      phones = [...phones.filter((other) => other.id !== id), phone];
      await savePhones();
      return sharedKey;
    },

    async removePhone(id: string): Promise<void> {
      phones = phones.filter((phone) => phone.id !== id);
      await savePhones();
    },

    authenticatePhone(authorizationHeader: string | undefined): PhoneSummary | null {
      const keyHash = hashAuthorizationHeader(authorizationHeader);
      const phone = phones.find((candidate) => candidate.keyHash === keyHash);
      if (phone) phone.lastSeenAt = getTime();
      return phone ?? null;
    },
  };
}
