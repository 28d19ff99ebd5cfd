import type { ComputerAddress, PairingChallenge, PairingLockout } from '@portside/core';
import { useState } from 'react';
import { useEngine, useServices } from '../../stores/contexts';

export type PairingStep =
  | { name: 'choosing' }
  | { name: 'pin'; challenge: PairingChallenge; deadline: number; attemptsLeft: number | null }
  | { name: 'expired'; address: ComputerAddress }
  | { name: 'locked'; address: ComputerAddress; deadline: number }
  | { name: 'paired'; displayName: string };

export type PinStepState = Extract<PairingStep, { name: 'pin' }>;

function getDeadline(durationSec: number): number {
  return Date.now() + durationSec * 1000;
}

function createLockedStep(address: ComputerAddress, lockout: PairingLockout): PairingStep {
  return { name: 'locked', address, deadline: getDeadline(lockout.retryAfterSec) };
}

/** The steps of pairing. `requestPin` and `submitPin` reject when the computer cannot be reached. */
export function usePairing() {
  const { computers } = useEngine();
  const { haptics } = useServices();
  const [step, setStep] = useState<PairingStep>({ name: 'choosing' });

  async function requestPin(address: ComputerAddress): Promise<void> {
    const start = await computers.startPairing(address);
    if (start.status === 'locked') return setStep(createLockedStep(address, start));
    const { challenge } = start;
    setStep({
      name: 'pin',
      challenge,
      deadline: getDeadline(challenge.expiresInSec),
      attemptsLeft: null,
    });
  }

  async function submitPin(pinStep: PinStepState, pin: string): Promise<void> {
    const { endpoint } = pinStep.challenge;
    const outcome = await computers.confirmPairing(pinStep.challenge, pin);
    haptics.trigger(outcome.status === 'paired' ? 'success' : 'error');
    switch (outcome.status) {
      case 'paired':
        return setStep({ name: 'paired', displayName: endpoint.displayName });
      case 'wrongPin':
        return setStep({ ...pinStep, attemptsLeft: outcome.attemptsLeft });
      case 'expired':
        return setStep({ name: 'expired', address: endpoint });
      case 'locked':
        return setStep(createLockedStep(endpoint, outcome));
    }
  }

  return { step, setStep, requestPin, submitPin };
}
