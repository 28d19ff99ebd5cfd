// CommonJS, because a bundle that is built in memory has no `import.meta`.
const { Worker } = require('node:worker_threads');

exports.createThread = () =>
  new Worker(require.resolve('../../run-bundled.cjs'), {
    argv: [require.resolve('./thread-main.ts')],
  });
