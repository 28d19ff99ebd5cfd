// JavaScript, because worker threads load this file with no TypeScript loader.
const { createHash } = require('node:crypto');

/** Hashes each byte once: `contentHash` continues from the hash state at the end of the prefix. */
exports.createHashState = (prefixBytes) => {
  const hash = createHash('sha256');
  let prefixHash;
  let byteSize = 0;
  return {
    update(chunk) {
      const remainingPrefixBytes = prefixBytes - byteSize;
      byteSize += chunk.length;
      if (prefixHash || chunk.length <= remainingPrefixBytes) {
        hash.update(chunk);
        return;
      }
      prefixHash = hash.update(chunk.subarray(0, remainingPrefixBytes)).copy();
      hash.update(chunk.subarray(remainingPrefixBytes));
    },
    getDigest: () => ({
      byteSize,
      contentHash: (prefixHash ?? hash).copy().update(String(byteSize)).digest('hex'),
      sha256: hash.copy().digest('hex'),
    }),
  };
};
