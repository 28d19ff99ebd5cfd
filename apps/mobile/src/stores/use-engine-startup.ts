import {
  createEngine,
  resetAppData,
  startAutomation,
  type Engine,
  type Services,
} from '@portside/core';
import { createComputerLink } from '@portside/protocol';
import { useEffect, useState } from 'react';
import { watchSessionEnd } from './watch-session-end';

export type EngineStartup =
  | { status: 'starting' }
  /** `reset` erases the app's own data, and starts a new engine whether or not that succeeds. */
  | { status: 'ready'; engine: Engine; reset: () => Promise<void> }
  | { status: 'failed'; retry: () => void };

/** Runs one engine, with its automation, for as long as the calling component is mounted. */
export function useEngineStartup(services: Services): EngineStartup {
  const [startup, setStartup] = useState<EngineStartup>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const restart = () => setAttemptCount(attemptCount + 1);

    async function startEngine() {
      const engine = await createEngine(services, createComputerLink(services));
      const stopWatchingSessions = watchSessionEnd(engine);
      const stopAutomation = startAutomation(engine);
      const reset = () => {
        stopAutomation();
        return resetAppData(engine).finally(restart);
      };
      setStartup({ status: 'ready', engine, reset });
      return async () => {
        stopWatchingSessions();
        stopAutomation();
        await engine.dispose();
      };
    }

    function reportFailure(error: unknown) {
      services.logError(error);
      setStartup({ status: 'failed', retry: restart });
    }

    setStartup({ status: 'starting' });
    const pendingStart = startEngine().catch(reportFailure);
    return () => {
      pendingStart.then((stopEngine) => stopEngine?.()).catch(services.logError);
    };
  }, [services, attemptCount]);

  return startup;
}
