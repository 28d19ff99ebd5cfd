import { PortsideError, type ErrorCode } from '@portside/core';
import { z } from 'zod';

/** Each refusal on the wire, with its HTTP status and the code that it has on the phone. */
export const REFUSALS = {
  invalidRequest: { status: 400, code: 'protocolMismatch' },
  notPaired: { status: 401, code: 'notPaired' },
  wrongPin: { status: 403, code: 'wrongPin' },
  unknownRoute: { status: 404, code: 'protocolMismatch' },
  notDeclared: { status: 404, code: 'notFound' },
  offsetMismatch: { status: 409, code: 'interrupted' },
  mediaDirectoryBlocked: { status: 409, code: 'mediaDirectoryBlocked' },
  pinExpired: { status: 410, code: 'pinExpired' },
  lengthRequired: { status: 411, code: 'protocolMismatch' },
  bodyTooLarge: { status: 413, code: 'protocolMismatch' },
  fileTooLarge: { status: 413, code: 'fileTooLarge' },
  hashMismatch: { status: 422, code: 'verificationFailed' },
  pairingLocked: { status: 429, code: 'pairingLocked' },
  storageFailed: { status: 500, code: 'ioError' },
  readOnly: { status: 500, code: 'readOnly' },
  storageUnavailable: { status: 503, code: 'network' },
  diskFull: { status: 507, code: 'diskFull' },
} as const satisfies Record<string, { status: number; code: ErrorCode }>;

export type RefusalReason = keyof typeof REFUSALS;

export const refusalSchema = z.object({
  error: z.enum(Object.keys(REFUSALS) as RefusalReason[]),
  message: z.string(),
  attemptsLeft: z.int().nonnegative().optional(),
  /** Also sent as the `Retry-After` header. */
  retryAfterSec: z.int().positive().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** Thrown by the companion to send `refusal`, and by the client when it receives one. */
export class RefusalError extends PortsideError {
  readonly refusal: Refusal;

  constructor(
    reason: RefusalReason,
    message: string,
    details?: Omit<Refusal, 'error' | 'message'>,
  ) {
    super(REFUSALS[reason].code, message);
    this.refusal = { ...details, error: reason, message };
  }
}
