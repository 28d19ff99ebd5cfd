import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Jest runs the tests that need React Native, and Playwright those that need a browser.
    include: [
      '{packages,dev,apps/companion}/**/*.test.ts',
      'test/{contracts,engine,faults}/**/*.test.ts',
    ],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
