// CommonJS, because `require.resolve` locates the worker under Node, Vitest and Jest alike.
const { availableParallelism } = require('node:os');

const MAX_THREAD_COUNT = 4;

let pool;

/** Starts the threads on first use. Idle threads do not keep the process alive. */
exports.runHashWorker = (port, prefixBytes) => {
  const { Piscina } = require('piscina');
  const threadCount = Math.min(MAX_THREAD_COUNT, availableParallelism());
  pool ??= new Piscina({
    filename: require.resolve('./hash-worker.cjs'),
    minThreads: threadCount,
    maxThreads: threadCount,
    // A task lasts as long as its stream, so a stalled stream must not occupy a thread.
    concurrentTasksPerWorker: Infinity,
    atomics: 'disabled',
    execArgv: [],
    recordTiming: false,
  });
  return pool.run({ port, prefixBytes }, { transferList: [port] });
};
