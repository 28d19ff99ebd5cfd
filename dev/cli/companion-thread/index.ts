import type { Companion, CompanionOptions } from '@portside/companion';
import { createBirpc } from 'birpc';
import { printDiagnostic } from '../output';
import { createThread } from './create-thread.cjs';
import type { ThreadFunctions } from './thread-main';

const NO_TIMEOUT = -1;

/** Runs `operation` with a companion on a thread of its own, as a computer has its own processor. */
export async function withCompanionThread(
  options: CompanionOptions,
  operation: (companion: Pick<Companion, 'port' | 'getState'>) => Promise<void>,
): Promise<void> {
  const thread = createThread();
  const companion = createBirpc<ThreadFunctions>(
    {},
    {
      post: (message) => thread.postMessage(message),
      on: (listener) => thread.on('message', listener),
      timeout: NO_TIMEOUT,
    },
  );
  // A session then ends as it does when a computer goes away.
  thread.on('error', (error) => {
    printDiagnostic('error', error);
    companion.$close();
  });
  try {
    const port = await companion.start(options);
    await operation({ port, getState: companion.getState }).finally(companion.stop);
  } finally {
    await thread.terminate();
  }
}
