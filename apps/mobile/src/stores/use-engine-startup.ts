import { createEngine, startAutomation, type Engine, type Services } from '@portside/core';
import { createComputerLink } from '@portside/protocol';
import { useEffect, useState } from 'react';

export type EngineStartup =
  | { status: 'starting' }
  | { status: 'ready'; engine: Engine }
  | { status: 'failed'; retry: () => void };

/** Runs one engine, with its automation, for as long as the calling component is mounted. */
export function useEngineStartup(services: Services): EngineStartup {
  const [startup, setStartup] = useState<EngineStartup>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    async function startEngine() {
      const engine = await createEngine(services, createComputerLink(services));
      const stopAutomation = startAutomation(engine);
      setStartup({ status: 'ready', engine });
      return async () => {
        stopAutomation();
        await engine.dispose();
      };
    }

    function reportFailure(error: unknown) {
      services.logError(error);
      setStartup({ status: 'failed', retry: () => setAttemptCount(attemptCount + 1) });
    }

    setStartup({ status: 'starting' });
    const pendingStart = startEngine().catch(reportFailure);
    return () => {
      pendingStart.then((stopEngine) => stopEngine?.()).catch(services.logError);
    };
  }, [services, attemptCount]);

  return startup;
}
