import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    // Metro and Codegen each run once, from a cold cache in CI.
    testTimeout: 300_000,
    hookTimeout: 600_000,
  },
});
