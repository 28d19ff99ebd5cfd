import { parentPort } from 'node:worker_threads';
import { startCompanion, type Companion, type CompanionOptions } from '@portside/companion';
import { createBirpc } from 'birpc';
import { printDiagnostic } from '../output';

let companion: Companion;

const functions = {
  /** Resolves to the port. */
  async start(options: CompanionOptions): Promise<number> {
    const logError = (error: unknown) => printDiagnostic('error', error);
    companion = await startCompanion({ ...options, logError });
    return companion.port;
  },
  getState: () => companion.getState(),
  stop: () => companion.stop(),
};

export type ThreadFunctions = typeof functions;

createBirpc(functions, {
  post: (message) => parentPort?.postMessage(message),
  on: (listener) => parentPort?.on('message', listener),
});
