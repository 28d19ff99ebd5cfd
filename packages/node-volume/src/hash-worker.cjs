const { createHashState } = require('./hash-state.cjs');

/** Hashes and acknowledges each chunk from `port`. Resolves to the digest when `port` closes. */
module.exports = ({ port, prefixBytes }) =>
  new Promise((resolve) => {
    const state = createHashState(prefixBytes);
    port.on('message', (chunk) => {
      state.update(chunk);
      port.postMessage(null);
    });
    port.on('close', () => resolve(state.getDigest()));
  });
