/** Length of the prefix that `contentHash` covers. */
export const CONTENT_HASH_PREFIX_BYTES = 1_048_576;
