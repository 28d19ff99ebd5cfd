import { MessageChannel } from 'node:worker_threads';
import { CONTENT_HASH_PREFIX_BYTES, type FileDigest } from '@portside/core';
import { runHashWorker } from './hash-pool.cjs';
import { createHashState, type Digester } from './hash-state.cjs';

export type { Digester };

export interface AsyncDigester {
  /** Chunks are hashed in call order. `chunk` must not change until this resolves. */
  update(chunk: Uint8Array): Promise<void>;
  /** Must be called, after a failure too, once every `update` has settled. */
  finish(): Promise<FileDigest>;
}

/** Hashes on the calling thread. */
export function createDigester(): Digester {
  return createHashState(CONTENT_HASH_PREFIX_BYTES);
}

export function createInlineDigester(): AsyncDigester {
  const digester = createDigester();
  return {
    update: async (chunk) => digester.update(chunk),
    finish: async () => digester.getDigest(),
  };
}

/** Hashes on a worker thread. A chunk in shared memory is not copied. */
export function createThreadedDigester(): AsyncDigester {
  const { port1: port, port2: workerPort } = new MessageChannel();
  const pendingUpdates: { resolve: () => void; reject: (error: unknown) => void }[] = [];
  const digest = runHashWorker(workerPort, CONTENT_HASH_PREFIX_BYTES);
  let hasFailed = false;
  digest.catch((error: unknown) => {
    hasFailed = true;
    for (const update of pendingUpdates) update.reject(error);
  });
  port.on('message', () => pendingUpdates.shift()?.resolve());
  return {
    async update(chunk) {
      if (hasFailed) await digest;
      port.postMessage(chunk);
      return new Promise((resolve, reject) => pendingUpdates.push({ resolve, reject }));
    },
    finish() {
      port.close();
      return digest;
    },
  };
}
