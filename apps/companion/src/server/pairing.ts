import { randomInt, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { timestampSchema, type PhoneIdentity } from '@portside/core';
import {
  LOCKOUT_MS,
  MAX_WRONG_PIN_COUNT,
  PIN_LENGTH,
  PIN_LIFETIME_MS,
  RefusalError,
} from '@portside/protocol';
import { z } from 'zod';
import type { PairingState } from '../state';
import { readJsonFile, writeJsonFile } from './json-file';

interface Challenge {
  pairingId: string;
  pin: string;
  phone: PhoneIdentity;
  expiresAt: number;
}

interface PairingOptions {
  configurationDirectory: string;
  getTime: () => number;
  createPin: () => string;
}

export function createRandomPin(): string {
  return String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');
}

export type Pairing = Awaited<ReturnType<typeof loadPairing>>;

/** One PIN exists at a time. Wrong PINs are counted over all clients, and saved. */
export async function loadPairing({ configurationDirectory, getTime, createPin }: PairingOptions) {
  const path = join(configurationDirectory, 'wrong-pins.json');
  let wrongPinTimes = (await readJsonFile(path, z.array(timestampSchema))) ?? [];
  let challenge: Challenge | null = null;

  function getLockoutMs(): number {
    const lockedAt = wrongPinTimes[MAX_WRONG_PIN_COUNT - 1];
    return lockedAt === undefined ? 0 : Math.max(0, lockedAt + LOCKOUT_MS - getTime());
  }

  function assertUnlocked(): void {
    const retryAfterSec = Math.ceil(getLockoutMs() / 1000);
    if (retryAfterSec === 0) return;
    throw new RefusalError('pairingLocked', `pairing is locked for ${retryAfterSec} s`, {
      retryAfterSec,
    });
  }

  function getChallenge(): Challenge | null {
    return challenge && getTime() < challenge.expiresAt ? challenge : null;
  }

  /** Counts before it awaits, so that concurrent guesses cannot exceed the limit. */
  async function refuseWrongPin(): Promise<never> {
    const time = getTime();
    wrongPinTimes = [...wrongPinTimes.filter((earlier) => time - earlier < LOCKOUT_MS), time];
    const attemptsLeft = MAX_WRONG_PIN_COUNT - wrongPinTimes.length;
    if (attemptsLeft === 0) challenge = null;
    await writeJsonFile(path, wrongPinTimes);
    throw new RefusalError('wrongPin', 'pin is not the one shown', {
      attemptsLeft,
      retryAfterSec: attemptsLeft === 0 ? LOCKOUT_MS / 1000 : undefined,
    });
  }

  return {
    /** Replaces the current PIN, and returns the new `pairingId`. */
    startPairing(phone: PhoneIdentity): string {
      assertUnlocked();
      const expiresAt = getTime() + PIN_LIFETIME_MS;
      challenge = { pairingId: randomUUID(), pin: createPin(), phone, expiresAt };
      return challenge.pairingId;
    },

    /** Uses up the PIN, and resolves to the phone that asked for it. */
    async confirmPairing(pairingId: string, pin: string): Promise<PhoneIdentity> {
      assertUnlocked();
      const current = getChallenge();
      if (current?.pairingId !== pairingId) {
        throw new RefusalError('pinExpired', `pairingId ${pairingId} has no current pin`);
      }
      if (pin !== current.pin) return refuseWrongPin();
      challenge = null;
      return current.phone;
    },

    cancelPairing(): void {
      challenge = null;
    },

    getState(): PairingState {
      const lockoutMs = getLockoutMs();
      if (lockoutMs > 0) return { kind: 'locked', remainingMs: lockoutMs };
      const current = getChallenge();
      if (!current) return { kind: 'idle' };
      const { pin, phone, expiresAt } = current;
      return { kind: 'pin', pin, phoneName: phone.name, remainingMs: expiresAt - getTime() };
    },
  };
}
