import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The tests share one small filesystem.
  test: { include: ['test/exfat/*.test.ts'], fileParallelism: false, testTimeout: 60_000 },
});
